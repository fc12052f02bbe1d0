/** @jest-environment node */

import { once } from 'node:events';

import { serve } from '@hono/node-server';
import { Hono } from 'hono';

import { StravaControlClient } from './control-client';
import { startFakeStrava } from './server';
import { createEmptyState, STRAVA_CLIENT } from './state';

const CREDENTIALS = { client_id: STRAVA_CLIENT.id, client_secret: STRAVA_CLIENT.secret };
const ALL_SCOPES = ['profile:read_all', 'activity:read_all'];

let fakeStrava;
let control;
let athlete;

beforeEach(async () => {
  fakeStrava = await startFakeStrava({ host: '127.0.0.1', port: 0, state: createEmptyState() });
  control = new StravaControlClient(fakeStrava.url);
  athlete = await control.createAthlete({ firstName: '<b>Mira', bikes: [{ name: 'Road Bike' }] });
});

afterEach(() => fakeStrava.close());

function postForm(path, fields, headers = {}) {
  const body = new URLSearchParams(fields);
  return fetch(fakeStrava.url + path, { method: 'POST', body, headers, redirect: 'manual' });
}

function getAuthorizePath(redirectUri = 'http://127.0.0.1/callback') {
  return `/oauth/authorize?${new URLSearchParams({
    client_id: STRAVA_CLIENT.id,
    response_type: 'code',
    redirect_uri: redirectUri,
    scope: ALL_SCOPES.join(','),
    state: 's1',
  })}`;
}

async function submitConsent(fields) {
  const response = await postForm(getAuthorizePath(), fields);
  return Object.fromEntries(new URL(response.headers.get('Location')).searchParams);
}

function exchangeCode(code) {
  return postForm('/oauth/token', { ...CREDENTIALS, grant_type: 'authorization_code', code });
}

function refreshTokens({ refresh_token }) {
  return postForm('/oauth/token', { ...CREDENTIALS, grant_type: 'refresh_token', refresh_token });
}

async function connectAthlete(scopes = ALL_SCOPES) {
  const scopeFields = scopes.map((scope) => ['scope', scope]);
  const { code } = await submitConsent([['athlete_id', athlete.id], ...scopeFields]);
  return (await exchangeCode(code)).json();
}

function fetchApi(path, tokens) {
  const headers = { Authorization: `Bearer ${tokens.access_token}` };
  return fetch(`${fakeStrava.url}/api/v3${path}`, { headers });
}

function addRide(fields = {}) {
  return control.addRide(athlete.id, {
    gearId: null,
    distanceM: 1000,
    startAt: '2024-05-01T08:00:00Z',
    ...fields,
  });
}

describe('OAuth', () => {
  test('the consent page escapes athlete names', async () => {
    const response = await fetch(fakeStrava.url + getAuthorizePath());

    expect(await response.text()).toContain('&lt;b&gt;Mira');
  });

  test('a denial redirects with access_denied and the state', async () => {
    expect(await submitConsent({})).toEqual({ state: 's1', error: 'access_denied' });
  });

  test('a redirect outside the callback domain gives the error envelope', async () => {
    const response = await fetch(fakeStrava.url + getAuthorizePath('https://other.example/'));

    expect(await response.json()).toEqual({
      message: 'Bad Request',
      errors: [{ resource: 'Application', field: 'redirect_uri', code: 'invalid' }],
    });
  });

  test('a code works once', async () => {
    const { code } = await submitConsent({ athlete_id: athlete.id });

    expect((await exchangeCode(code)).status).toBe(200);
    expect((await exchangeCode(code)).status).toBe(400);
  });

  test('a refresh keeps an access token that has over an hour left', async () => {
    const tokens = await connectAthlete();

    const refreshed = await (await refreshTokens(tokens)).json();

    expect(refreshed.access_token).toBe(tokens.access_token);
  });

  test('a refresh near expiry invalidates the previous refresh token', async () => {
    await control.setFaults({ accessTokenLifetimeSeconds: 60 });
    const tokens = await connectAthlete();

    const refreshed = await (await refreshTokens(tokens)).json();

    expect((await refreshTokens(tokens)).status).toBe(400);
    expect((await refreshTokens(refreshed)).status).toBe(200);
  });

  test('revoking the refresh token invalidates the access token', async () => {
    const tokens = await connectAthlete();
    const headers = {
      Authorization: `Basic ${btoa(`${STRAVA_CLIENT.id}:${STRAVA_CLIENT.secret}`)}`,
    };

    await postForm('/oauth/revoke', { token: tokens.refresh_token }, headers);

    expect((await fetchApi('/athlete', tokens)).status).toBe(401);
  });
});

