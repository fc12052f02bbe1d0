import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { CatalogProduct, Preset } from '@/api/types';
import { Banner } from '@/components/Banner';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { ListCard, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { findProductPreset } from '@/domain/presets';
import { formatDistance } from '@/domain/units';
import { CHAIN_KIND_ICONS } from '@/features/common/icons';
import { showErrorToast } from '@/features/common/showErrorToast';
import { useIsOnline, usePresets, useUnit } from '@/sync/queries';
import { colors } from '@/theme';

import { useSaveProduct } from './presetMutations';

export interface ProductHandlers {
  onPresetCreated: (preset: Preset) => void;
  /** Called instead when the pressed product is already one of the user's presets. */
  onPresetFound: (preset: Preset) => void;
}

/** Catalogue products, each of which becomes a preset in one tap. */
export function ProductList({
  products,
  onPresetCreated,
  onPresetFound,
}: ProductHandlers & { products: CatalogProduct[] }) {
  const { t } = useTranslation();
  const presets = usePresets();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables: savingProduct } = useSaveProduct();

  function saveProduct(product: CatalogProduct) {
    if (isPending) return;
    mutate(product, { onSuccess: (preset) => onPresetCreated(preset), onError: showErrorToast });
  }

  return (
    <>
      {!isOnline && <Banner icon="cloud-off-outline" message={t('presets.catalog.offline')} />}
      <ListCard>
        {products.map((product) => {
          const preset = findProductPreset(product, presets);
          const chooseProduct = () => (preset ? onPresetFound(preset) : saveProduct(product));
          return (
            <ProductRow
              key={product.id}
              product={product}
              isSaved={preset !== undefined}
              isSaving={isPending && savingProduct.id === product.id}
              onPress={isOnline || preset ? chooseProduct : undefined}
            />
          );
        })}
      </ListCard>
    </>
  );
}

interface ProductRowProps {
  product: CatalogProduct;
  isSaved: boolean;
  isSaving: boolean;
  onPress?: () => void;
}

function ProductRow({ product, isSaved, isSaving, onPress }: ProductRowProps) {
  const { t } = useTranslation();
  const unit = useUnit();
  const isNarrow = useIsNarrow();
  const { brand, kind } = product;
  const category = t(`presets.category.${product.category}`);
  const interval = isSaving ? (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
  ) : (
    <>
      <Text variant="figure">{formatDistance(product.typicalIntervalM, unit)}</Text>
      <Text variant="caption">{t(`presets.basis.${product.basis}`)}</Text>
    </>
  );
  return (
    <ListRow
      leading={
        isSaved ? (
          <IconTile icon="check" tone="ok" />
        ) : (
          <IconTile icon={CHAIN_KIND_ICONS[kind]} tone={onPress ? 'brand' : 'neutral'} />
        )
      }
      title={product.product}
      subtitle={
        <>
          <Text variant="secondary">
            {brand === null
              ? t('presets.catalog.anyBrand')
              : t('presets.catalog.brandAndCategory', { brand, category })}
          </Text>
          {isNarrow && (
            <Row wrap align="baseline" style={styles.intervalLine}>
              {interval}
            </Row>
          )}
          {isSaved && (
            <Text variant="caption" color="statusOk">
              {t('presets.catalog.alreadySaved')}
            </Text>
          )}
        </>
      }
      trailing={!isNarrow && <Column align="flex-end">{interval}</Column>}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  intervalLine: { rowGap: 0 },
});
