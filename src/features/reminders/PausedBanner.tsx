import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { Banner } from '@/components/Banner';

import { describePauseReason } from './describeReminder';

export function PausedBanner({ bike }: { bike: Bike }) {
  const { t } = useTranslation();
  return (
    <Banner icon="pause" message={t('reminders.paused.tag')} detail={describePauseReason(bike)} />
  );
}
