import type { Bike } from '@/api/types';
import { t } from '@/i18n';

import { formatBikeName, formatOwnerName } from '../displayNames';

import type { AlertContext } from './types';

/**
 * "Wax due: Road Bike", followed by the owner if that is someone else. The headline comes first,
 * because the system truncates a long title.
 */
export function formatAlertTitle(headline: string, bike: Bike, { account }: AlertContext): string {
  const bikeName = formatBikeName(bike, account.nicknames);
  if (bike.role === 'owner') return t('alerts.title', { headline, bike: bikeName });
  const owner = formatOwnerName(bike, account.nicknames);
  return t('alerts.sharedBikeTitle', { headline, bike: bikeName, owner });
}
