import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { EmptyCard } from '@/components/StateCards';

import { EMPTY_FILTER, type BikeFilter } from './bikeFilter';

interface FilterProps {
  filter: BikeFilter;
  /** Of the bikes that match `filter.searchText`. */
  bikeCounts: Record<BikeFilter['scope'], number>;
  onChange: (filter: BikeFilter) => void;
}

const SCOPES: BikeFilter['scope'][] = ['all', 'attention'];

export function GarageFilter({ filter, onChange, bikeCounts }: FilterProps) {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        label={t('garage.filter.search')}
        value={filter.searchText}
        onChange={(searchText) => onChange({ ...filter, searchText })}
      />
      <SegmentedControl
        variant="chips"
        accessibilityLabel={t('garage.filter.scope')}
        options={SCOPES.map((scope) => ({
          value: scope,
          label: t(`garage.filter.${scope}`, { count: bikeCounts[scope] }),
        }))}
        selection={filter.scope}
        onSelect={(scope) => onChange({ ...filter, scope })}
      />
    </>
  );
}

export function NoMatchingBikes({ filter, onChange, bikeCounts }: FilterProps) {
  const { t } = useTranslation();
  if (bikeCounts.all > 0) {
    return (
      <EmptyCard
        graphic={<IconTile icon="check" tone="ok" />}
        title={t('garage.filter.allFineTitle')}
        message={t('garage.filter.allFineMessage')}
      >
        <Button
          label={t('garage.filter.showMatches', { count: bikeCounts.all })}
          onPress={() => onChange({ ...filter, scope: 'all' })}
        />
      </EmptyCard>
    );
  }
  return (
    <EmptyCard
      graphic={<IconTile icon="magnify" tone="neutral" />}
      title={t('garage.filter.noMatchTitle')}
      message={t('garage.filter.noMatchMessage')}
    >
      <Button label={t('garage.filter.clear')} onPress={() => onChange(EMPTY_FILTER)} />
    </EmptyCard>
  );
}
