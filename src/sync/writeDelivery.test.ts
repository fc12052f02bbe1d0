import fc from 'fast-check';

import type { PendingWrite, Write } from '@/domain/pendingWrites/types';
import { createErrorResponse, type InMemoryServer } from '@test/InMemoryServer';
import { buildRideWrite, restartApp, startPhone, WAX_WRITE } from '@test/startPhone';

const FAULTS = [
  'none',
  'dropped_request',
  'dropped_response',
  'error_before_commit',
  'error_after_commit',
  'captive_portal',
] as const;
type Fault = (typeof FAULTS)[number];

const writeArbitrary: fc.Arbitrary<Write> = fc.oneof(
  fc.integer({ min: 1, max: 100_000 }).map((distanceM) => buildRideWrite(distanceM)),
  fc.constantFrom<Write>(
    WAX_WRITE,
    { type: 'raise_flag', bikeId: 'bike-1', text: 'Rear brake rubs' },
    { type: 'edit_notes', bikeId: 'bike-1', text: 'Saddle 74 cm' },
    { type: 'edit_notes', bikeId: 'bike-1', text: 'Saddle 75 cm' },
  ),
);
const stepArbitrary = fc.oneof(
  writeArbitrary,
  fc.constantFrom('remove_latest_event', 'sync', 'restart', 'toggle_network'),
);

/** Each request consumes one fault; once `faults` is empty, requests succeed. */
function createFaultyFetch(server: InMemoryServer, faults: Fault[]) {
  return async function sendRequest(request: Request): Promise<Response> {
    const fault = faults.shift();
    if (fault === 'dropped_request') throw new TypeError('Network request failed');
    if (fault === 'error_before_commit') return createErrorResponse(503, 'unavailable');
    if (fault === 'captive_portal') return new Response('{}');
    const response = await server.fetch(request);
    if (fault === 'dropped_response') throw new TypeError('Network request failed');
    return fault === 'error_after_commit' ? createErrorResponse(500, 'internal') : response;
  };
}

function sumDistances(writes: PendingWrite[]): number {
  const events = writes.flatMap((write) => (write.type === 'create_event' ? write.event : []));
  return events.reduce((sumM, event) => sumM + (event.distanceM ?? 0), 0);
}

async function checkDelivery(steps: (Write | string)[], generatedFaults: Fault[]) {
  const { server, services, ...phone } = await startPhone();
  let { engine } = phone;
  const faults = [...generatedFaults];
  services.fetch = createFaultyFetch(server, faults);
  let expectedWrites: PendingWrite[] = [];
  const removedIds: string[] = [];

  // A write's sync is not awaited, so the next step runs while its request is in progress.
  for (const step of steps) {
    if (typeof step !== 'string') {
      expectedWrites.push(...(await engine.enqueueWrites([step])));
    } else if (step === 'remove_latest_event') {
      const eventId = expectedWrites.findLast(({ type }) => type !== 'edit_notes')?.id;
      if (!eventId) continue;
      await engine.enqueueWrites([{ type: 'remove_event', bikeId: 'bike-1', eventId }]);
      expectedWrites = expectedWrites.filter(({ id }) => id !== eventId);
      removedIds.push(eventId);
    } else if (step === 'sync') {
      await engine.requestSync();
    } else if (step === 'restart') {
      engine = await restartApp(services, engine);
    } else {
      services.network.setConnected(!(await services.network.isConnected()));
    }
    expect(engine.snapshot?.bikesById['bike-1'].odometerM).toBe(sumDistances(expectedWrites));
  }
  faults.length = 0;
  services.network.setConnected(true);
  await engine.requestSync();

  // A removed event may or may not have been sent first.
  const receivedIds = new Set(server.requests.flatMap(({ body }) => body.id ?? []));
  expect([...receivedIds].filter((id) => !removedIds.includes(id))).toEqual(
    expectedWrites.map(({ id }) => id),
  );
  expect(server.bikes[0].odometerM).toBe(sumDistances(expectedWrites));
  expect((await restartApp(services, engine)).snapshot?.pendingWrites).toEqual([]);
}

test('every accepted write is delivered in order and counted once, under any faults', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 3, maxLength: 12 }),
      fc.array(fc.constantFrom(...FAULTS), { minLength: 3, maxLength: 12 }),
      checkDelivery,
    ),
    { seed: 20270108, numRuns: 500 },
  ));
