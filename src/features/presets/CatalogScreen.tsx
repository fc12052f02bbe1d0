import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Preset } from '@/api/types';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import type { RootScreenProps } from '@/navigation/routes';

import { CatalogResults } from './CatalogResults';
import { CatalogSearchField } from './CatalogSearchField';
import { NewPresetButton } from './NewPresetButton';
import { PresetSheet } from './PresetSheet';

const KIND_FILTERS = ['all', 'wax', 'oil'] as const;

export function CatalogScreen({ navigation }: RootScreenProps<'Catalog'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<(typeof KIND_FILTERS)[number]>('all');
  const [editedPreset, setEditedPreset] = useState<Preset | null>(null);

  function confirmCreation({ name }: Preset) {
    showToast({ message: t('presets.catalog.saved', { name }) });
    navigation.popTo('Main', { screen: 'Presets' });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('presets.catalog.title')}
        subtitle={t('presets.catalog.subtitle')}
        onBack={navigation.goBack}
      />
      <ScreenScrollView>
        <CatalogSearchField query={query} onChange={setQuery} />
        <SegmentedControl
          accessibilityLabel={t('presets.catalog.filter')}
          options={KIND_FILTERS.map((value) => ({ value, label: t(`presets.kind.${value}`) }))}
          selection={kind}
          onSelect={setKind}
        />
        <CatalogResults
          query={query}
          kind={kind}
          onPresetCreated={confirmCreation}
          onPresetFound={setEditedPreset}
        />
        <NewPresetButton
          label={t('presets.catalog.notListed')}
          initialName={query}
          initialKind={kind === 'all' ? undefined : kind}
          onSaved={confirmCreation}
        />
        <Text variant="caption">{t('presets.catalog.disclaimer')}</Text>
      </ScreenScrollView>
      {editedPreset && <PresetSheet preset={editedPreset} onClose={() => setEditedPreset(null)} />}
    </Screen>
  );
}
