import type { Bike, DistanceUnit, Reminder, ReminderType } from '@/api/types';
import { getDefaultLimits, type ReminderLimits } from '@/domain/reminderDefaults';
import { findReminderChain } from '@/domain/reminderStatus';
import { formatDistanceInput } from '@/domain/units';

/** The state at the moment the editor opened. `reminder` is undefined for a new one. */
export interface EditorContext {
  bike: Bike;
  reminder: Reminder | undefined;
  unit: DistanceUnit;
}

export interface ReminderFormValues {
  type: ReminderType;
  label: string;
  useDistance: boolean;
  distanceM: string;
  useTime: boolean;
  days: string;
  /** Null means now. */
  lastDoneAt: Date | null;
  distanceSinceDoneM: string;
}

type LastDone = Pick<Reminder, 'lastDoneAt' | 'distanceSinceDoneM'>;

const LIMIT_FIELDS = ['useDistance', 'distanceM', 'useTime', 'days'] as const;

export function getInitialLimits(type: ReminderType, context: EditorContext): ReminderLimits {
  return context.reminder ?? getDefaultLimits(type, context.unit);
}

/** The values that the counters start from; undefined for a reminder that starts now. */
export function findLastDone(type: ReminderType, context: EditorContext): LastDone | undefined {
  const { bike, reminder } = context;
  const chain = findReminderChain(bike, type);
  if (!chain) return reminder;
  // Every degrease reminder reads the same chain, and only a reminder reports an entered date.
  return (
    bike.reminders.find((candidate) => candidate.type === 'degrease') ?? {
      lastDoneAt: chain.lastDegreasedAt ?? chain.createdAt,
      distanceSinceDoneM: chain.distanceSinceDegreaseM,
    }
  );
}

/** A degrease reminder's values are its chain's initial ones, which a logged degrease replaces. */
export function isLastDoneEditable(bike: Bike, type: ReminderType): boolean {
  return type !== 'degrease' || findReminderChain(bike, type)?.lastDegreasedAt === null;
}

/** A degrease reminder counts its chain's rides, and every other type counts the bike's. */
export function getRideHistoryStart(bike: Bike, type: ReminderType): Date {
  return new Date(findReminderChain(bike, type)?.createdAt ?? bike.rideHistoryStartAt);
}

/** True when the recorded rides cannot give the distance since `lastDoneAt`. */
export function isBeforeRideHistory(
  bike: Bike,
  type: ReminderType,
  lastDoneAt: Date | null,
): boolean {
  return lastDoneAt !== null && lastDoneAt < getRideHistoryStart(bike, type);
}

export function getInitialValues(type: ReminderType, context: EditorContext): ReminderFormValues {
  const { bike, reminder, unit } = context;
  const { useDistance, distanceM, useTime, days } = getInitialLimits(type, context);
  const lastDone = findLastDone(type, context);
  const lastDoneAt = lastDone ? new Date(lastDone.lastDoneAt) : null;
  return {
    type,
    label: reminder?.label ?? '',
    useDistance,
    distanceM: distanceM === null ? '' : formatDistanceInput(distanceM, unit),
    useTime,
    days: days === null ? '' : String(days),
    lastDoneAt,
    distanceSinceDoneM:
      lastDone && isBeforeRideHistory(bike, type, lastDoneAt)
        ? formatDistanceInput(lastDone.distanceSinceDoneM, unit)
        : '',
  };
}

/** Returns `values` for another `type`. Only the parts that the user has not edited follow it. */
export function changeReminderType(
  values: ReminderFormValues,
  type: ReminderType,
  context: EditorContext,
): ReminderFormValues {
  const previous = getInitialValues(values.type, context);
  const { useDistance, distanceM, useTime, days, lastDoneAt, distanceSinceDoneM } =
    getInitialValues(type, context);
  const hasInitialLimits = LIMIT_FIELDS.every((name) => values[name] === previous[name]);
  const hasInitialLastDone =
    values.lastDoneAt?.getTime() === previous.lastDoneAt?.getTime() &&
    values.distanceSinceDoneM === previous.distanceSinceDoneM;
  return {
    ...values,
    type,
    ...(hasInitialLimits && { useDistance, distanceM, useTime, days }),
    ...(hasInitialLastDone && { lastDoneAt, distanceSinceDoneM }),
  };
}
