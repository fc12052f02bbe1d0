import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bike, Reminder } from '@/api/types';
import { formatReminderName } from '@/domain/displayNames';
import type { EventInput } from '@/domain/pendingWrites/types';
import { createCheckEvent } from '@/domain/reminderChecks';
import { findReminderChain } from '@/domain/reminderStatus';
import { showErrorToast } from '@/features/common/showErrorToast';
import { useLogEvents } from '@/features/common/useLogEvents';

/** A check reorders the list, so the second tap of a double tap would reset another reminder. */
const DOUBLE_TAP_INTERVAL_MS = 400;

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
  const lastTapTimeRef = useRef(-Infinity);
  return function checkReminderNow(reminder: Reminder): void {
    const tapTime = performance.now();
    if (tapTime - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTimeRef.current = tapTime;
    checkReminder(reminder).catch(showErrorToast);
  };
}
