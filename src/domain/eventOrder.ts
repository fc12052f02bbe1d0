import type { ServiceEvent } from '@/api/types';

/** The server's timeline order: by time, then entry time, then id. */
export function compareNewestFirst(a: ServiceEvent, b: ServiceEvent): number {
  return (
    compareInstants(b.at, a.at) ||
    compareInstants(b.createdAt, a.createdAt) ||
    Number(b.id > a.id) - Number(b.id < a.id)
  );
}

/** The server stores microseconds, which `Date.parse` drops. */
function compareInstants(a: string, b: string): number {
  return Date.parse(a) - Date.parse(b) || parseSecondFraction(a) - parseSecondFraction(b);
}

function parseSecondFraction(instant: string): number {
  return Number(/\.\d+/.exec(instant)?.[0] ?? 0);
}
