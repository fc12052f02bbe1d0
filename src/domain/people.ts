import type { Bike, Member } from '@/api/types';

/** Someone with whom the user shares at least one bike. */
export interface Person extends Pick<Member, 'userId' | 'displayName' | 'joinedAt'> {
  ownedBikes: Bike[];
  helpedBikes: Bike[];
}

/** Everyone but `viewerId` on the bikes, by name. `joinedAt` is that of their first bike in `bikes`. */
export function listPeople(bikes: Bike[], viewerId: string): Person[] {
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
  return [...peopleById.values()].sort(
    (a, b) =>
      a.displayName.localeCompare(b.displayName) || Date.parse(a.joinedAt) - Date.parse(b.joinedAt),
  );
}

type NamedUser = Pick<Member, 'userId' | 'displayName'>;

export function hasDuplicateName(user: NamedUser, users: NamedUser[]): boolean {
  return users.some(
    ({ userId, displayName }) => userId !== user.userId && displayName === user.displayName,
  );
}
