import type { Bike, Member, Nickname } from '@/api/types';

import { formatPersonName } from './displayNames';

/** Someone with whom the user shares at least one bike. */
export interface Person extends Pick<Member, 'userId' | 'displayName' | 'joinedAt'> {
  ownedBikes: Bike[];
  helpedBikes: Bike[];
}

/**
 * Everyone but `viewerId` on the bikes, sorted by the name that the viewer sees. `joinedAt` is that
 * of their first bike in `bikes`.
 */
export function listPeople(bikes: Bike[], viewerId: string, nicknames: Nickname[]): Person[] {
  const peopleById = new Map<string, Person>();
  for (const bike of bikes) {
    for (const { userId, displayName, joinedAt, role } of bike.members) {
      if (userId === viewerId) continue;
      const person = peopleById.get(userId) ?? {
        userId,
        displayName,
        joinedAt,
        ownedBikes: [],
        helpedBikes: [],
      };
      (role === 'owner' ? person.ownedBikes : person.helpedBikes).push(bike);
      peopleById.set(userId, person);
    }
  }
  const getSortKey = ({ userId, displayName }: Person) =>
    formatPersonName(userId, displayName, nicknames);
  return [...peopleById.values()].sort(
    (a, b) =>
      getSortKey(a).localeCompare(getSortKey(b)) || Date.parse(a.joinedAt) - Date.parse(b.joinedAt),
  );
}

type NamedUser = Pick<Member, 'userId' | 'displayName'>;

export function hasDuplicateName(user: NamedUser, users: NamedUser[]): boolean {
  return users.some(
    ({ userId, displayName }) => userId !== user.userId && displayName === user.displayName,
  );
}
