import { useTranslation } from 'react-i18next';

import type { Bike, Reminder } from '@/api/types';
import { formatReminderName } from '@/domain/displayNames';
import type { EventInput } from '@/domain/pendingWrites/types';
import { createCheckEvent } from '@/domain/reminderChecks';
import { findReminderChain } from '@/domain/reminderStatus';
import { showErrorToast } from '@/features/common/showErrorToast';
import { useDoubleTapGuard } from '@/features/common/useDoubleTapGuard';
import { useLogEvents } from '@/features/common/useLogEvents';

/** Returns a function that logs a reminder's check and confirms with a toast that offers Undo. */
export function useCheckReminder(bike: Bike) {
  const { t } = useTranslation();
  const logEvents = useLogEvents(bike.id);
  return function checkReminder(reminder: Reminder, details?: Pick<EventInput, 'at' | 'note'>) {
    const chain = findReminderChain(bike, reminder.type);
    const confirmation = chain
      ? t('reminders.check.degreased', { chain: chain.label })
      : t('reminders.check.saved', { name: formatReminderName(reminder.type, reminder.label) });
    return logEvents([{ ...createCheckEvent(bike, reminder), ...details }], confirmation);
  };
}

/** As `useCheckReminder`, for the Done buttons of one list. */
export function useOneTapCheck(bike: Bike) {
  const checkReminder = useCheckReminder(bike);
  return useDoubleTapGuard((reminder: Reminder) => checkReminder(reminder).catch(showErrorToast));
}
