import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { useNow } from '@/components/useNow';
import { listDueReminders } from '@/domain/reminderStatus';

/** "Sealant due" or "2 reminders due"; undefined when none is due. */
export function useDueRemindersLabel(bike: Bike): string | undefined {
  const { t } = useTranslation();
  const dueReminders = listDueReminders(bike, useNow());
  const [firstReminder] = dueReminders;
  if (!firstReminder) return undefined;
  return dueReminders.length === 1
    ? t('reminders.typeDue', { type: t(`reminders.shortType.${firstReminder.type}`) })
    : t('reminders.dueCount', { count: dueReminders.length });
}
