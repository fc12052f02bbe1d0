// Asserts that the offline estimates and the app's copy of the removal rule match the server.

import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import type { Bike } from '@/api/types';
import { findBlockingEvent } from '@/domain/eventRemoval';
import { applyPendingWrites } from '@/domain/pendingWrites/applyPendingWrites';
import type { EventInput, PendingWrite, Write } from '@/domain/pendingWrites/types';
import { sendWrite } from '@/sync/sendWrite';

import { expect, getPastTimestamp, test, type Rider } from './support';

const EVENT_PAGE_SIZE = 50;
const ACTIONS = [
  ...['apply', 'apply', 'ride', 'ride', 'ride', 'fit', 'fit', 'remove', 'remove', 'remove'],
  ...['degrease', 'check', 'shelve', 'retire', 'replace_quick_link', 'measure_wear'],
  ...['flag', 'resolve'],
];
const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  index: fc.nat(59),
  ageDays: fc.nat(5),
  hasOption: fc.boolean(),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Two waxed chains and an oiled one, each with a first application that names a preset. */
async function createHistory({ api }: Rider) {
  const createPresets = (kind: 'wax' | 'oil') =>
    Promise.all(['First', 'Second'].map((name) => api.createPreset({ kind, name })));
  const presets = { wax: await createPresets('wax'), oil: await createPresets('oil') };
  const { id } = await api.createBike({ odometerM: 4_000_000, chain: { quickLinkSplits: 2 } });
  await api.addChain(id);
  await api.addChain(id, { label: 'Chain C', kind: 'oil', distanceSinceDegreaseM: 90_000 });
  await api.addReminder(id, {
    type: 'tires',
    days: 30,
    lastDoneAt: getPastTimestamp(4, 9),
    distanceSinceDoneM: 70_000,
  });
  for (const { id: chainId, kind } of (await api.getBike(id)).chains) {
    const at = getPastTimestamp(30);
    await api.logEvent(id, { kind, chainId, at, presetId: presets[kind][0].id });
  }

  function createWrite(bike: Bike, { action, index, ageDays, hasOption }: Step): Write | null {
    const selectItem = <Item>(items: Item[]) => items[index % items.length];
    if (action === 'flag') return { type: 'raise_flag', bikeId: id, text: `Problem ${index}` };
    if (action === 'resolve') {
      const flag = selectItem(bike.flags);
      return flag ? { type: 'resolve_flag', bikeId: id, flagId: flag.id } : null;
    }
    if (action === 'remove') {
      const event = selectItem(bike.events.slice(0, -bike.chains.length));
      return event ? { type: 'remove_event', bikeId: id, eventId: event.id } : null;
    }

    const chain = selectItem(bike.chains);
    const reminder = selectItem(bike.reminders.filter(({ isPaused }) => !isPaused));
    const fieldsByAction = {
      ride: { chainId: null, distanceM: (index + 1) * 1000 },
      check: { chainId: null, reminderId: reminder.id },
      measure_wear: { wearPercent: index / 100 },
      apply: {
        kind: chain.kind,
        quickLinkSplit: hasOption,
        presetId: hasOption ? selectItem(presets[chain.kind]).id : null,
      },
    };
    const at = ageDays > 0 ? getPastTimestamp(ageDays) : undefined;
    const event: EventInput = { kind: action, chainId: chain.id, at, ...fieldsByAction[action] };
    return { type: 'create_event', bikeId: id, event };
  }
  return { bikeId: id, createWrite };
}

/** Rates and average gaps are left to the server. */
function selectEstimatedValues(bike: Bike) {
  const parseTime = (instant?: string | null) => instant && Date.parse(instant);
  return {
    odometerM: bike.odometerM,
    lastDistanceEntryAt: parseTime(bike.lastDistanceEntryAt),
    flags: bike.flags.map(({ id, text }) => ({ id, text })),
    events: bike.events
      .slice(0, EVENT_PAGE_SIZE)
      .map(({ id, kind, odometerM }) => `${kind} at ${odometerM} m, ${id}`),
    chains: bike.chains.map((chain) => ({
      ...chain,
      lastAppliedAt: parseTime(chain.lastAppliedAt),
      lastDegreasedAt: parseTime(chain.lastDegreasedAt),
      latestWear: { ...chain.latestWear, at: parseTime(chain.latestWear?.at) },
      rateMPerDay: undefined,
      applicationCount: undefined,
      averageApplicationGapM: undefined,
      hasHistory: undefined,
    })),
    reminders: bike.reminders.map((reminder) => ({
      ...reminder,
      lastDoneAt: reminder.isPaused ? null : parseTime(reminder.lastDoneAt),
    })),
  };
}

