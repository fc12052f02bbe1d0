/* eslint-disable no-empty-pattern -- Playwright reads dependencies from the first parameter. */

import { test as base, expect, type Page } from '@playwright/test';

import { StravaControlClient } from '../../../dev/fake-strava/control-client';
import type { NewAthlete } from '../../../dev/fake-strava/control-schemas';
import { signInToApi } from '../../../dev/sample-data/sign-in';
import { withClient } from '../../../dev/scripts/database';
import { getE2eEnvironment } from '../../../dev/scripts/environment';

import { Rider } from './rider';

export const environment = getE2eEnvironment();

interface Fixtures {
  /** `strava.createAthlete` gives an athlete who has never signed in. */
  strava: StravaControlClient;
  createRider: (athlete: NewAthlete) => Promise<Rider>;
  /** Alex Rivera, with an empty garage. */
  rider: Rider;
  /** Sam Okafor, with an empty garage. */
  secondRider: Rider;
  /** A page in a browser context of its own: a second phone. */
  secondPage: Page;
  /** Uncaught errors of every page. The test fails unless this is empty at its end. */
  pageErrors: Error[];
}

export const test = base.extend<Fixtures>({
  strava: async ({}, provide) => {
    const strava = new StravaControlClient(environment.stravaUrl);
    await provide(strava);
    await strava.setFaults({});
    await endRateLimitPause();
  },

  createRider: async ({ strava }, provide) => {
    await provide(async (fields) => {
      const athlete = await strava.createAthlete(fields);
      return new Rider(athlete, await signInToApi(environment.apiUrl, athlete.id), strava);
    });
  },

  rider: async ({ createRider }, provide) => {
    await provide(await createRider({ firstName: 'Alex', lastName: 'Rivera' }));
  },

  secondRider: async ({ createRider }, provide) => {
    await provide(await createRider({ firstName: 'Sam', lastName: 'Okafor' }));
  },

  pageErrors: async ({}, provide) => {
    const pageErrors: Error[] = [];
    await provide(pageErrors);
    expect(
      pageErrors.map((error) => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },

  context: async ({ context, pageErrors }, provide) => {
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await provide(context);
  },

  secondPage: async ({ browser, pageErrors }, provide) => {
    const context = await browser.newContext();
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await provide(await context.newPage());
    await context.close();
  },
});

/** After a 429 the server pauses every athlete for 15 minutes, which no test can wait for. */
export async function endRateLimitPause(): Promise<void> {
  await withClient(environment.databaseUrl, (client) =>
    client.query(
      'update strava_quota set backoff = default, paused_until = default, polls_paused_until = default',
    ),
  );
}
