import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListCard } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { showErrorToast } from '@/features/common/showErrorToast';
import { useOfflineReason } from '@/features/common/useOfflineReason';
import { useServices } from '@/services/ServicesContext';
import { usePendingWrites } from '@/sync/queries';
import { useSessionManager } from '@/sync/SessionContext';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SettingsRow } from './SettingsRow';

const STRAVA_SETTINGS_URL = 'https://www.strava.com/settings/apps';

export function AccountSection() {
  const { t } = useTranslation();
  const { browser } = useServices();
  const offlineReason = useOfflineReason();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <SectionHeader title={t('settings.account.title')} />
      <ListCard>
        <SettingsRow
          icon="account-cog-outline"
          label={t('settings.account.strava')}
          description={t('settings.account.stravaHint')}
          trailingIcon="open-in-new"
          onPress={() => browser.openPage(STRAVA_SETTINGS_URL)}
        />
        <SignOutRow />
        <SettingsRow
          isCritical
          icon="trash-can-outline"
          label={t('settings.deletion.action')}
          disabledReason={offlineReason}
          onPress={() => setIsDeleting(true)}
        />
      </ListCard>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </>
  );
}

/** Asks first if signing out would discard unsent writes. */
function SignOutRow() {
  const { t } = useTranslation();
  const manager = useSessionManager();
  const unsentCount = usePendingWrites().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: signOut, isPending } = useMutation({
    mutationFn: () => manager.signOut(),
    onError: showErrorToast,
  });
  return (
    <>
      <SettingsRow
        icon="logout"
        label={t('settings.signOut.action')}
        isLoading={isPending}
        onPress={() => (unsentCount > 0 ? setIsConfirming(true) : signOut())}
      />
      {isConfirming && (
        <ConfirmDialog
          isCritical={unsentCount > 0}
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message', { count: unsentCount })}
          confirmLabel={t('settings.signOut.confirm', { count: unsentCount })}
          cancelLabel={t('settings.signOut.cancel')}
          isLoading={isPending}
          onConfirm={signOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
