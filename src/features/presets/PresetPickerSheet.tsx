import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChainKind, Preset } from '@/api/types';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListCard, ListRow } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { SkeletonCards } from '@/components/StateCards';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { findProductPreset, isEquivalentPreset } from '@/domain/presets';
import { formatDistance } from '@/domain/units';
import { useUnit, useUser } from '@/sync/queries';

import { CatalogSheet } from './CatalogSheet';
import { NewPresetButton } from './NewPresetButton';
import { ProductList } from './ProductList';
import { useCatalog } from './useCatalog';

interface PresetPickerSheetProps {
  kind: ChainKind;
  /** Read once, so that a tapped product's row stays mounted while it becomes a preset. */
  initialChoices: Preset[];
  selection: Preset | undefined;
  onSelect: (preset: Preset) => void;
  onClose: () => void;
}

export function PresetPickerSheet({
  kind,
  initialChoices,
  selection,
  onSelect,
  onClose,
}: PresetPickerSheetProps) {
  const { t } = useTranslation();
  const user = useUser();
  const { products, isLoading } = useCatalog();
  const sheetRef = useRef<SheetHandle>(null);
  const [choices] = useState(initialChoices);
  const [isCatalogOpen, setIsCatalogOpen] = useState(false);
  const hasChoices = choices.length > 0;
  const choicesTitle = choices.every((preset) => preset.userId === user.id)
    ? t('presets.picker.own')
    : t('presets.picker.shared');
  const genericProducts = (products ?? []).filter(
    (product) =>
      product.brand === null && product.kind === kind && !findProductPreset(product, choices),
  );

  function selectPreset(preset: Preset) {
    // A new preset can finish saving after the picker was dismissed and the form was edited.
    if (!sheetRef.current) return;
    sheetRef.current.close();
    onSelect(preset);
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t(`presets.picker.title.${kind}`)}
      subtitle={t('presets.picker.subtitle')}
      onClose={onClose}
    >
      {hasChoices && (
        <>
          <SectionHeader title={choicesTitle} />
          <ListCard role="radiogroup" aria-label={choicesTitle}>
            {choices.map((preset) => (
              <PresetOption
                key={preset.id}
                preset={preset}
                isSelected={selection !== undefined && isEquivalentPreset(preset, selection)}
                onPress={() => selectPreset(preset)}
              />
            ))}
          </ListCard>
        </>
      )}
      {!products && isLoading && <SkeletonCards count={1} />}
      {genericProducts.length > 0 && (
        <>
          <SectionHeader
            title={hasChoices ? t('presets.picker.moreGeneric') : t('presets.picker.generic')}
          />
          <ProductList
            products={genericProducts}
            onPresetCreated={selectPreset}
            onPresetFound={selectPreset}
          />
        </>
      )}
      <Button
        variant="tinted"
        icon="magnify"
        label={t('presets.searchCatalog')}
        onPress={() => setIsCatalogOpen(true)}
      />
      <NewPresetButton
        isKindFixed
        label={t('presets.makeOwn')}
        initialKind={kind}
        onSaved={selectPreset}
      />
      {isCatalogOpen && (
        <CatalogSheet kind={kind} onSelect={selectPreset} onClose={() => setIsCatalogOpen(false)} />
      )}
    </Sheet>
  );
}

interface PresetOptionProps {
  preset: Preset;
  isSelected: boolean;
  onPress: () => void;
}

function PresetOption({ preset, isSelected, onPress }: PresetOptionProps) {
  const unit = useUnit();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        isContentSized
        leading={
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            size={22}
            color={isSelected ? 'brand' : 'textSecondary'}
          />
        }
        title={preset.name}
        trailing={<Text variant="figure">{formatDistance(preset.intervalM, unit)}</Text>}
      />
    </Touchable>
  );
}
