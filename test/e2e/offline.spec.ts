import type { Page } from '@playwright/test';

import {
  checkScreen,
  closeSheetWith,
  confirmRemoval,
  environment,
  expect,
  getBikeCard,
  getEntry,
  listDeliveredNotifications,
  openApp,
  openBike,
  openTab,
  openTimeline,
  pressButton,
  requestRemoval,
  setNotificationPermission,
  signIn,
  test,
  type Rider,
} from './support';

const API_ROUTES = `${environment.apiUrl}/**`;
const EVENTS_ROUTE = '**/v1/bikes/*/events';

async function createBike(rider: Rider, name = 'Road Bike') {
  const { id: presetId } = await rider.api.createPreset();
  return rider.api.createBike({ name, chain: { presetId, distanceSinceApplyM: 220_000 } });
}

/** The app's own files still load, as they do on a phone. */
async function blockServer(page: Page) {
  await page.routeWebSocket('**/v1/push', (socket) => socket.close());
  await page.route(API_ROUTES, (route) => route.abort());
}

/** The server commits each event, and its response is dropped. */
async function dropEventResponses(page: Page) {
  await page.route(EVENTS_ROUTE, async (route) => {
    await route.fetch();
    await route.abort();
  });
}

async function restoreConnection(page: Page) {
  await page.context().setOffline(true);
  await page.unrouteAll({ behavior: 'wait' });
  await page.context().setOffline(false);
}

async function logWax(page: Page) {
  await pressButton(page, /^Log wax/);
  await closeSheetWith(page, 'Save wax');
}

async function addDistance(page: Page, distance: string) {
  await pressButton(page, 'Add distance');
  await page.getByLabel('Distance', { exact: true }).fill(distance);
  await closeSheetWith(page, 'Save distance');
}

async function raiseFlag(page: Page, text: string) {
  await pressButton(page, 'Flag a problem');
  await page.getByLabel('What’s wrong?').fill(text);
  await closeSheetWith(page, 'Raise flag');
}

test('a cold start shows everything before any request gets a response', async ({
  page,
  rider,
}) => {
  const bike = await createBike(rider);
  await rider.api.logEvent(bike.id, { kind: 'ride', distanceM: 45_000 });
  await rider.api.saveNotes(bike.id, 'Saddle 74 cm');
  await openApp(page, rider);
  await expect(getBikeCard(page)).toBeVisible();

  await blockServer(page);
  await page.route(API_ROUTES, () => {});
  await page.reload();

  await expect(getBikeCard(page)).toContainText('265 / 300 km');
  await openTimeline(page);
  await expect(getEntry(page, 'Rode 45 km')).toBeVisible();
  await openTab(page, 'Notes');
  await expect(page.getByLabel('Bike notes')).toHaveValue('Saddle 74 cm');
  await pressButton(page, 'Back');
  await openTab(page, 'Presets');
  await expect(page.getByText('Hot wax', { exact: true })).toBeVisible();
});

test('offline writes survive a restart and arrive once, with their own times', async ({
  page,
  context,
  rider,
}) => {
  const { id: bikeId } = await createBike(rider);
  await openApp(page, rider);
  await openBike(page);
  await context.setOffline(true);
  const startMs = Date.now();
  await logWax(page);
  await raiseFlag(page, 'Rear brake rubs');
  await openTab(page, 'Notes');
  await page.getByLabel('Bike notes').fill('Saddle 74 cm');
  await pressButton(page, 'Save notes');
  await expect(page.getByText('Notes saved')).toBeVisible();
  const restartMs = Date.now();

  await blockServer(page);
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByText('Offline, showing last sync')).toBeVisible();
  await openTimeline(page);
  await expect(page.getByTestId('timeline').getByText('Pending')).toHaveCount(2);
  await checkScreen(page, 'timeline-server-unreachable');
  await restoreConnection(page);

  await expect.poll(async () => (await rider.api.getBike(bikeId)).notes).toBe('Saddle 74 cm');
  const { events } = await rider.api.getBike(bikeId);
  expect(events.map(({ kind }) => kind)).toEqual(['flag', 'wax']);
  for (const { at } of events) {
    expect(Date.parse(at)).toBeGreaterThan(startMs);
    expect(Date.parse(at)).toBeLessThan(restartMs);
  }
});

