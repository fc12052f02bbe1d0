import type { Bike } from '@/api/types';
import { t } from '@/i18n';

import { formatName, getBikeName } from '../displayNames';
import type { AlertContext } from './types';

/** "Wax due: Road Bike". The headline comes first, because the system truncates a long title. */
export function formatAlertTitle(headline: string, bike: Bike, { account }: AlertContext): string {
  return t('alerts.title', { headline, bike: formatName(getBikeName(bike, account.nicknames)) });
}
