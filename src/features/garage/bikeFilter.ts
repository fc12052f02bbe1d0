import type { Bike, Nickname } from '@/api/types';
import { formatBikeName, formatOwnerName } from '@/domain/displayNames';
import { matchesQuery } from '@/domain/searchText';

export interface BikeFilter {
  searchText: string;
  scope: 'all' | 'attention';
}

export const EMPTY_FILTER: BikeFilter = { searchText: '', scope: 'all' };

export function searchBikes(bikes: Bike[], searchText: string, nicknames: Nickname[]): Bike[] {
  return bikes.filter((bike) => matchesQuery(getSearchableText(bike, nicknames), searchText));
}

/** The names that the bike's card shows. */
function getSearchableText(bike: Bike, nicknames: Nickname[]): string {
  const bikeName = formatBikeName(bike, nicknames);
  if (bike.role === 'owner') return bikeName;
  return `${bikeName} ${formatOwnerName(bike, nicknames)}`;
}
