import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { Banner } from '@/components/Banner';
import { showToast } from '@/components/Toast';
import { formatName, getBikeName, getPersonName } from '@/domain/displayNames';
import { RequestDialog } from '@/features/common/RequestDialog';
import { useNicknames, usePendingWrites } from '@/sync/queries';

import { useLeaveBike } from './sharingRequests';

export function LeaveBikeDialog({ bike, onClose }: { bike: Bike; onClose: () => void }) {
  const { t } = useTranslation();
  const nicknames = useNicknames();
  const unsentCount = usePendingWrites(bike.id).length;
  const leaveRequest = useLeaveBike();
  const bikeName = formatName(getBikeName(bike, nicknames));
  const ownerName = formatName(getPersonName(bike.ownerId, bike.ownerName, nicknames));

  async function leaveBike() {
    await leaveRequest.mutateAsync(bike.id);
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
