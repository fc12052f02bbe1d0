import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChainKind } from '@/api/types';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { CHAIN_KINDS } from '@/domain/chainKinds';

import { CatalogResults } from './CatalogResults';
import { NewPresetButton } from './NewPresetButton';
import type { ProductHandlers } from './ProductList';

const KIND_FILTERS = ['all', ...CHAIN_KINDS] as const;

interface CatalogBrowserProps extends ProductHandlers {
  /** Replaces the filter, when the preset is for one chain. */
  fixedKind?: ChainKind;
}

/** The content of both the Catalogue screen and the picker's catalogue sheet. */
export function CatalogBrowser({ fixedKind, ...handlers }: CatalogBrowserProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<ChainKind | 'all'>(fixedKind ?? 'all');
  return (
    <>
      <SearchField
        autoFocus={fixedKind !== undefined}
        label={t('presets.catalog.placeholder')}
        value={query}
        onChange={setQuery}
      />
      {!fixedKind && (
        <SegmentedControl
          accessibilityLabel={t('presets.catalog.filter')}
          options={KIND_FILTERS.map((value) => ({ value, label: t(`presets.kind.${value}`) }))}
          selection={kind}
          onSelect={setKind}
        />
      )}
      <CatalogResults query={query} kind={kind} {...handlers} />
      <NewPresetButton
        label={t('presets.catalog.notListed')}
        initialName={query}
        initialKind={kind === 'all' ? undefined : kind}
        isKindFixed={fixedKind !== undefined}
        onSaved={handlers.onPresetCreated}
      />
    </>
  );
}
