import type { Account, Bike, ServiceEvent } from '@/api/types';
import type { NotificationChannel } from '@/services/notifications';

import type { PendingWrite } from '../pendingWrites/types';

export type ChainAlertStage = 'next_ride_forecast' | 'forecast' | 'next_ride' | 'due' | 'overdue';
export type AlertStage =
  ChainAlertStage | 'reminder_forecast' | 'reminder_due' | 'missing_distance' | 'flag';

export interface AlertText {
  title: string;
  body: string;
}

/** What the alerts of a bike depend on, besides the bike. */
export interface AlertContext {
  account: Pick<Account, 'user' | 'mutes' | 'nicknames'>;
  /** The viewer's unsent writes, which the bike already includes. */
  pendingWrites?: PendingWrite[];
  now: Date;
  /** The counters hold no ride that reached the server after this instant. */
  syncedAt: Date;
  /** False only where the local time is unknown, as in a replay of recorded rides. */
  useQuietHours: boolean;
}

/** One stage of a cycle, before the stored keys decide whether it fires. */
export interface AlertCandidate {
  stage: AlertStage;
  /** Its threshold is reached now. A forecast has no threshold. */
  isReached: boolean;
  /** When it fires with the app closed; null when that cannot be predicted. */
  scheduledAt: Date | null;
  /** Translating is most of a plan's cost, so only the alerts in the schedule get a text. */
  getText: () => AlertText;
}

/** A chain, reminder, flag or distance entry, from its latest reset until the next. */
export interface AlertCycle {
  key: string;
  channel: NotificationChannel;
  /** The used fraction of a chain's interval. */
  usedRatio?: number;
  /** Lowest stage first. */
  candidates: AlertCandidate[];
}

/** The stored keys of one cycle. */
export interface CycleRecord {
  key: string;
  usedRatio?: number;
  deliveredStages: AlertStage[];
  /** The stages in the system's schedule. Each counts as delivered once its time has passed. */
  fireTimesMs: Partial<Record<AlertStage, number>>;
}

/** A bike's timeline and distances as a plan found them. */
export interface TimelineRecord extends Pick<
  Bike,
  'odometerM' | 'maxRecentDailyDistanceM' | 'hasOlderEvents'
> {
  events: (Pick<ServiceEvent, 'id' | 'at' | 'flagId'> & { isActorMuted: boolean })[];
}

export interface BikeRecord {
  /** The end of the latest mute of the bike's owner that has been accounted for. */
  muteEndedAt: string | null;
  /** Current cycles, then inactive ones from the most recently current. */
  cycles: CycleRecord[];
  /** Stored only while someone on the bike is muted. */
  timeline?: TimelineRecord;
}

/** By bike id. A bike without an entry is appearing on this phone for the first time. */
export type AlertRecords = Record<string, BikeRecord>;
