import type { Bike, Reminder, ReminderType } from '@/api/types';

export type ReminderLimits = Pick<Reminder, 'useDistance' | 'distanceM' | 'useTime' | 'days'>;

export const REMINDER_TYPES = [
  'brake_pads',
  'tires',
  'sealant',
  'battery',
  'degrease',
] as const satisfies ReminderType[];

export const DEFAULT_REMINDER_LIMITS: Record<ReminderType, ReminderLimits> = {
  brake_pads: { useDistance: true, distanceM: 500_000, useTime: true, days: 90 },
  tires: { useDistance: true, distanceM: 1_000_000, useTime: false, days: null },
  sealant: { useDistance: false, distanceM: null, useTime: true, days: 90 },
  battery: { useDistance: true, distanceM: 500_000, useTime: true, days: 30 },
  degrease: { useDistance: true, distanceM: 500_000, useTime: false, days: null },
};

export function listMissingReminderTypes(bike: Bike): ReminderType[] {
  return REMINDER_TYPES.filter(
    (type) => !bike.reminders.some((reminder) => reminder.type === type),
  );
}
