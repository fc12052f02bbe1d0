import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { describeError } from '@/api/errors';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { createOptionalDistanceSchema } from '@/domain/fieldSchemas';
import { INITIAL_DISTANCE_RANGE } from '@/domain/limits';
import { DistanceField } from '@/features/common/DistanceField';
import { FormExit } from '@/features/common/FormExit';
import { SaveFooter } from '@/features/common/SaveFooter';
import { useRecordId } from '@/features/common/useRecordId';
import type { RootScreenProps } from '@/navigation/routes';
import { useBike, useUnit } from '@/sync/queries';

import { useCreateBike } from './bikeMutations';
import { createBikeNameSchema, createChainSetupSchema } from './bikeSchemas';
import { ChainSetupFields } from './ChainSetupFields';

export function AddBikeScreen({ navigation }: RootScreenProps<'AddBike'>) {
  const { t } = useTranslation();
  const unit = useUnit();
  const createMutation = useCreateBike();
  const bikeId = useRecordId();
  const schema = z.object({
    name: createBikeNameSchema(),
    odometerM: createOptionalDistanceSchema({ unit, range: INITIAL_DISTANCE_RANGE }),
    chain: createChainSetupSchema(unit)
      .nullable()
      .refine((chain) => chain !== null),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', odometerM: '', chain: null },
  });
  const {
    field: { ref: chainRef, value: chain, onChange: setChain },
  } = useController({ control, name: 'chain' });

  // Read from the cache, because a sync also brings a bike whose response was lost.
  const savedName = useBike(bikeId)?.name;
  useEffect(() => {
    if (savedName) showToast({ message: t('bikes.add.saved', { name: savedName }) });
  }, [savedName, t]);

  const footer = (
    <SaveFooter
      label={t('bikes.add.save')}
      disabledReason={chain ? undefined : t('bikes.chainSetup.kindRequired')}
      failure={createMutation.error && { message: describeError(createMutation.error) }}
      isLoading={createMutation.isPending}
      onPress={handleSubmit((values) => createMutation.mutate({ id: bikeId, ...values }))}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('bikes.add.title')}
        subtitle={t('bikes.add.subtitle')}
        onBack={navigation.goBack}
      />
      <ScreenScrollView footer={footer}>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('bikes.name.label')}
            placeholder={t('bikes.name.placeholder')}
            autoCapitalize="words"
          />
          <DistanceField
            control={control}
            name="odometerM"
            label={t('bikes.add.odometer')}
            hint={t('bikes.add.odometerHint')}
            placeholder="0"
          />
        </Card>
        <Card>
          <ChainSetupFields
            value={chain}
            onChange={setChain}
            distanceError={formState.errors.chain?.distanceSinceApplyM?.message}
            distanceInputRef={chainRef}
          />
        </Card>
        <Text variant="secondary">{t('bikes.add.linkHint')}</Text>
      </ScreenScrollView>
      <FormExit hasInput={formState.isDirty} isSaved={savedName !== undefined} />
    </Screen>
  );
}