describe('API', () => {
  test('the athlete has no bikes key without profile:read_all', async () => {
    const response = await fetchApi('/athlete', await connectAthlete(['activity:read_all']));

    expect(response.status).toBe(200);
    expect(await response.json()).not.toHaveProperty('bikes');
  });

  test.each([
    ['', [3, 2, 1]],
    ['after=0', [1, 2, 3]],
    ['after=0&before=2000000000', [3, 2, 1]],
    ['after=0&per_page=2&page=2', [3]],
    ['after=0&per_page=2&page=3', []],
  ])('the listing for "%s" is in the order %j', async (query, expectedIds) => {
    for (const id of ['2', '1', '3']) await addRide({ id, startAt: `2024-05-0${id}T08:00:00Z` });

    const response = await fetchApi(`/athlete/activities?${query}`, await connectAthlete());

    expect((await response.json()).map((activity) => activity.id)).toEqual(expectedIds);
  });

  test('an id above 2^53 is an exact JSON number', async () => {
    await addRide({ id: '9007199254740993' });

    const response = await fetchApi('/activities/9007199254740993', await connectAthlete());

    expect(await response.text()).toContain('"id":9007199254740993,');
  });

  test('a visible start at one second past midnight is not reported as hidden', async () => {
    await addRide({ id: '1', startAt: '2024-05-01T00:00:01Z' });

    const response = await fetchApi('/activities/1', await connectAthlete());

    expect(await response.json()).toMatchObject({
      start_date: '2024-05-01T00:00:01Z',
      start_date_local: '2024-05-01T00:00:00Z',
    });
  });

  test('a rate-limited read gives 429 with usage headers', async () => {
    await control.setFaults({ isRateLimited: true, readLimit: 100 });

    const response = await fetchApi('/athlete', await connectAthlete());

    expect(response.status).toBe(429);
    expect(response.headers.get('X-ReadRateLimit-Limit')).toBe('100,1000');
    expect(response.headers.get('X-ReadRateLimit-Usage')).toBe('1,1');
  });
});

describe('webhooks', () => {
  let subscriber;
  let events;

  beforeEach(async () => {
    events = [];
    const app = new Hono()
      .get('/webhook', (context) => context.json(context.req.query()))
      .post('/webhook', async (context) => {
        events.push(await context.req.json());
        return context.body(null);
      });
    subscriber = serve({
      fetch: app.fetch,
      hostname: '127.0.0.1',
      port: 0,
      overrideGlobalObjects: false,
    });
    await once(subscriber, 'listening');
  });

  afterEach(() => subscriber.close().closeAllConnections());

  function subscribeCallback(path) {
    return postForm('/api/v3/push_subscriptions', {
      ...CREDENTIALS,
      callback_url: `http://127.0.0.1:${subscriber.address().port}${path}`,
      verify_token: 'secret',
    });
  }

  test('a callback that fails the handshake is refused', async () => {
    expect((await subscribeCallback('/missing')).status).toBe(400);
  });

  test('a new ride sends a create event', async () => {
    await subscribeCallback('/webhook');

    await addRide({ id: '7' });

    expect(events).toMatchObject([
      { object_type: 'activity', aspect_type: 'create', object_id: 7 },
    ]);
  });

  test('a crop sends no event', async () => {
    const ride = await addRide();
    await subscribeCallback('/webhook');

    await control.editRide(athlete.id, ride.id, { distanceM: 500 });

    expect(events).toEqual([]);
  });
});

test('the Add ride form selects the bike of the latest ride', async () => {
  const gear = await control.addBike(athlete.id, { name: 'Gravel Bike' });
  await addRide({ gearId: gear.id });

  const response = await fetch(`${fakeStrava.url}/athletes/${athlete.id}`);

  const [newRideForm] = (await response.text()).split('</form>');
  expect(newRideForm).toContain(`<option value="${gear.id}" selected>`);
});
