import { millisecondsInMinute } from 'date-fns/constants';

import { getAlertKey } from './keys';
import type { AlertCandidate, AlertCycle, CycleRecord } from './types';

/** A forecast moves with the clock, so without a tolerance every sync would reschedule it. */
const RESCHEDULE_TOLERANCE_MS = 30 * millisecondsInMinute;

export interface PlannedAlert {
  key: string;
  candidate: AlertCandidate;
  /** Null when its threshold is already reached. */
  fireAtMs: number | null;
}

export interface CyclePlan {
  cycle: AlertCycle;
  /** Without the keys of `alerts`, which are stored only for those that fit in the schedule. */
  record: CycleRecord;
  alerts: PlannedAlert[];
  /** The delivered alerts that are still true and have not been superseded. */
  retainedKeys: string[];
}

/**
 * Shows the highest reached stage, unless every newly reached one is in `suppressedKeys`. The others
 * are recorded as delivered.
 */
export function planCycle(
  cycle: AlertCycle,
  stored: CycleRecord | undefined,
  suppressedKeys: ReadonlySet<string>,
  now: Date,
): CyclePlan {
  const getKey = ({ stage }: AlertCandidate) => getAlertKey(cycle.key, stage);
  const delivered = stored ? listDeliveredCandidates(cycle, stored, now) : [];
  const pending = cycle.candidates.filter((candidate) => !delivered.includes(candidate));

  const highestReached = cycle.candidates.filter(({ isReached }) => isReached).at(-1);
  const newlyReached = pending.filter(({ isReached }) => isReached);
  const isSuppressed = newlyReached.every((candidate) => suppressedKeys.has(getKey(candidate)));
  const shown = newlyReached.find((candidate) => candidate === highestReached && !isSuppressed);
  const skipped = newlyReached.filter((candidate) => candidate !== shown);

  const alerts = pending.flatMap((candidate): PlannedAlert[] => {
    const key = getKey(candidate);
    if (candidate === shown) return [{ key, candidate, fireAtMs: null }];
    const fireAtMs = getScheduledTime(candidate, stored);
    return fireAtMs !== null && fireAtMs > now.getTime() ? [{ key, candidate, fireAtMs }] : [];
  });

  const deliveredStages = cycle.candidates
    .filter((candidate) => delivered.includes(candidate) || skipped.includes(candidate))
    .map(({ stage }) => stage);
  return {
    cycle,
    record: { key: cycle.key, usedRatio: cycle.usedRatio, deliveredStages, fireTimesMs: {} },
    alerts,
    retainedKeys: shown ? [] : delivered.map(getKey),
  };
}

/** Moves the stages whose fire time has passed to `deliveredStages`, and drops the other times. */
export function markFiredStages(record: CycleRecord, now: Date): CycleRecord {
  const firedStages = Object.entries(record.fireTimesMs)
    .filter(([, fireAtMs]) => fireAtMs <= now.getTime())
    .map(([stage]) => stage as AlertCandidate['stage']);
  return {
    ...record,
    deliveredStages: [...record.deliveredStages, ...firedStages],
    fireTimesMs: {},
  };
}

function listDeliveredCandidates(
  cycle: AlertCycle,
  stored: CycleRecord,
  now: Date,
): AlertCandidate[] {
  const { deliveredStages } = markFiredStages(stored, now);
  const hasCounterFallen = (cycle.usedRatio ?? 0) < (stored.usedRatio ?? 0);
  return cycle.candidates.filter(
    (candidate) =>
      deliveredStages.includes(candidate.stage) && !mustDropKey(candidate, hasCounterFallen),
  );
}

/** A threshold can fire again once the counter is back below it; a forecast never can. */
function mustDropKey({ stage, isReached }: AlertCandidate, hasCounterFallen: boolean): boolean {
  switch (stage) {
    case 'due':
    case 'overdue':
    case 'reminder_due':
      return !isReached;
    case 'next_ride':
      // This threshold also rises on its own, when a long ride leaves the last 10 riding days.
      return !isReached && hasCounterFallen;
    default:
      return false;
  }
}

function getScheduledTime(
  candidate: AlertCandidate,
  stored: CycleRecord | undefined,
): number | null {
  if (candidate.isReached || !candidate.scheduledAt) return null;
  const fireAtMs = candidate.scheduledAt.getTime();
  const storedFireAtMs = stored?.fireTimesMs[candidate.stage] ?? fireAtMs;
  return Math.abs(fireAtMs - storedFireAtMs) < RESCHEDULE_TOLERANCE_MS ? storedFireAtMs : fireAtMs;
}
