// test/e2e/estimates.spec.ts compares random histories of every kind with the real server.

import {
  buildAccount,
  buildBike,
  buildChain,
  buildEvent,
  buildFlag,
  buildPendingWrite,
  buildPreset,
  buildReminder,
  getDaysAgo,
} from '@test/factories';

import { applyPendingWrites } from './applyPendingWrites';

const RACE_WAX = buildPreset({ id: 'preset-race', name: 'Race wax' });
const ACCOUNT = buildAccount({ presets: [buildPreset(), RACE_WAX] });
const TWO_CHAINS = [buildChain(), buildChain({ id: 'chain-b', state: 'shelf' })];
const OILED_CHAIN = buildChain({ kind: 'oil', presetId: null, distanceSinceDegreaseM: 400_000 });

/** The write at `index` gets the id `write-${index}`. */
function applyWrites(bike, ...writes) {
  const pendingWrites = writes.map((write, index) =>
    buildPendingWrite({ bikeId: 'bike-1', ...write }, `write-${index}`),
  );
  return applyPendingWrites(bike, pendingWrites, ACCOUNT);
}

function buildLog(kind, ageDays, fields = { chainId: 'chain-a' }) {
  return { type: 'create_event', event: { kind, at: getDaysAgo(ageDays), ...fields } };
}

const buildRide = (distanceM, ageDays) => buildLog('ride', ageDays, { distanceM });
const buildRemoval = (eventId) => ({ type: 'remove_event', eventId });
const listCounters = (bike) => bike.chains.map((chain) => chain.distanceSinceApplyM);

test('a write to another bike returns the same object', () => {
  const bike = buildBike();

  expect(applyWrites(bike, { ...buildRide(1000, 0), bikeId: 'bike-2' })).toBe(bike);
});

test('a wax resets the counter and adds its split', () => {
  const bike = buildBike({ chains: [buildChain({ distanceSinceApplyM: 275_000 })] });

  const { chains } = applyWrites(
    bike,
    buildLog('wax', 0, { chainId: 'chain-a', quickLinkSplit: true }),
  );

  expect(chains).toMatchObject([{ distanceSinceApplyM: 0, quickLinkSplits: 1 }]);
});

test('a backdated wax keeps the later rides and gets the odometer of its date', () => {
  const rides = [buildRide(100_000, 4), buildRide(60_000, 2), buildRide(40_000, 1)];

  const bike = applyWrites(buildBike(), ...rides, buildLog('wax', 3));

  expect(listCounters(bike)).toEqual([100_000]);
  expect(bike.events.map((event) => event.odometerM)).toEqual([200_000, 160_000, 100_000, 100_000]);
});

test('a ride dated before a swap counts for the chain fitted then', () => {
  const bike = applyWrites(
    buildBike({ chains: TWO_CHAINS }),
    buildLog('fit', 2, { chainId: 'chain-b' }),
    buildRide(60_000, 3),
  );

  expect(listCounters(bike)).toEqual([60_000, 0]);
});

test('a fit dated before a later one leaves the later chain fitted', () => {
  const { chains } = applyWrites(
    buildBike({ chains: TWO_CHAINS }),
    buildLog('fit', 1),
    buildLog('fit', 2, { chainId: 'chain-b' }),
  );

  expect(chains.map((chain) => chain.state)).toEqual(['fitted', 'shelf']);
});

test('removing a fit returns the Strava rides since to the previous chain', () => {
  const bike = buildBike({
    odometerM: 40_000,
    chains: [
      buildChain({ state: 'shelf', distanceSinceApplyM: 200_000 }),
      buildChain({ id: 'chain-b', distanceSinceApplyM: 40_000 }),
    ],
    events: [
      buildEvent({ kind: 'fit', chainId: 'chain-b', prevCounters: { fittedChainId: 'chain-a' } }),
    ],
  });

  expect(listCounters(applyWrites(bike, buildRemoval('event-1')))).toEqual([240_000, 0]);
});

test('removing a wax restores its counter plus the distance since', () => {
  const bike = buildBike({
    odometerM: 315_000,
    chains: [buildChain({ distanceSinceApplyM: 40_000, lastAppliedAt: getDaysAgo(1) })],
    events: [buildEvent({ odometerM: 275_000, prevCounters: { distanceSinceApplyM: 275_000 } })],
  });

  expect(listCounters(applyWrites(bike, buildRemoval('event-1')))).toEqual([315_000]);
});

test('a wax with another preset adds that preset to the bike', () => {
  const wax = buildLog('wax', 0, { chainId: 'chain-a', presetId: RACE_WAX.id });

  expect(applyWrites(buildBike(), wax).presets).toContain(RACE_WAX);
});

test('a removal keeps the synced preset when the phone lacks the previous one', () => {
  const earlierWax = buildEvent({ id: 'event-0', at: getDaysAgo(9), presetId: 'preset-unknown' });
  const bike = buildBike({ events: [buildEvent({ presetId: 'preset-wax' }), earlierWax] });

  expect(applyWrites(bike, buildRemoval('event-1')).chains[0].presetId).toBe('preset-wax');
});

test('a check of the degrease reminder degreases the fitted chain', () => {
  const reminders = [buildReminder({ type: 'degrease' })];
  const bike = buildBike({ chains: [OILED_CHAIN], reminders });

  const { chains } = applyWrites(bike, buildLog('check', 0, { reminderId: 'reminder-1' }));

  expect(chains[0].distanceSinceDegreaseM).toBe(0);
});

test('a check of the degrease reminder after an unsent swap degreases the new chain', () => {
  const chains = [OILED_CHAIN, { ...OILED_CHAIN, id: 'chain-b', state: 'shelf' }];

  const bike = applyWrites(
    buildBike({ chains, reminders: [buildReminder({ type: 'degrease' })] }),
    buildLog('fit', 1, { chainId: 'chain-b' }),
    buildLog('check', 0, { reminderId: 'reminder-1' }),
  );

  expect(bike.chains.map((chain) => chain.distanceSinceDegreaseM)).toEqual([400_000, 0]);
});

test('a ride keeps the degrease date that the owner entered', () => {
  const reminders = [buildReminder({ type: 'degrease', lastDoneAt: getDaysAgo(10) })];

  const bike = applyWrites(buildBike({ chains: [OILED_CHAIN], reminders }), buildRide(1000, 0));

  expect(bike.reminders[0].lastDoneAt).toBe(getDaysAgo(10));
});

test('a ride dated before an open flag leaves that flag as it was received', () => {
  const flags = [buildFlag({ id: 'event-1' })];
  const bike = buildBike({ flags, events: [buildEvent({ kind: 'flag', chainId: null })] });

  expect(applyWrites(bike, buildRide(1000, 5)).flags).toEqual(flags);
});

test('rides older than the cached events are listed but not counted', () => {
  const bike = buildBike({ events: [buildEvent()], hasOlderEvents: true });

  const { odometerM, events } = applyWrites(bike, buildRide(1000, 9), buildRide(2000, 8));

  expect(odometerM).toBe(0);
  expect(events.map(({ id }) => id)).toEqual(['event-1', 'write-1', 'write-0']);
});
