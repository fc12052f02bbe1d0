import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import type { ChainKind } from '@/api/types';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { EmptyCard, ErrorCard, SkeletonCards } from '@/components/StateCards';
import { Text } from '@/components/Text';
import { searchCatalog } from '@/domain/catalogSearch';

import { ProductList, type ProductHandlers } from './ProductList';
import { useCatalog } from './useCatalog';

/** Bounds the rows that each keystroke renders. */
const INITIAL_ROW_COUNT = 25;

interface CatalogResultsProps extends ProductHandlers {
  query: string;
  kind: ChainKind | 'all';
}

export function CatalogResults({ query, kind, ...handlers }: CatalogResultsProps) {
  const { t } = useTranslation();
  const { products, isLoading, error, retryDownload } = useCatalog();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!products && isLoading) return <SkeletonCards />;
  if (!products) {
    return (
      <ErrorCard
        title={t('presets.catalog.errorTitle')}
        message={error ? describeError(error) : t('errors.network')}
        onRetry={retryDownload}
      />
    );
  }

  const allMatches = searchCatalog(products, query);
  const matches = allMatches.filter((product) => kind === 'all' || product.kind === kind);
  if (matches.length === 0) return <NoMatchCard otherKind={allMatches[0]?.kind} />;

  const visibleMatches = isExpanded ? matches : matches.slice(0, INITIAL_ROW_COUNT);
  const hiddenCount = matches.length - visibleMatches.length;
  return (
    <>
      <ProductList products={visibleMatches} {...handlers} />
      {hiddenCount > 0 && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('presets.catalog.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text variant="caption">{t('presets.catalog.disclaimer')}</Text>
    </>
  );
}

/** `otherKind` is the kind of the matches that the filter hides, if there are any. */
function NoMatchCard({ otherKind }: { otherKind?: ChainKind }) {
  const { t } = useTranslation();
  const reason = otherKind ?? 'unlisted';
  return (
    <EmptyCard
      graphic={<IconTile icon="magnify" tone="neutral" />}
      title={t(`presets.catalog.noMatch.${reason}.title`)}
      message={t(`presets.catalog.noMatch.${reason}.message`)}
    />
  );
}
