import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { joinDetails } from '@/domain/joinDetails';
import { FormSheet } from '@/features/common/FormSheet';
import { useBikeName } from '@/features/common/useDisplayNames';
import { PresetField } from '@/features/presets/PresetField';

import { useUpdateChain } from './chainMutations';
import type { ChainSheetProps } from './props';

export function ChainPresetSheet({ bike, chain, onClose }: ChainSheetProps) {
  const { t } = useTranslation();
  const bikeName = useBikeName(bike);
  const updateMutation = useUpdateChain(chain);
  const form = useForm({ defaultValues: { presetId: chain.presetId } });
  const { field, formState } = useController({ control: form.control, name: 'presetId' });
  return (
    <FormSheet
      requiresConnection
      title={t(formState.defaultValues?.presetId ? 'chains.preset.change' : 'chains.preset.set')}
      subtitle={joinDetails(chain.label, bikeName)}
      form={form}
      submitLabel={t('chains.preset.save')}
      isSubmitDisabled={field.value === chain.presetId}
      onSubmit={(values) => updateMutation.mutateAsync(values)}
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
