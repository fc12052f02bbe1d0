import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { FormSheet } from '@/features/common/FormSheet';
import { PresetField } from '@/features/presets/PresetField';

import { useUpdateChain } from './chainMutations';
import { joinDetails } from './describeChain';
import type { ChainSheetProps } from './props';
import { useBikeLabel } from './useBikeLabel';

export function ChainPresetSheet({ bike, chain, onClose }: ChainSheetProps) {
  const { t } = useTranslation();
  const bikeLabel = useBikeLabel(bike);
  const updateChain = useUpdateChain(chain);
  const form = useForm({ defaultValues: { presetId: chain.presetId } });
  const { field, formState } = useController({ control: form.control, name: 'presetId' });
  return (
    <FormSheet
      requiresConnection
      title={t(formState.defaultValues?.presetId ? 'chains.preset.change' : 'chains.preset.set')}
      subtitle={joinDetails(chain.label, bikeLabel)}
      form={form}
      submitLabel={t('chains.preset.save')}
      isSubmitDisabled={field.value === chain.presetId}
      onSubmit={(values) => updateChain.mutateAsync(values)}
      onClose={onClose}
    >
      <PresetField
        label={t('chains.preset.field')}
        bike={bike}
        kind={chain.kind}
        value={field.value}
        onChange={field.onChange}
      />
      <Text variant="secondary">{t('chains.preset.explanation')}</Text>
    </FormSheet>
  );
}
