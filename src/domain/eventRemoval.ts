import type { Bike, ServiceEvent } from '@/api/types';

import { compareNewestFirst } from './eventOrder';

// These mirror the server's rules, so that the app can apply them while offline.

export function canRemoveEvent(event: ServiceEvent, bike: Bike, userId: string): boolean {
  return bike.role === 'owner' || event.actorId === userId;
}

/** Returns the latest of `events` (newest first) that has reset a counter of `event` again. */
export function findBlockingEvent(
  events: ServiceEvent[],
  event: ServiceEvent,
): ServiceEvent | undefined {
  const counters = listResetCounters(event);
  return events.find(
    (other) =>
      getSubjectId(other) === getSubjectId(event) &&
      listResetCounters(other).some((counter) => counters.includes(counter)) &&
      compareNewestFirst(other, event) < 0,
  );
}

type Counter = 'since_apply' | 'since_degrease' | 'since_done' | 'quick_link_splits' | 'chain_kind';

function getSubjectId(event: ServiceEvent): string | null {
  return event.chainId ?? event.reminderId;
}

function listResetCounters(event: ServiceEvent): Counter[] {
  switch (event.kind) {
    case 'wax':
    case 'oil':
      return ['since_apply'];
    case 'degrease':
      return ['since_degrease'];
    case 'check':
      return ['since_done'];
    case 'replace_quick_link':
      return ['quick_link_splits'];
    case 'change_kind':
      return event.chainKind === 'oil' ? ['chain_kind', 'since_degrease'] : ['chain_kind'];
    default:
      return [];
  }
}
