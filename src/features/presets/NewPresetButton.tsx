import { useState } from 'react';

import { Button } from '@/components/Button';

import { PresetSheet, type PresetSheetProps } from './PresetSheet';

type NewPresetButtonProps = Omit<PresetSheetProps, 'preset' | 'onClose'> & { label: string };

/** Opens the editor for a preset that is not in the catalogue. */
export function NewPresetButton({ label, ...sheetProps }: NewPresetButtonProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button icon="plus" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <PresetSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
