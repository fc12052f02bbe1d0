import type { Bike, Nickname } from '@/api/types';
import { formatShortDate, formatTime } from '@/domain/dates';
import { formatBikeName } from '@/domain/displayNames';
import type { Person } from '@/domain/people';
import { t } from '@/i18n';

/** "Joined 12 Nov". The time is added to distinguish people who have the same name. */
export function describeJoinDate(joinedAt: string, now: Date, isNameAmbiguous: boolean): string {
  const date = formatShortDate(joinedAt, now);
  return isNameAmbiguous
    ? t('sharing.members.joinedAt', { date, time: formatTime(joinedAt) })
    : t('sharing.members.joined', { date });
}

/** One line for each of the person's roles: "Owns Town Bike", "Helps with Road Bike". */
export function describeSharedBikes(person: Person, nicknames: Nickname[]): string[] {
  const roles = [
    { key: 'sharing.people.owns', bikes: person.ownedBikes },
    { key: 'sharing.people.helpsWith', bikes: person.helpedBikes },
  ] as const;
  return roles
    .filter(({ bikes }) => bikes.length > 0)
    .map(({ key, bikes }) => t(key, { bikes: formatBikeList(bikes, nicknames) }));
}

function formatBikeList(bikes: Bike[], nicknames: Nickname[]): string {
  const [first = '', second, ...remaining] = bikes.map((bike) => formatBikeName(bike, nicknames));
  if (second === undefined) return first;
  if (remaining.length === 0) return t('sharing.people.twoBikes', { first, second });
  return t('sharing.people.manyBikes', { first, second, remainingCount: remaining.length });
}
