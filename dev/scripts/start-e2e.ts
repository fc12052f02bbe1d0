// Playwright's web server: the server on a new database, the fake Strava and the exported app.

import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { startFakeStrava } from '../fake-strava/server';
import { createEmptyState } from '../fake-strava/state';

import { getServerCommand, subscribeWebhook } from './api-server';
import { createDatabaseIfMissing, dropDatabase } from './database';
import { getE2eEnvironment } from './environment';
import { superviseCommands } from './processes';
import { runScript } from './run-script';
import { prepareWebExport } from './web-export';

runScript(async () => {
  const environment = getE2eEnvironment();
  const { host, databaseUrl, appPort, stravaPort, apiUrl } = environment;
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  const fakeStrava = await startFakeStrava({ host, port: stravaPort, state: createEmptyState() });

  await superviseCommands([getServerCommand(environment)], async (signal) => {
    const [siteDirectory] = await Promise.all([
      prepareWebExport(apiUrl),
      subscribeWebhook(environment, signal),
    ]);
    // Playwright starts the tests once the app responds, so the app listens last.
    const appServer = createServer(sirv(siteDirectory, { single: true, dotfiles: true }));
    await once(appServer.listen({ host, port: appPort, signal }), 'listening');
  }).finally(fakeStrava.close);
});
