import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Preset } from '@/api/types';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showToast } from '@/components/Toast';
import type { RootScreenProps } from '@/navigation/routes';

import { CatalogBrowser } from './CatalogBrowser';
import { PresetSheet } from './PresetSheet';

export function CatalogScreen({ navigation }: RootScreenProps<'Catalog'>) {
  const { t } = useTranslation();
  const [editedPreset, setEditedPreset] = useState<Preset | null>(null);

  function confirmCreation({ name }: Preset) {
    showToast({ message: t('presets.catalog.saved', { name }) });
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('presets.catalog.title')}
        subtitle={t('presets.catalog.subtitle')}
        onBack={navigation.goBack}
      />
      <ScreenScrollView>
        <CatalogBrowser onPresetCreated={confirmCreation} onPresetFound={setEditedPreset} />
      </ScreenScrollView>
      {editedPreset && <PresetSheet preset={editedPreset} onClose={() => setEditedPreset(null)} />}
    </Screen>
  );
}
