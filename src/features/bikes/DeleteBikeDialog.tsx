import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { RequestDialog } from '@/features/common/RequestDialog';
import { useBikeName } from '@/features/common/useDisplayNames';

import { useDeleteBike } from './bikeMutations';

export function DeleteBikeDialog({ bike, onClose }: { bike: Bike; onClose: () => void }) {
  const { t } = useTranslation();
  const name = useBikeName(bike);
  const deleteMutation = useDeleteBike();
  const helperCount = bike.members.length - 1;

  async function confirmDeletion() {
    await deleteMutation.mutateAsync(bike.id);
    showToast({ message: t('bikes.delete.deleted', { name }) });
  }

  return (
    <RequestDialog
      isCritical
      title={t('bikes.delete.title', { name })}
      message={t('bikes.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {helperCount > 0 && (
        <Text color="textSecondary">{t('bikes.delete.helpers', { count: helperCount })}</Text>
      )}
      {bike.stravaLinkStatus !== 'none' && (
        <Text color="textSecondary">{t('bikes.delete.stravaUnchanged')}</Text>
      )}
    </RequestDialog>
  );
}
