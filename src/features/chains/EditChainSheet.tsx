import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { ChainKind } from '@/api/types';
import { FormTextField } from '@/components/FormTextField';
import { createChainEditSchema } from '@/domain/chainSchemas';
import { WEAR_LIMITS } from '@/domain/chainWear';
import { FormSheet } from '@/features/common/FormSheet';
import { useBikeName } from '@/features/common/useDisplayNames';
import { PresetField } from '@/features/presets/PresetField';

import { ChainKindField } from './ChainKindField';
import { useUpdateChain } from './chainMutations';
import { PercentField } from './PercentField';
import type { ChainSheetProps } from './props';

export function EditChainSheet({ bike, chain, onClose }: ChainSheetProps) {
  const { t } = useTranslation();
  const bikeName = useBikeName(bike);
  const updateMutation = useUpdateChain(chain);
  const [initial] = useState(chain);
  const schema = createChainEditSchema(bike, chain);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      label: initial.label,
      kind: initial.kind,
      presetId: initial.presetId,
      wearLimitPercent: String(initial.wearLimitPercent),
    },
  });
  const { control } = form;
  const { field: kindField } = useController({ control, name: 'kind' });
  const { field: presetField } = useController({ control, name: 'presetId' });

  function changeKind(kind: ChainKind) {
    kindField.onChange(kind);
    presetField.onChange(kind === initial.kind ? initial.presetId : null);
  }

  /** Sends only the edited fields, so it does not revert what someone else has changed since. */
  function saveChain({ label, kind, presetId, wearLimitPercent }: z.output<typeof schema>) {
    return updateMutation.mutateAsync({
      ...(label !== initial.label && { label }),
      ...(kind !== initial.kind && { kind }),
      ...(presetId !== initial.presetId && { presetId }),
      ...(wearLimitPercent !== initial.wearLimitPercent && { wearLimitPercent }),
    });
  }

  return (
    <FormSheet
      requiresConnection
      title={t('chains.edit.title')}
      subtitle={bikeName}
      form={form}
      submitLabel={t('chains.add.save')}
      onSubmit={saveChain}
      onClose={onClose}
    >
      <FormTextField control={control} name="label" label={t('chains.form.name')} />
      <ChainKindField
        label={t('chains.form.kind')}
        value={kindField.value}
        hint={
          kindField.value === initial.kind
            ? undefined
            : t(`chains.edit.kindChanged.${kindField.value}`)
        }
        onChange={changeKind}
      />
      <PresetField
        label={t('chains.preset.field')}
        bike={bike}
        kind={kindField.value}
        value={presetField.value}
        onChange={presetField.onChange}
      />
      <PercentField
        control={control}
        name="wearLimitPercent"
        label={t('chains.wear.limit')}
        suggestionsLabel={t('chains.wear.drivetrains')}
        suggestions={WEAR_LIMITS.map(({ drivetrain, limitPercent }) => ({
          value: String(limitPercent),
          label: t(`chains.wear.drivetrain.${drivetrain}`),
        }))}
      />
    </FormSheet>
  );
}
