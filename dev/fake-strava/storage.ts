// The fake's state is stored in the development database, in a schema of its own. The server's
// tokens and rides refer to that state, so the two must be kept or dropped together.

import type { Client } from 'pg';

import { createEmptyState, type StravaState } from './state';

interface StoredState {
  state: StravaState;
  saveState: () => Promise<void>;
}

export async function loadStoredState(client: Client): Promise<StoredState> {
  await client.query(`
    create schema if not exists fake_strava;
    create table if not exists fake_strava.state (id integer primary key, value json not null)`);
  const { rows } = await client.query<{ value: StravaState }>(
    'select value from fake_strava.state',
  );
  const state = rows[0]?.value ?? createEmptyState();

  async function writeState(): Promise<void> {
    await client.query(
      'insert into fake_strava.state values (1, $1) on conflict (id) do update set value = $1',
      [JSON.stringify(state)],
    );
  }

  // Writes run one at a time, so an older state never overwrites a newer one.
  let latestWrite = Promise.resolve();
  function saveState(): Promise<void> {
    latestWrite = latestWrite.then(writeState, writeState);
    return latestWrite;
  }

  return { state, saveState };
}
