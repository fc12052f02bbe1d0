import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { canRetireChain, findChainPreset, isQuickLinkNearLimit } from '@/domain/chainStatus';
import { formatDistance } from '@/domain/units';
import { CHAIN_KIND_ICONS } from '@/features/common/icons';
import { useUnit } from '@/sync/queries';

import { EVENT_ICONS } from '../eventIcons';
import type { ChainActionProps } from '../props';

export function ChainSettingsCard(props: ChainActionProps) {
  const { bike, chain, onAction } = props;
  const { t } = useTranslation();
  const unit = useUnit();
  const preset = findChainPreset(bike, chain);
  const isOwner = bike.role === 'owner';
  const chevron = <Icon name="chevron-right" />;
  return (
    <ListCard>
      <QuickLinkRow {...props} />
      <ListRow
        leading={<IconTile icon={CHAIN_KIND_ICONS[chain.kind]} />}
        title={preset?.name ?? t('chains.preset.set')}
        subtitle={
          preset
            ? t('chains.detail.presetInterval', {
                distance: formatDistance(preset.intervalM, unit),
              })
            : t('chains.detail.presetMissing')
        }
        trailing={chevron}
        onPress={() => onAction('set_preset', chain)}
      />
      {isOwner && canRetireChain(chain) && (
        <ListRow
          leading={<IconTile icon={EVENT_ICONS.retire} tone="neutral" />}
          title={t('chains.event.retire.title')}
          subtitle={t('chains.detail.keepsHistory')}
          trailing={chevron}
          onPress={() => onAction('retire', chain)}
        />
      )}
      {isOwner && !chain.hasHistory && (
        <ListRow
          leading={<IconTile icon="trash-can-outline" tone="critical" />}
          title={t('chains.delete.action')}
          titleColor="statusCritical"
          subtitle={t('chains.delete.description')}
          onPress={() => onAction('delete', chain)}
        />
      )}
    </ListCard>
  );
}

function QuickLinkRow({ chain, onAction }: ChainActionProps) {
  const { t } = useTranslation();
  const isNearLimit = isQuickLinkNearLimit(chain);
  return (
    <ListRow
      leading={
        <IconTile icon={EVENT_ICONS.replace_quick_link} tone={isNearLimit ? 'due' : 'brand'} />
      }
      title={t('chains.detail.quickLink')}
      subtitle={
        <>
          <Text variant="secondary">
            {t('chains.detail.splitCount', { count: chain.quickLinkSplits })}
          </Text>
          {isNearLimit && (
            <Text variant="secondary" color="statusDue">
              {t('chains.warnings.quickLink')}
            </Text>
          )}
        </>
      }
      trailing={
        <Button
          isCompact
          label={t('chains.detail.newLink')}
          onPress={() => onAction('replace_quick_link', chain)}
        />
      }
    />
  );
}
