import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ChainKind, Preset } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { CHAIN_KINDS } from '@/domain/chainKinds';
import { createDistanceSchema, createTextSchema } from '@/domain/fieldSchemas';
import { INTERVAL_DISTANCE_RANGE, MAX_NAME_LENGTH } from '@/domain/limits';
import { countChains, listPresetUsages } from '@/domain/presets';
import { formatDistanceInput } from '@/domain/units';
import { DistanceField } from '@/features/common/DistanceField';
import { FormSheet } from '@/features/common/FormSheet';
import { CHAIN_KIND_ICONS } from '@/features/common/icons';
import { useRecordId } from '@/features/common/useRecordId';
import { useBikes, useUnit } from '@/sync/queries';

import { DeletePresetDialog } from './DeletePresetDialog';
import { useSavePreset } from './presetMutations';
import { PresetUsageList } from './PresetUsageList';

export interface PresetSheetProps {
  /** The preset to edit. Without it, the sheet creates one from the initial values. */
  preset?: Preset;
  initialName?: string;
  initialKind?: ChainKind;
  /** Hides the choice of kind, for a preset that is made for one chain. */
  isKindFixed?: boolean;
  onSaved?: (preset: Preset) => void;
  onClose: () => void;
}

export function PresetSheet({
  preset,
  initialName = '',
  initialKind = 'wax',
  isKindFixed,
  onSaved,
  onClose,
}: PresetSheetProps) {
  const { t } = useTranslation();
  const unit = useUnit();
  const id = useRecordId(preset?.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const usages = listPresetUsages(id, useBikes());
  const { mutateAsync } = useSavePreset();
  const schema = z.object({
    name: createTextSchema(MAX_NAME_LENGTH, t('presets.editor.nameRequired')),
    kind: z.enum(CHAIN_KINDS),
    intervalM: createDistanceSchema({
      unit,
      range: INTERVAL_DISTANCE_RANGE,
      initialDistanceM: preset?.intervalM,
    }),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: preset?.name ?? initialName,
      kind: preset?.kind ?? initialKind,
      intervalM: preset ? formatDistanceInput(preset.intervalM, unit) : '',
    },
  });
  const { field: kindField } = useController({ control: form.control, name: 'kind' });
  const hasOriginalKind = kindField.value === preset?.kind;

  async function savePreset(values: z.output<typeof schema>) {
    // With another kind, it is no longer the catalogue's product.
    const catalogId = hasOriginalKind ? preset.catalogId : null;
    const savedPreset = await mutateAsync({ id, catalogId, ...values });
    onSaved?.(savedPreset);
  }

  return (
    <FormSheet
      requiresConnection
      title={preset ? t('presets.editor.editTitle') : t('presets.add')}
      form={form}
      submitLabel={t('presets.editor.save')}
      onSubmit={savePreset}
      onClose={onClose}
    >
      <FormTextField
        autoFocus={!preset}
        control={form.control}
        name="name"
        label={t('presets.editor.name')}
        placeholder={t(`presets.editor.namePlaceholder.${kindField.value}`)}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('intervalM')}
      />
      {!isKindFixed && (
        <SegmentedControl
          accessibilityLabel={t('presets.editor.kind')}
          options={CHAIN_KINDS.map((value) => ({
            value,
            label: t(`presets.kind.${value}`),
            icon: CHAIN_KIND_ICONS[value],
          }))}
          selection={kindField.value}
          onSelect={kindField.onChange}
        />
      )}
      {usages.length > 0 && !hasOriginalKind && (
        <Banner
          tone="due"
          icon="alert-outline"
          message={t('presets.editor.kindChange', { count: countChains(usages) })}
        />
      )}
      <DistanceField
        control={form.control}
        name="intervalM"
        label={t('presets.editor.interval')}
        hint={t('presets.editor.intervalHint')}
      />
      {usages.length > 0 && (
        <Field label={t('presets.editor.usedOn')}>
          <PresetUsageList usages={usages} />
        </Field>
      )}
      {preset && (
        <Button
          variant="critical"
          icon="trash-can-outline"
          label={t('presets.editor.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {preset && isDeleting && (
        <DeletePresetDialog
          preset={preset}
          onDeleted={onClose}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
