// A change to the past is estimated as the server computes it: the events after it are reverted,
// newest first, and applied again on top of it.

import type { Bike, ServiceEvent } from '@/api/types';

import { findFittedChain } from '../chainStatus';
import { compareNewestFirst } from '../eventOrder';

import { addStravaDistance, isAtOrAfter } from './bikeUpdates';
import { estimateEvent } from './estimateEvent';
import { estimateRemoval } from './estimateRemoval';

interface RevertedEvent {
  event: ServiceEvent;
  /** Strava rides are not events; they show as the odometer's growth up to the next event. */
  stravaDistanceAfterM: number;
}

/** Strava rides between the events on either side of a new event are taken to precede it. */
export function insertEvents(bike: Bike, newEvents: ServiceEvent[]): Bike {
  const oldestEvent = [...newEvents].sort(compareNewestFirst).at(-1);
  if (!oldestEvent) return bike;
  const laterEvents = bike.events.filter((event) => compareNewestFirst(event, oldestEvent) < 0);
  const { pastBike, revertedEvents } = revertEvents(bike, laterEvents.length);
  const mergedEvents = revertedEvents
    .concat(newEvents.map((event) => ({ event, stravaDistanceAfterM: 0 })))
    .sort((a, b) => compareNewestFirst(b.event, a.event));
  const { flags } = newEvents.reduce(estimateEvent, bike);
  return { ...replayEvents(pastBike, mergedEvents), flags };
}

/** Returns the same object when `bike.events` has no such event. */
export function removeEvent(bike: Bike, eventId: string): Bike {
  const event = bike.events.find(({ id }) => id === eventId);
  if (!event) return bike;
  const oldestIndex = bike.events.indexOf(findPreviousMeasurement(bike, event) ?? event);
  const { pastBike, revertedEvents } = revertEvents(bike, oldestIndex + 1);
  const replayedBike = replayEvents(pastBike, revertedEvents, eventId);
  return { ...replayedBike, flags: estimateRemoval(bike, event).flags };
}

/** A measurement does not record the one before it, which therefore has to be replayed. */
function findPreviousMeasurement(bike: Bike, event: ServiceEvent): ServiceEvent | undefined {
  if (event.kind !== 'measure_wear') return undefined;
  return bike.events
    .slice(bike.events.indexOf(event) + 1)
    .find(({ kind, chainId }) => kind === event.kind && chainId === event.chainId);
}

/** Reverts the newest `eventCount` events, and returns them oldest first. */
function revertEvents(bike: Bike, eventCount: number) {
  const revertedEvents: RevertedEvent[] = [];
  let pastBike = bike;
  for (const event of bike.events.slice(0, eventCount)) {
    const stravaDistanceAfterM = pastBike.odometerM - event.odometerM;
    pastBike = addStravaDistance(pastBike, -stravaDistanceAfterM);
    pastBike = estimateRemoval({ ...pastBike, events: pastBike.events.slice(1) }, event);
    revertedEvents.unshift({ event, stravaDistanceAfterM });
  }
  return { pastBike, revertedEvents };
}

function replayEvents(pastBike: Bike, revertedEvents: RevertedEvent[], removedId?: string): Bike {
  return revertedEvents.reduce((bike, { event, stravaDistanceAfterM }) => {
    const isRemoved = event.id === removedId || event.flagId === removedId;
    return addStravaDistance(isRemoved ? bike : appendEvent(bike, event), stravaDistanceAfterM);
  }, pastBike);
}

/** Applies `event` as the bike's newest, and gives it its odometer and previous counters. */
function appendEvent(bike: Bike, event: ServiceEvent): Bike {
  const countedEvent = {
    ...event,
    odometerM: bike.odometerM + (event.distanceM ?? 0),
    prevCounters: { fittedChainId: findFittedChain(bike)?.id, ...getSubjectCounters(bike, event) },
  };
  return estimateEvent({ ...bike, events: [countedEvent, ...bike.events] }, countedEvent);
}

function getSubjectCounters(bike: Bike, event: ServiceEvent): ServiceEvent['prevCounters'] {
  const chain = bike.chains.find(({ id }) => id === event.chainId);
  if (chain) {
    const lastResetAt = event.kind === 'degrease' ? chain.lastDegreasedAt : chain.lastAppliedAt;
    return {
      distanceSinceApplyM: chain.distanceSinceApplyM,
      distanceSinceDegreaseM: chain.distanceSinceDegreaseM,
      quickLinkSplits: chain.quickLinkSplits,
      lastResetAt: lastResetAt ?? undefined,
    };
  }
  const reminder = bike.reminders.find(({ id }) => id === event.reminderId);
  return reminder && isAtOrAfter(event.at, reminder.lastDoneAt)
    ? { distanceSinceDoneM: reminder.distanceSinceDoneM, lastResetAt: reminder.lastDoneAt }
    : {};
}
