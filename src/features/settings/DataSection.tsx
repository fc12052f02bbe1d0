import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readBody, type ApiClient } from '@/api/client';
import type { Bike } from '@/api/types';
import { ActionSheet } from '@/components/ActionSheet';
import { ListCard } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { formatBikeName, formatOwnerName } from '@/domain/displayNames';
import { useOfflineReason } from '@/features/common/useOfflineReason';
import { useServices } from '@/services/ServicesContext';
import { useBikes, useNicknames, useUnit } from '@/sync/queries';

import { SettingsRow } from './SettingsRow';
import { useExport } from './useExport';
import { createHistoryExport } from './useHistoryExport';

export function DataSection() {
  const { t } = useTranslation();
  const { apiUrl, browser } = useServices();
  const hasBikes = useBikes().length > 0;
  return (
    <>
      <SectionHeader title={t('settings.data.title')} />
      <ListCard>
        <AccountExportRow />
        {hasBikes && <HistoryExportRow />}
        <SettingsRow
          icon="shield-outline"
          label={t('settings.data.privacy')}
          trailingIcon="open-in-new"
          onPress={() => browser.openPage(`${apiUrl}/privacy`)}
        />
      </ListCard>
    </>
  );
}

function AccountExportRow() {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const { mutate, isPending } = useExport();
  const title = t('settings.data.exportFileTitle');
  return (
    <SettingsRow
      icon="tray-arrow-up"
      label={t('settings.data.exportAccount')}
      description={t('settings.data.exportAccountHint')}
      trailingIcon="chevron-right"
      disabledReason={offlineReason}
      isLoading={isPending}
      onPress={() => mutate({ title, extension: 'json', downloadContent: downloadAccount })}
    />
  );
}

async function downloadAccount(api: ApiClient): Promise<string> {
  return JSON.stringify(await readBody(api.GET('/v1/me/export')), null, 2);
}

function HistoryExportRow() {
  const { t } = useTranslation();
  const bikes = useBikes();
  const nicknames = useNicknames();
  const unit = useUnit();
  const offlineReason = useOfflineReason();
  const { mutate, isPending } = useExport();
  const [isChoosingBike, setIsChoosingBike] = useState(false);
  const onlyBike = bikes.length === 1 ? bikes[0] : undefined;
  const exportHistory = (bike: Bike) => mutate(createHistoryExport(bike, unit));
  return (
    <>
      <SettingsRow
        icon="file-table-outline"
        label={t('settings.data.exportHistory')}
        description={t('settings.data.exportHistoryHint')}
        trailingIcon="chevron-right"
        disabledReason={offlineReason}
        isLoading={isPending}
        onPress={() => (onlyBike ? exportHistory(onlyBike) : setIsChoosingBike(true))}
      />
      {isChoosingBike && (
        <ActionSheet
          title={t('settings.data.exportHistory')}
          subtitle={t('settings.data.chooseBike')}
          actions={bikes.map((bike) => ({
            icon: 'bike',
            label: formatBikeName(bike, nicknames),
            description: bike.role === 'helper' ? formatOwnerName(bike, nicknames) : undefined,
            onPress: () => exportHistory(bike),
          }))}
          onClose={() => setIsChoosingBike(false)}
        />
      )}
    </>
  );
}
