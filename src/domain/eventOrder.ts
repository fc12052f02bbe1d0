import type { ServiceEvent } from '@/api/types';

/** The server's timeline order: by time, then entry time, then id. */
export function compareNewestFirst(a: ServiceEvent, b: ServiceEvent): number {
  return (
    Date.parse(b.at) - Date.parse(a.at) ||
    Date.parse(b.createdAt) - Date.parse(a.createdAt) ||
    Number(b.id > a.id) - Number(b.id < a.id)
  );
}
