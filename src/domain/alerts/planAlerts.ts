import type { Bike } from '@/api/types';
import type { LocalNotification, NotificationChannel } from '@/services/notifications';

import { planBike, type BikePlan } from './planBike';
import type { CyclePlan, PlannedAlert } from './planCycle';
import { getQuietHoursEnd } from './quietHours';
import type { AlertContext, AlertRecords, BikeRecord, CycleRecord } from './types';

/** iOS keeps 64 scheduled notifications. */
const MAX_SCHEDULED_COUNT = 60;

export interface AlertPlanInput extends AlertContext {
  bikes: Bike[];
  /** The `records` of the previous plan. */
  records: AlertRecords;
  hasPermission: boolean;
  isAppActive: boolean;
}

export interface AlertPlan {
  /** Those to show at once, then the scheduled ones from the earliest. */
  notifications: LocalNotification[];
  /** Delivered notifications that stay. Any other that the system holds is outdated. */
  retainedIds: string[];
  /** To be stored once `notifications` are in the system's schedule. */
  records: AlertRecords;
}

interface BikeAlert extends PlannedAlert {
  bikeId: string;
  channel: NotificationChannel;
}

/** By alert key; null for an alert shown at once. */
type FireTimes = ReadonlyMap<string, number | null>;

/** Returns the notifications that should exist, given the state, the time and the stored keys. */
export function planAlerts(input: AlertPlanInput): AlertPlan {
  const bikePlans = input.bikes.map((bike) => planBike(bike, input.records[bike.id], input));
  const deferredUntilMs = getDeferralTime(input);
  const alerts = bikePlans
    .flatMap(listBikeAlerts)
    .map((alert) => ({ ...alert, fireAtMs: alert.fireAtMs ?? deferredUntilMs }));

  const immediateAlerts = alerts.filter(({ fireAtMs }) => fireAtMs === null);
  const scheduledAlerts = alerts
    .filter(hasFireTime)
    .sort((a, b) => a.fireAtMs - b.fireAtMs)
    .slice(0, MAX_SCHEDULED_COUNT);
  const plannedAlerts = [...immediateAlerts, ...scheduledAlerts];
  const fireTimesMs: FireTimes = new Map(plannedAlerts.map(({ key, fireAtMs }) => [key, fireAtMs]));

  return {
    notifications: plannedAlerts.map(toNotification),
    retainedIds: bikePlans.flatMap(({ cyclePlans }) =>
      cyclePlans.flatMap((plan) => plan.retainedKeys),
    ),
    records: Object.fromEntries(
      bikePlans.map((plan) => [plan.bikeId, toBikeRecord(plan, fireTimesMs)]),
    ),
  };
}

/** An alert found in the background during quiet hours waits for their end. */
function getDeferralTime({ isAppActive, useQuietHours, now }: AlertPlanInput): number | null {
  if (isAppActive || !useQuietHours) return null;
  return getQuietHoursEnd(now)?.getTime() ?? null;
}

function listBikeAlerts({ bikeId, cyclePlans }: BikePlan): BikeAlert[] {
  return cyclePlans.flatMap(({ cycle, alerts }) =>
    alerts.map((alert) => ({ ...alert, bikeId, channel: cycle.channel })),
  );
}

function hasFireTime(alert: BikeAlert): alert is BikeAlert & { fireAtMs: number } {
  return alert.fireAtMs !== null;
}

function toNotification({
  key,
  candidate,
  bikeId,
  channel,
  fireAtMs,
}: BikeAlert): LocalNotification {
  // Open flags are at the top of the Chains tab.
  const tab = channel === 'reminders' ? 'Reminders' : 'Chains';
  return { id: key, channel, ...candidate.getText(), target: { bikeId, tab }, fireAtMs };
}

function toBikeRecord(plan: BikePlan, fireTimesMs: FireTimes): BikeRecord {
  const currentRecords = plan.cyclePlans.map((cyclePlan) => toCycleRecord(cyclePlan, fireTimesMs));
  const { muteEndedAt, inactiveRecords, timeline } = plan;
  return { muteEndedAt, cycles: [...currentRecords, ...inactiveRecords], timeline };
}

/** An alert that did not fit in the schedule gets no key, so it never counts as delivered. */
function toCycleRecord({ record, alerts }: CyclePlan, fireTimesMs: FireTimes): CycleRecord {
  const nextRecord: CycleRecord = {
    ...record,
    deliveredStages: [...record.deliveredStages],
    fireTimesMs: {},
  };
  for (const { key, candidate } of alerts) {
    const fireAtMs = fireTimesMs.get(key);
    if (fireAtMs === null) nextRecord.deliveredStages.push(candidate.stage);
    else if (fireAtMs !== undefined) nextRecord.fireTimesMs[candidate.stage] = fireAtMs;
  }
  return nextRecord;
}
