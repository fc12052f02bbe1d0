import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { canRetireChain, listShelfChains } from '@/domain/chainStatus';
import { CHAIN_KIND_ICONS } from '@/features/common/icons';
import { useOfflineReason } from '@/features/common/useOfflineReason';

import { EVENT_ICONS } from './eventIcons';
import type { ChainAction, ChainActionProps, ChainSheetProps } from './props';

type MenuItem = Omit<SheetAction, 'onPress'> & { action: ChainAction };

export function ChainMenu({ bike, chain, onAction, onClose }: ChainSheetProps & ChainActionProps) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const isHelper = bike.role !== 'owner';
  const isFitted = chain.state === 'fitted';
  const items: MenuItem[] = [
    {
      action: 'log',
      label: t(`chains.log.title.${chain.kind}`),
      icon: CHAIN_KIND_ICONS[chain.kind],
      isHidden: isFitted,
    },
    {
      action: 'degrease',
      label: t('chains.event.degrease.title'),
      icon: EVENT_ICONS.degrease,
      isHidden: isFitted || chain.kind !== 'oil',
    },
    {
      action: 'swap',
      label: t('chains.menu.swap'),
      icon: EVENT_ICONS.fit,
      isHidden: !isFitted || listShelfChains(bike).length === 0,
    },
    {
      action: 'fit',
      label: t('chains.event.fit.title'),
      description: t('chains.menu.backdateFit'),
      icon: 'calendar-outline',
      isHidden: isFitted && !bike.events.some(({ kind }) => kind === 'fit'),
    },
    {
      action: 'shelve',
      label: t('chains.event.shelve.title'),
      icon: EVENT_ICONS.shelve,
      isHidden: !isFitted,
    },
    { action: 'show_details', label: t('chains.menu.details'), icon: 'ruler' },
    {
      action: 'set_preset',
      label: t(chain.presetId ? 'chains.preset.change' : 'chains.preset.set'),
      icon: 'tune-variant',
      disabledReason: offlineReason,
    },
    {
      action: 'edit',
      label: t('chains.edit.title'),
      description: t('chains.edit.description'),
      icon: 'pencil-outline',
      disabledReason: offlineReason,
      isHidden: isHelper,
    },
    {
      action: 'retire',
      label: t('chains.event.retire.title'),
      description: t('chains.detail.keepsHistory'),
      icon: EVENT_ICONS.retire,
      isHidden: isHelper || !canRetireChain(chain),
    },
    {
      action: 'delete',
      label: t('chains.delete.action'),
      icon: 'trash-can-outline',
      isCritical: true,
      disabledReason: offlineReason,
      isHidden: isHelper || chain.hasHistory,
    },
  ];
  const actions = items.map((item) => ({ ...item, onPress: () => onAction(item.action, chain) }));
  return <ActionSheet title={chain.label} actions={actions} onClose={onClose} />;
}
