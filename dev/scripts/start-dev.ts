// `npm run dev`: the server, the fake Strava and Expo, until Ctrl-C.

import QRCode from 'qrcode';

import { startFakeStrava } from '../fake-strava/server';
import { loadStoredState } from '../fake-strava/storage';
import { createSampleData } from '../sample-data';

import { getServerCommand, subscribeWebhook } from './api-server';
import { createDatabaseIfMissing, withClient } from './database';
import {
  DEV_DIRECTORY,
  EXPO_OFFLINE_VARIABLES,
  getDevEnvironment,
  LOOPBACK_HOST,
  type Environment,
} from './environment';
import { superviseCommands, waitForUrl, type Command } from './processes';
import { runScript } from './run-script';

runScript(async () => {
  const environment = getDevEnvironment();
  await createDatabaseIfMissing(environment.databaseUrl);

  await withClient(environment.databaseUrl, async (client) => {
    const { state, saveState } = await loadStoredState(client);
    const isNewDatabase = state.athletes.length === 0;
    // The server's address may differ from that of the previous run.
    state.subscription = null;
    const { host, stravaPort } = environment;
    const fakeStrava = await startFakeStrava({ host, port: stravaPort, state, saveState });

    const commands = [getServerCommand(environment), getExpoCommand(environment)];
    await superviseCommands(commands, async (signal) => {
      await buildBrowserBundle(environment.appUrl, signal);
      await subscribeWebhook(environment, signal);
      if (isNewDatabase) await createSampleData(environment);
      await printAddresses(environment);
    }).finally(fakeStrava.close);
  });
});

function getExpoCommand({ host, appPort, apiUrl }: Environment): Command {
  const hostType = host === LOOPBACK_HOST ? 'localhost' : 'lan';
  return {
    name: 'app',
    command: `expo start --host ${hostType} --port ${appPort}`,
    cwd: DEV_DIRECTORY,
    env: {
      ...EXPO_OFFLINE_VARIABLES,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      // Expo listens on "localhost", which some systems resolve to ::1 first.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
    },
  };
}

/** Metro builds on the first request, which would leave the first visitor with a blank page. */
async function buildBrowserBundle(appUrl: string, signal: AbortSignal): Promise<void> {
  await waitForUrl(`${appUrl}/status`, signal);
  console.log('Building the app and the server. The first time takes a few minutes.');
  const html = await (await fetch(appUrl, { signal })).text();
  const bundlePath = html.match(/<script src="([^"]+)"/)?.[1];
  if (bundlePath) await (await fetch(new URL(bundlePath, appUrl), { signal })).arrayBuffer();
}

async function printAddresses({ host, appPort, appUrl, apiUrl, stravaUrl }: Environment) {
  const isLoopback = host === LOOPBACK_HOST;
  const expoGoUrl = `exp://${host}:${appPort}`;
  // A browser gives a plain HTTP page the storage and crypto APIs only on loopback.
  const browserUrl = isLoopback ? appUrl : `http://localhost:${appPort}`;
  if (!isLoopback) console.log(await QRCode.toString(expoGoUrl, { type: 'terminal', small: true }));
  console.log(`
Quietlink is running. Ctrl-C stops it.

  App in a browser   ${browserUrl}
  App on a phone     ${isLoopback ? "set DEV_HOST to this computer's LAN address" : expoGoUrl}
  Fake Strava        ${stravaUrl}  (add rides here)
  API server         ${apiUrl}

Sign in as Jo Lindqvist for a first run, or as Alex Rivera or Sam Okafor for a full garage.
`);
}
