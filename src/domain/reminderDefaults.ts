import type { Bike, DistanceUnit, Reminder, ReminderType } from '@/api/types';

import { convertToMetres } from './units';

export type ReminderLimits = Pick<Reminder, 'useDistance' | 'distanceM' | 'useTime' | 'days'>;

export const REMINDER_TYPES = [
  'brake_pads',
  'tires',
  'sealant',
  'battery',
  'degrease',
] as const satisfies ReminderType[];

/** A round distance in each unit. Null switches that limit off. */
const DEFAULT_LIMITS = {
  brake_pads: { distance: { km: 500, mi: 300 }, days: 90 },
  tires: { distance: { km: 1000, mi: 600 }, days: null },
  sealant: { distance: null, days: 90 },
  battery: { distance: { km: 500, mi: 300 }, days: 30 },
  degrease: { distance: { km: 500, mi: 300 }, days: null },
};

export function getDefaultLimits(type: ReminderType, unit: DistanceUnit): ReminderLimits {
  const { distance, days } = DEFAULT_LIMITS[type];
  const distanceM = distance && convertToMetres(distance[unit], unit);
  return { useDistance: distanceM !== null, distanceM, useTime: days !== null, days };
}

export function listMissingReminderTypes(bike: Bike): ReminderType[] {
  return REMINDER_TYPES.filter(
    (type) => !bike.reminders.some((reminder) => reminder.type === type),
  );
}
