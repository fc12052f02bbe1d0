import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { Tag } from '@/components/Tag';
import { useNow } from '@/components/useNow';
import { listDueReminders } from '@/domain/reminderStatus';

/** "Sealant due" or "2 reminders due". It renders nothing when none is due. */
export function DueRemindersTag({ bike }: { bike: Bike }) {
  const { t } = useTranslation();
  const dueReminders = listDueReminders(bike, useNow());
  const [firstReminder] = dueReminders;
  if (!firstReminder) return null;
  const label =
    dueReminders.length === 1
      ? t('reminders.typeDue', { type: t(`reminders.shortType.${firstReminder.type}`) })
      : t('reminders.dueCount', { count: dueReminders.length });
  return <Tag tone="due" icon="bell-outline" label={label} />;
}