test('a distance whose response is lost is counted once', async ({ page, rider }) => {
  const { id: bikeId } = await createBike(rider);
  await setNotificationPermission(page, 'granted');
  await openApp(page, rider);
  await openBike(page);
  const shownCounters = await page.evaluateHandle(() => {
    const counters = new Set<string | undefined>();
    const recordCounter = () => counters.add(/\d+(?=\s\/\s300)/.exec(document.body.innerText)?.[0]);
    const options = { subtree: true, childList: true, characterData: true };
    new MutationObserver(recordCounter).observe(document.body, options);
    return counters;
  });
  await dropEventResponses(page);

  await addDistance(page, '45');
  await expect(page.getByText(/isn’t answering/).last()).toBeVisible();
  await restoreConnection(page);
  await expect(page.getByText('Offline, showing last sync')).toHaveCount(0);

  expect((await rider.api.getBike(bikeId)).chains[0].distanceSinceApplyM).toBe(265_000);
  expect(await shownCounters.evaluate((counters) => [...counters])).toEqual(['220', '265']);
  expect(JSON.stringify(await listDeliveredNotifications(page))).not.toMatch(/Wax overdue/);
});

for (const [outcome, disconnect, expectedEventCount] of [
  ['had not arrived', blockServer, 0],
  ['had arrived', dropEventResponses, 1],
] as const) {
  test(`a distance removed offline is not counted when it ${outcome}`, async ({ page, rider }) => {
    const { id: bikeId } = await createBike(rider);
    await openApp(page, rider);
    await openTimeline(page);
    await disconnect(page);
    await addDistance(page, '500');
    await expect(page.getByText(/isn’t answering/).last()).toBeVisible();
    expect((await rider.api.getBike(bikeId)).events).toHaveLength(expectedEventCount);

    await page.context().setOffline(true);
    await requestRemoval(getEntry(page, 'Rode 500 km'));
    await confirmRemoval(page);
    await restoreConnection(page);

    await expect(page.getByText('Offline, showing last sync')).toHaveCount(0);
    expect(await rider.api.getBike(bikeId)).toMatchObject({ odometerM: 0, events: [] });
  });
}

test('a revoked helper is told what was dropped, and their other write arrives', async ({
  page,
  context,
  rider,
  secondRider: helper,
}) => {
  const sharedBike = await createBike(rider);
  const ownBike = await createBike(helper, 'Commuter');
  await helper.api.joinBike(sharedBike);
  await openApp(page, helper);
  await openBike(page);
  await context.setOffline(true);
  await logWax(page);
  await addDistance(page, '12');
  await raiseFlag(page, 'Rear brake rubs');
  await pressButton(page, 'Back');
  await openBike(page, 'Commuter');
  await addDistance(page, '8');

  await rider.api.client.DELETE('/v1/bikes/{bikeId}/members/{userId}', {
    params: { path: { bikeId: sharedBike.id, userId: ownBike.ownerId } },
  });
  await context.setOffline(false);

  const message = page.getByRole('alertdialog', { name: 'A bike has left your garage' });
  await expect(message).toContainText('• Waxed Chain A • Rode 12 km • Rear brake rubs');
  await checkScreen(page, 'lost-bike-dialog');
  await pressButton(message, 'OK');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('bike-card')).toHaveText([/^Commuter/]);
  await expect.poll(async () => (await helper.api.getBike(ownBike.id)).odometerM).toBe(8000);
});

test('an expired session keeps the queue through a new sign-in', async ({ page, rider }) => {
  const { id: bikeId } = await createBike(rider);
  await signIn(page, rider.athlete);
  await page.route(EVENTS_ROUTE, (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
  );
  await logWax(page);
  await expect(page.getByText(/Your session has ended/)).toBeVisible();
  expect((await rider.api.getBike(bikeId)).events).toEqual([]);

  await page.unrouteAll();
  await signIn(page, rider.athlete);

  await expect
    .poll(async () => (await rider.api.getBike(bikeId)).events)
    .toMatchObject([{ kind: 'wax' }]);
});
