import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { useOfflineReason } from '@/features/common/useOfflineReason';
import { useServices } from '@/services/ServicesContext';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SettingsRow } from './SettingsRow';
import { SignOutRow } from './SignOutRow';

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
