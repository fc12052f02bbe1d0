import type { Nickname } from '@/api/types';
import { formatBikeName, formatPersonName } from '@/domain/displayNames';
import type { Person } from '@/domain/people';
import { matchesQuery } from '@/domain/searchText';

/** Returns the people who have every word of `query` in their own or their bikes' names. */
export function searchPeople(people: Person[], query: string, nicknames: Nickname[]): Person[] {
  return people.filter(({ userId, displayName, ownedBikes, helpedBikes }) => {
    const names = [
      formatPersonName(userId, displayName, nicknames),
      ...[...ownedBikes, ...helpedBikes].map((bike) => formatBikeName(bike, nicknames)),
    ];
    return matchesQuery(names.join(' '), query);
  });
}
