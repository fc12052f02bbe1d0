import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bike, ChainKind, Preset } from '@/api/types';
import { Field, type FieldProps } from '@/components/Field';
import { SelectButton } from '@/components/SelectButton';
import { listPresetChoices } from '@/domain/presets';
import { formatDistance } from '@/domain/units';
import { usePresets, useUnit } from '@/sync/queries';

import { PresetPickerSheet } from './PresetPickerSheet';

interface PresetFieldProps extends FieldProps {
  kind: ChainKind;
  value: string | null;
  onChange: (presetId: string) => void;
  /** Adds the presets in use on this bike, which on a shared bike are its owner's. */
  bike?: Bike;
}

/** A select for a preset. Its picker can also create one, from the catalogue or by hand. */
export function PresetField({ kind, value, onChange, bike, ...fieldProps }: PresetFieldProps) {
  const { t } = useTranslation();
  const unit = useUnit();
  const ownPresets = usePresets();
  const [isOpen, setIsOpen] = useState(false);
  // A new preset is missing from `ownPresets` if the sync after its creation failed.
  const [pickedPreset, setPickedPreset] = useState<Preset>();
  const selection = [...ownPresets, ...(bike?.presets ?? []), pickedPreset].find(
    (preset) => preset?.id === value,
  );

  function selectPreset(preset: Preset) {
    setPickedPreset(preset);
    onChange(preset.id);
  }

  return (
    <Field {...fieldProps}>
      <SelectButton
        label={fieldProps.label}
        value={selection?.name ?? t('presets.picker.placeholder')}
        detail={selection && formatDistance(selection.intervalM, unit)}
        isPlaceholder={!selection}
        isExpanded={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PresetPickerSheet
          kind={kind}
          initialChoices={listPresetChoices(kind, ownPresets, bike)}
          selection={selection}
          onSelect={selectPreset}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
