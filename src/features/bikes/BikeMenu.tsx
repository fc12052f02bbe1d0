import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { useBikeName } from '@/features/common/useDisplayNames';
import { useOfflineReason } from '@/features/common/useOfflineReason';

interface BikeMenuProps {
  bike: Bike;
  onOpenSheet: (name: 'rename' | 'link' | 'delete' | 'leave') => void;
  onExport: () => void;
  onClose: () => void;
}

export function BikeMenu({ bike, onOpenSheet, onExport, onClose }: BikeMenuProps) {
  const { t } = useTranslation();
  const bikeName = useBikeName(bike);
  const disabledReason = useOfflineReason();
  const isOwner = bike.role === 'owner';
  const actions: SheetAction[] = [
    {
      label: t('bikes.rename.title'),
      icon: 'pencil-outline',
      isHidden: !isOwner,
      onPress: () => onOpenSheet('rename'),
    },
    {
      label: t('strava.link.title'),
      description: t('strava.link.description'),
      icon: 'cloud-sync-outline',
      isHidden: !isOwner || bike.stravaLinkStatus !== 'none',
      onPress: () => onOpenSheet('link'),
    },
    {
      label: t('bikes.menu.export'),
      description: t('bikes.menu.exportDescription'),
      icon: 'tray-arrow-up',
      onPress: onExport,
    },
    {
      isCritical: true,
      label: t('bikes.delete.action'),
      icon: 'trash-can-outline',
      isHidden: !isOwner,
      onPress: () => onOpenSheet('delete'),
    },
    {
      isCritical: true,
      label: t('bikes.menu.leave'),
      icon: 'logout',
      isHidden: isOwner,
      onPress: () => onOpenSheet('leave'),
    },
  ];
  return (
    <ActionSheet
      title={bikeName}
      actions={actions.map((action) => ({ ...action, disabledReason }))}
      onClose={onClose}
    />
  );
}
