import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { Banner } from '@/components/Banner';
import { showToast } from '@/components/Toast';
import { RequestDialog } from '@/features/common/RequestDialog';
import { useBikeName, useOwnerName } from '@/features/common/useDisplayNames';
import { usePendingWrites } from '@/sync/queries';

import { useLeaveBike } from './sharingMutations';

export function LeaveBikeDialog({ bike, onClose }: { bike: Bike; onClose: () => void }) {
  const { t } = useTranslation();
  const unsentCount = usePendingWrites(bike.id).length;
  const leaveMutation = useLeaveBike();
  const bikeName = useBikeName(bike);
  const ownerName = useOwnerName(bike);

  async function leaveBike() {
    await leaveMutation.mutateAsync(bike.id);
    showToast({ message: t('sharing.leave.done', { bike: bikeName }) });
  }

  return (
    <RequestDialog
      isCritical
      title={t('sharing.leave.title')}
      message={t('sharing.leave.message', { bike: bikeName, owner: ownerName })}
      confirmLabel={t('sharing.leave.confirm')}
      onConfirm={leaveBike}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Banner
          tone="due"
          icon="cloud-upload-outline"
          message={t('sharing.leave.unsent', { count: unsentCount })}
        />
      )}
    </RequestDialog>
  );
}