/** Sends each write, and compares the result with the estimate of a phone that has sent none. */
async function compareEstimates(
  { api }: Rider,
  bikeId: string,
  writeFactories: ((bike: Bike) => Write | null)[],
) {
  const account = await api.getAccount();
  const syncedBike = await api.getBike(bikeId);
  const queue: PendingWrite[] = [];
  let estimate = syncedBike;
  for (const createWrite of writeFactories) {
    const fields = createWrite(estimate);
    if (!fields) continue;
    const createdAt = new Date().toISOString();
    const write = { ...fields, id: randomUUID(), createdAt, errorCode: null };
    const storeResult = await sendWrite(api.client, write).catch(() => null);
    if (write.type === 'remove_event') {
      const event = estimate.events.find(({ id }) => id === write.eventId)!;
      expect(findBlockingEvent(estimate.events, event) !== undefined).toBe(storeResult === null);
    }
    if (!storeResult) continue;

    queue.push(write);
    estimate = applyPendingWrites(syncedBike, queue, account);
    const emptyState = { lastSync: null, bikes: new Map(), pendingWrites: [], lostBikes: [] };
    expect(selectEstimatedValues(estimate), `after ${JSON.stringify(write)}`).toEqual(
      selectEstimatedValues(storeResult(emptyState).bikes.get(bikeId)!),
    );
  }
  return queue.length;
}

for (const seed of [1, 2, 3, 4, 5, 6]) {
  test(`estimates equal the server’s results, random history ${seed}`, async ({ rider }) => {
    const { bikeId, createWrite } = await createHistory(rider);
    const queueArbitrary = fc.array(stepArbitrary, { minLength: 9, maxLength: 9 });
    let comparisonCount = 0;

    for (const steps of fc.sample(fc.noBias(queueArbitrary), { seed, numRuns: 6 })) {
      const writeFactories = steps.map((step) => (bike: Bike) => createWrite(bike, step));
      comparisonCount += await compareEstimates(rider, bikeId, writeFactories);
      const chain = (await rider.api.getBike(bikeId)).chains[steps[0].index % 3];
      await rider.api.client.PATCH('/v1/bikes/{bikeId}/chains/{chainId}', {
        params: { path: { bikeId, chainId: chain.id } },
        body: { kind: chain.kind === 'wax' ? 'oil' : 'wax' },
      });
    }

    expect(comparisonCount).toBeGreaterThan(30);
  });
}

test('estimates of removals equal the server’s results between Strava rides', async ({ rider }) => {
  const bike = await rider.importBike({ chain: { distanceSinceApplyM: 120_000 } });
  const chainB = await rider.api.addChain(bike.id);
  await rider.addRide(bike, { distanceM: 50_000, startAt: getPastTimestamp(5) });
  await rider.api.logEvent(bike.id, { kind: 'fit', chainId: chainB.id, at: getPastTimestamp(4) });
  await rider.addRide(bike, { distanceM: 60_000, startAt: getPastTimestamp(3) });
  await rider.api.logEvent(bike.id, { kind: 'wax', chainId: chainB.id, at: getPastTimestamp(2) });
  await rider.addRide(bike, { distanceM: 70_000, startAt: getPastTimestamp(1) });
  const removeOldestEvent = ({ id, events }: Bike): Write => ({
    type: 'remove_event',
    bikeId: id,
    eventId: events.at(-1)!.id,
  });

  expect(await compareEstimates(rider, bike.id, [removeOldestEvent, removeOldestEvent])).toBe(2);
});
