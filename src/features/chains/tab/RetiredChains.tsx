import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListCard, ListRow } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { formatDistance } from '@/domain/units';
import { useUnit } from '@/sync/queries';

import { EVENT_ICONS } from '../eventIcons';
import type { ChainActionProps } from '../props';

export function RetiredChains({ bike, onAction }: Omit<ChainActionProps, 'chain'>) {
  const { t } = useTranslation();
  const unit = useUnit();
  const [isExpanded, setIsExpanded] = useState(false);
  const chains = bike.chains.filter(({ state }) => state === 'retired').reverse();
  const count = chains.length;
  if (count === 0) return null;
  return (
    <Column gap="medium">
      <SectionHeader
        title={t('chains.tab.retired')}
        action={
          <Button
            variant="text"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={isExpanded ? t('chains.tab.hide') : t('chains.tab.show', { number: count })}
            accessibilityLabel={
              isExpanded ? t('chains.tab.hideRetired') : t('chains.tab.showRetired', { count })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        }
      />
      {isExpanded && (
        <ListCard>
          {chains.map((chain) => (
            <ListRow
              key={chain.id}
              leading={<IconTile icon={EVENT_ICONS.retire} tone="neutral" />}
              title={chain.label}
              subtitle={t('chains.tab.total', {
                distance: formatDistance(chain.totalDistanceM, unit),
              })}
              trailing={<Icon name="chevron-right" />}
              onPress={() => onAction('show_details', chain)}
            />
          ))}
        </ListCard>
      )}
    </Column>
  );
}
