import type { Bike, Nickname } from '@/api/types';
import { formatBikeName, formatOwnerName } from '@/domain/displayNames';
import { normalizeText } from '@/domain/searchText';

export interface BikeFilter {
  searchText: string;
  scope: 'all' | 'attention';
}

export const EMPTY_FILTER: BikeFilter = { searchText: '', scope: 'all' };

export function searchBikes(bikes: Bike[], searchText: string, nicknames: Nickname[]): Bike[] {
  const terms = normalizeText(searchText).split(/\s+/);
  return bikes.filter((bike) => {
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
