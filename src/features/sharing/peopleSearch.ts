import type { Nickname } from '@/api/types';
import { formatBikeName, formatPersonName } from '@/domain/displayNames';
import type { Person } from '@/domain/people';
import { normalizeText } from '@/domain/searchText';

/** Returns the people who have every word of `query` in their own or their bikes' names. */
export function searchPeople(people: Person[], query: string, nicknames: Nickname[]): Person[] {
  const terms = normalizeText(query).split(/\s+/);
  return people.filter(({ userId, displayName, ownedBikes, helpedBikes }) => {
    const names = [
      formatPersonName(userId, displayName, nicknames),
      ...[...ownedBikes, ...helpedBikes].map((bike) => formatBikeName(bike, nicknames)),
    ];
    const text = normalizeText(names.join(' '));
    return terms.every((term) => text.includes(term));
  });
}
