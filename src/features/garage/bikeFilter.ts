import type { Bike, Nickname } from '@/api/types';
import { formatBikeName, formatOwnerName } from '@/domain/displayNames';
import { normalizeText } from '@/domain/searchText';

import { listBikesNeedingAttention } from './attention';

export interface BikeFilter {
  searchText: string;
  scope: 'all' | 'attention';
}

export const EMPTY_FILTER: BikeFilter = { searchText: '', scope: 'all' };

export function filterBikes(
  bikes: Bike[],
  { searchText, scope }: BikeFilter,
  nicknames: Nickname[],
  now: Date,
): Bike[] {
  const terms = normalizeText(searchText).split(/\s+/);
  const scopedBikes = scope === 'all' ? bikes : listBikesNeedingAttention(bikes, now);
  return scopedBikes.filter((bike) => {
    const text = normalizeText(getSearchableText(bike, nicknames));
    return terms.every((term) => text.includes(term));
  });
}

/** The names that the bike's card shows. */
function getSearchableText(bike: Bike, nicknames: Nickname[]): string {
  const bikeName = formatBikeName(bike, nicknames);
  if (bike.role === 'owner') return bikeName;
  return `${bikeName} ${formatOwnerName(bike, nicknames)}`;
}
