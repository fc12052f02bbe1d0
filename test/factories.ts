import type {
  Account,
  Bike,
  Chain,
  Flag,
  Member,
  Preset,
  Reminder,
  ServiceEvent,
} from '@/api/types';
import type { PendingWrite, Write } from '@/domain/pendingWrites/types';

/** The clock at the start of every test: a Friday, 12:00 in Berlin. */
export const NOW = new Date('2027-01-08T11:00:00Z');
export const ALEX = { id: 'user-alex', displayName: 'Alex Rivera' };
export const SAM = { id: 'user-sam', displayName: 'Sam Okafor' };

export function getDaysAgo(dayCount: number): string {
  return new Date(NOW.getTime() - dayCount * 86_400_000).toISOString();
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    user: { ...ALEX, stravaAthleteId: '1', unit: 'km', createdAt: getDaysAgo(100) },
    presets: [buildPreset()],
    mutes: [],
    nicknames: [],
    strava: { status: 'ok', lastSyncedAt: getDaysAgo(0), retryAt: null, missingPermissions: [] },
    ...overrides,
  };
}

export function buildPreset(overrides: Partial<Preset> = {}): Preset {
  return {
    id: 'preset-wax',
    userId: ALEX.id,
    name: 'Hot wax',
    kind: 'wax',
    intervalM: 300_000,
    catalogId: null,
    ...overrides,
  };
}

/** A fitted waxed chain with the 300 km preset. */
export function buildChain(overrides: Partial<Chain> = {}): Chain {
  return {
    id: 'chain-a',
    bikeId: 'bike-1',
    label: 'Chain A',
    kind: 'wax',
    state: 'fitted',
    presetId: 'preset-wax',
    createdAt: getDaysAgo(100),
    distanceSinceApplyM: 0,
    distanceSinceDegreaseM: 0,
    totalDistanceM: 0,
    quickLinkSplits: 0,
    rateMPerDay: 0,
    lastAppliedAt: null,
    lastDegreasedAt: null,
    applicationCount: 0,
    averageApplicationGapM: null,
    latestWear: null,
    wearLimitPercent: 0.5,
    hasHistory: true,
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: 'reminder-1',
    bikeId: 'bike-1',
    type: 'brake_pads',
    label: null,
    useDistance: true,
    distanceM: 500_000,
    useTime: true,
    days: 90,
    lastDoneAt: getDaysAgo(10),
    lastDoneOdometerM: 0,
    distanceSinceDoneM: 0,
    isPaused: false,
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<ServiceEvent> = {}): ServiceEvent {
  const at = overrides.at ?? getDaysAgo(1);
  return {
    id: 'event-1',
    bikeId: 'bike-1',
    kind: 'wax',
    at,
    createdAt: at,
    actorId: ALEX.id,
    actorName: ALEX.displayName,
    chainId: 'chain-a',
    reminderId: null,
    reminderType: null,
    reminderLabel: null,
    flagId: null,
    presetId: null,
    presetName: null,
    chainKind: null,
    quickLinkSplit: false,
    distanceM: null,
    wearPercent: null,
    note: null,
    odometerM: 0,
    prevCounters: {},
    ...overrides,
  };
}

export function buildFlag(overrides: Partial<Flag> = {}): Flag {
  return {
    id: 'flag-1',
    bikeId: 'bike-1',
    state: 'open',
    raisedBy: SAM.id,
    raisedByName: SAM.displayName,
    text: 'Rear brake rubs',
    at: getDaysAgo(0),
    receivedAt: getDaysAgo(0),
    ...overrides,
  };
}

export function buildMember(person: typeof ALEX, role: Member['role']): Member {
  return {
    bikeId: 'bike-1',
    userId: person.id,
    displayName: person.displayName,
    role,
    joinedAt: getDaysAgo(50),
  };
}

/** Alex's unlinked bike, as Alex sees it. */
export function buildBike(overrides: Partial<Bike> = {}): Bike {
  return {
    id: 'bike-1',
    name: 'Road Bike',
    ownerId: ALEX.id,
    ownerName: ALEX.displayName,
    role: 'owner',
    revision: 1,
    createdAt: getDaysAgo(100),
    shareCode: 'K7M4QX',
    stravaGearId: null,
    stravaLinkStatus: 'none',
    odometerM: 0,
    rateMPerDay: 0,
    maxRecentDailyDistanceM: 0,
    lastDistanceEntryAt: null,
    rideHistoryStartAt: getDaysAgo(100),
    notes: '',
    previousNotes: null,
    notesEditId: null,
    notesEditedAt: null,
    notesEditedBy: null,
    notesEditedByName: null,
    chains: [buildChain()],
    presets: [buildPreset()],
    reminders: [],
    flags: [],
    members: [buildMember(ALEX, 'owner')],
    events: [],
    hasOlderEvents: false,
    ...overrides,
  };
}

/** Sam's bike, as its helper Alex sees it. */
export function buildSharedBike(overrides: Partial<Bike> = {}): Bike {
  return buildBike({
    ownerId: SAM.id,
    ownerName: SAM.displayName,
    role: 'helper',
    shareCode: null,
    members: [buildMember(SAM, 'owner'), buildMember(ALEX, 'helper')],
    ...overrides,
  });
}

export function buildPendingWrite(write: Write, id = 'write-1'): PendingWrite {
  return { ...write, id, createdAt: NOW.toISOString(), errorCode: null };
}
