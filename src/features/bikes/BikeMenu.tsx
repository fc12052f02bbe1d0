import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { formatName, getBikeName } from '@/domain/displayNames';
import { useOfflineReason } from '@/features/common/ConnectionBanner';
import { useNicknames } from '@/sync/queries';

interface BikeMenuProps {
  bike: Bike;
  onOpenSheet: (name: 'rename' | 'link' | 'delete' | 'leave') => void;
  onExport: () => void;
  onClose: () => void;
}

export function BikeMenu({ bike, onOpenSheet, onExport, onClose }: BikeMenuProps) {
  const { t } = useTranslation();
  const nicknames = useNicknames();
  const disabledReason = useOfflineReason();
  const isOwner = bike.role === 'owner';
  const actions: (SheetAction & { isAvailable: boolean })[] = [
    {
      isAvailable: isOwner,
      label: t('bikes.rename.title'),
      icon: 'pencil-outline',
      onPress: () => onOpenSheet('rename'),
    },
    {
      isAvailable: isOwner && bike.stravaLinkStatus === 'none',
      label: t('strava.link.title'),
      description: t('strava.link.description'),
      icon: 'cloud-sync-outline',
      onPress: () => onOpenSheet('link'),
    },
    {
      isAvailable: true,
      label: t('bikes.menu.export'),
      description: t('bikes.menu.exportDescription'),
      icon: 'tray-arrow-up',
      onPress: onExport,
    },
    {
      isAvailable: isOwner,
      isCritical: true,
      label: t('bikes.delete.action'),
      icon: 'trash-can-outline',
      onPress: () => onOpenSheet('delete'),
    },
    {
      isAvailable: !isOwner,
      isCritical: true,
      label: t('bikes.menu.leave'),
      icon: 'logout',
      onPress: () => onOpenSheet('leave'),
    },
  ];
  return (
    <ActionSheet
      title={formatName(getBikeName(bike, nicknames))}
      actions={actions
        .filter((action) => action.isAvailable)
        .map((action) => ({ ...action, disabledReason }))}
      onClose={onClose}
    />
  );
}
