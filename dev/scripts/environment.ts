// The addresses and databases of `npm run dev` and of the end-to-end tests.

import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const LOOPBACK_HOST = '127.0.0.1';

/** Keeps the Expo CLI from calling Expo's servers or downloading its debugger. */
export const EXPO_OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/quietlink_dev';
const DEFAULT_BASE_PORT = 8081;
const PORTS_PER_ENVIRONMENT = 3;
const BENCH_PORT_COUNT = 4;
const MAX_BASE_PORT = 65_536 - 2 * PORTS_PER_ENVIRONMENT - BENCH_PORT_COUNT;

export interface Environment {
  host: string;
  databaseUrl: string;
  appPort: number;
  apiPort: number;
  stravaPort: number;
  appUrl: string;
  apiUrl: string;
  stravaUrl: string;
}

export function getDevEnvironment(): Environment {
  return createEnvironment(process.env.DEV_HOST || LOOPBACK_HOST, getBasePort(), getDatabaseUrl());
}

/** Has its own ports and database, so the tests can run beside `npm run dev`. */
export function getE2eEnvironment(): Environment {
  const databaseUrl = getDatabaseUrl();
  databaseUrl.pathname += '_e2e';
  return createEnvironment(LOOPBACK_HOST, getBasePort() + PORTS_PER_ENVIRONMENT, databaseUrl);
}

/** The benchmarks' ports follow those of the two environments. */
export function getFirstBenchPort(): number {
  return getBasePort() + 2 * PORTS_PER_ENVIRONMENT;
}

function createEnvironment(host: string, appPort: number, databaseUrl: URL): Environment {
  const apiPort = appPort + 1;
  const stravaPort = appPort + 2;
  return {
    host,
    databaseUrl: databaseUrl.href,
    appPort,
    apiPort,
    stravaPort,
    appUrl: `http://${host}:${appPort}`,
    apiUrl: `http://${host}:${apiPort}`,
    stravaUrl: `http://${host}:${stravaPort}`,
  };
}

function getBasePort(): number {
  const value = process.env.DEV_BASE_PORT || DEFAULT_BASE_PORT;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_BASE_PORT) {
    throw new Error(`DEV_BASE_PORT must be between 1 and ${MAX_BASE_PORT}, got ${value}`);
  }
  return port;
}

function getDatabaseUrl(): URL {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url || url.pathname.length <= 1) {
    throw new Error(`DATABASE_URL must name a database, as in ${DEFAULT_DATABASE_URL}`);
  }
  return url;
}
