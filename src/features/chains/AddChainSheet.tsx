import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';

import type { Bike, Chain, ChainKind } from '@/api/types';
import { Button } from '@/components/Button';
import { CheckboxRow } from '@/components/CheckboxRow';
import { FormTextField } from '@/components/FormTextField';
import { showToast } from '@/components/Toast';
import { suggestChainLabel } from '@/domain/chainLabels';
import { createNewChainSchema } from '@/domain/chainSchemas';
import { findFittedChain } from '@/domain/chainStatus';
import { DistanceField } from '@/features/common/DistanceField';
import { FormSheet } from '@/features/common/FormSheet';
import { useBikeName } from '@/features/common/useDisplayNames';
import { useLogEvents } from '@/features/common/useLogEvents';
import { useRecordId } from '@/features/common/useRecordId';
import { PresetField } from '@/features/presets/PresetField';
import { useUnit } from '@/sync/queries';

import { ChainKindField } from './ChainKindField';
import { useCreateChain } from './chainMutations';

type Schema = ReturnType<typeof createNewChainSchema>;

export function AddChainSheet({ bike, onClose }: { bike: Bike; onClose: () => void }) {
  const { t } = useTranslation();
  const unit = useUnit();
  const bikeName = useBikeName(bike);
  const createMutation = useCreateChain(bike.id);
  const logEvents = useLogEvents(bike.id);
  const chainId = useRecordId();
  // Excludes the new chain, whose label would otherwise fail a retry after a lost response.
  const [initialBike] = useState(bike);
  const [areInitialValuesShown, setAreInitialValuesShown] = useState(false);
  const form = useForm({
    resolver: zodResolver(createNewChainSchema(initialBike, unit)),
    defaultValues: getDefaultValues(initialBike),
  });
  const { control } = form;
  const { field: kindField } = useController({ control, name: 'kind' });
  const { field: presetField } = useController({ control, name: 'presetId' });
  const { field: fitField } = useController({ control, name: 'shouldFit' });
  const fittedChain = findFittedChain(initialBike);

  function changeKind(kind: ChainKind) {
    kindField.onChange(kind);
    const sameKindChains = bike.chains.filter((chain) => chain.kind === kind);
    presetField.onChange(findTemplateChain(sameKindChains)?.presetId ?? null);
    form.setValue('distanceSinceDegreaseM', '');
  }

  async function saveChain({ shouldFit, ...fields }: z.output<Schema>) {
    const wearLimitPercent = findTemplateChain(bike.chains)?.wearLimitPercent;
    await createMutation.mutateAsync({ id: chainId, wearLimitPercent, ...fields });
    const chain = fields.label;
    if (shouldFit) {
      await logEvents([{ kind: 'fit', chainId }], t('chains.event.fit.saved', { chain }));
    } else showToast({ message: t('chains.add.saved', { chain }) });
  }

  return (
    <FormSheet
      requiresConnection
      title={t('chains.add.title')}
      subtitle={bikeName}
      form={form}
      submitLabel={t('chains.add.save')}
      onSubmit={saveChain}
      onClose={onClose}
    >
      <FormTextField control={control} name="label" label={t('chains.form.name')} />
      <ChainKindField label={t('chains.form.kind')} value={kindField.value} onChange={changeKind} />
      <PresetField
        label={t('chains.preset.field')}
        bike={bike}
        kind={kindField.value}
        value={presetField.value}
        onChange={presetField.onChange}
      />
      <CheckboxRow
        label={t('chains.add.fitNow')}
        description={
          fitField.value && fittedChain
            ? t('chains.fit.replaces', { chain: fittedChain.label })
            : t('chains.add.staysOnShelf')
        }
        isChecked={fitField.value}
        onChange={fitField.onChange}
      />
      {areInitialValuesShown ? (
        <InitialValueFields control={control} kind={kindField.value} />
      ) : (
        <Button
          variant="text"
          label={t('chains.add.showInitialValues')}
          onPress={() => setAreInitialValuesShown(true)}
          style={styles.disclosure}
        />
      )}
    </FormSheet>
  );
}

interface InitialValueFieldsProps {
  control: Control<z.input<Schema>, unknown, z.output<Schema>>;
  kind: ChainKind;
}

function InitialValueFields({ control, kind }: InitialValueFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <DistanceField
        control={control}
        name="distanceSinceApplyM"
        label={t(`chains.add.sinceApplication.${kind}`)}
        placeholder="0"
      />
      {kind === 'oil' && (
        <DistanceField
          control={control}
          name="distanceSinceDegreaseM"
          label={t('chains.add.sinceDegrease')}
          placeholder="0"
        />
      )}
      <DistanceField
        control={control}
        name="totalDistanceM"
        label={t('chains.add.total')}
        hint={t('chains.add.totalHint')}
      />
      <FormTextField
        control={control}
        name="quickLinkSplits"
        label={t('chains.add.splits')}
        inputMode="numeric"
        placeholder="0"
      />
    </>
  );
}

function getDefaultValues(bike: Bike): z.input<Schema> {
  const template = findTemplateChain(bike.chains);
  return {
    label: suggestChainLabel(bike.chains),
    kind: template?.kind ?? 'wax',
    presetId: template?.presetId ?? null,
    distanceSinceApplyM: '',
    distanceSinceDegreaseM: '',
    totalDistanceM: '',
    quickLinkSplits: '',
    shouldFit: !findFittedChain(bike),
  };
}

/** The chain whose settings a new one inherits: the fitted one, or else the newest. */
function findTemplateChain(chains: Chain[]): Chain | undefined {
  return chains.find(({ state }) => state === 'fitted') ?? chains.at(-1);
}

const styles = StyleSheet.create({
  disclosure: { alignSelf: 'flex-start' },
});
