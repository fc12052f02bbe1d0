import type { Bike, Reminder, ServiceEvent } from '@/api/types';

import type { EventInput, PendingWrite } from './pendingWrites/types';
import { findReminderChain } from './reminderStatus';

/** The event that resets `reminder`. A degrease names its chain, which may be swapped later. */
export function createCheckEvent(bike: Bike, reminder: Reminder): EventInput {
  const chain = findReminderChain(bike, reminder.type);
  return chain
    ? { kind: 'degrease', chainId: chain.id }
    : { kind: 'check', reminderId: reminder.id };
}

/** The cached events that reset `reminder`, newest first. */
export function listCheckEvents(bike: Bike, reminder: Reminder): ServiceEvent[] {
  const chain = findReminderChain(bike, reminder.type);
  return bike.events.filter((event) =>
    chain
      ? event.kind === 'degrease' && event.chainId === chain.id
      : event.kind === 'check' && event.reminderId === reminder.id,
  );
}

export function hasPendingCheck(bike: Bike, reminder: Reminder, writes: PendingWrite[]): boolean {
  return listCheckEvents(bike, reminder).some((event) =>
    writes.some((write) => write.id === event.id),
  );
}
