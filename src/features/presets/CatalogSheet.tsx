import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChainKind, Preset } from '@/api/types';
import { Sheet, type SheetHandle } from '@/components/Sheet';

import { CatalogBrowser } from './CatalogBrowser';

interface CatalogSheetProps {
  kind: ChainKind;
  onSelect: (preset: Preset) => void;
  onClose: () => void;
}

/** The catalogue as a sheet, so that the form beneath it keeps its input. */
export function CatalogSheet({ kind, onSelect, onClose }: CatalogSheetProps) {
  const { t } = useTranslation();
  const sheetRef = useRef<SheetHandle>(null);

  function selectPreset(preset: Preset) {
    sheetRef.current?.close();
    onSelect(preset);
  }

  return (
    <Sheet
      ref={sheetRef}
      isFullHeight
      title={t('presets.catalog.title')}
      subtitle={t('presets.catalog.subtitle')}
      onClose={onClose}
    >
      <CatalogBrowser
        fixedKind={kind}
        onPresetCreated={selectPreset}
        onPresetFound={selectPreset}
      />
    </Sheet>
  );
}
