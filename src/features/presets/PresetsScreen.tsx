import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Preset } from '@/api/types';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListCard, ListRow } from '@/components/List';
import { Screen, ScreenList } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { EmptyCard } from '@/components/StateCards';
import { listPresetUsages } from '@/domain/presets';
import { ConnectionBanner } from '@/features/common/ConnectionBanner';
import { useRefresh } from '@/sync/mutations';
import { useBikes, usePresets } from '@/sync/queries';

import { PresetCard } from './PresetCard';
import { PresetSheet } from './PresetSheet';

export function PresetsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const presets = usePresets();
  const bikes = useBikes();
  const refresh = useRefresh();
  const [editor, setEditor] = useState<{ preset?: Preset } | null>(null);
  const openCatalog = () => navigation.navigate('Catalog');
  const openNewPreset = () => setEditor({});

  const emptyCard = (
    <EmptyCard
      graphic={<IconTile icon="water-outline" />}
      title={t('presets.list.emptyTitle')}
      message={t('presets.list.emptyMessage')}
    >
      <Button
        variant="filled"
        icon="magnify"
        label={t('presets.searchCatalog')}
        onPress={openCatalog}
      />
      <Button icon="plus" label={t('presets.makeOwn')} onPress={openNewPreset} />
    </EmptyCard>
  );
  const listHeader = (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="magnify" />}
          title={t('presets.searchCatalog')}
          subtitle={t('presets.list.catalogHint')}
          trailing={<Icon name="chevron-right" />}
          onPress={openCatalog}
        />
      </ListCard>
      <SectionHeader title={t('presets.picker.own')} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.presets')}
        actions={
          <IconButton icon="plus" accessibilityLabel={t('presets.add')} onPress={openNewPreset} />
        }
      />
      <ScreenList
        data={presets}
        refresh={refresh}
        ListHeaderComponent={
          <Column gap="medium">
            <ConnectionBanner />
            {presets.length === 0 ? emptyCard : listHeader}
          </Column>
        }
        renderItem={({ item: preset }) => (
          <PresetCard
            preset={preset}
            usages={listPresetUsages(preset.id, bikes)}
            onPress={() => setEditor({ preset })}
          />
        )}
      />
      {editor && <PresetSheet preset={editor.preset} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
