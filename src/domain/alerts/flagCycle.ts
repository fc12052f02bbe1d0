import type { Bike, Flag } from '@/api/types';
import { t } from '@/i18n';

import { formatPersonName } from '../displayNames';

import { formatAlertTitle } from './alertTitle';
import { getCycleKey } from './keys';
import type { AlertCandidate, AlertContext, AlertCycle } from './types';

export function getFlagCycle(bike: Bike, flag: Flag, context: AlertContext): AlertCycle {
  const candidate: AlertCandidate = {
    stage: 'flag',
    isReached: true,
    scheduledAt: null,
    getText: () => ({
      title: formatAlertTitle(t('alerts.flag.headline'), bike, context),
      body: t('alerts.flag.body', {
        person: formatPersonName(flag.raisedBy, flag.raisedByName, context.account.nicknames),
        text: flag.text,
      }),
    }),
  };
  return { key: getCycleKey(flag.id, null), channel: 'flags', candidates: [candidate] };
}
