// `npm run test:server [-- FILTER]`. `#[sqlx::test]` creates one database per test, and needs
// DATABASE_URL to name an existing database from which to do so.

import { spawnSync } from 'node:child_process';

import { createDatabaseIfMissing } from './database';
import { getDevEnvironment, SERVER_DIRECTORY } from './environment';
import { runScript } from './run-script';

runScript(async () => {
  const { databaseUrl } = getDevEnvironment();
  await createDatabaseIfMissing(databaseUrl);
  const { error, status } = spawnSync('cargo', ['test', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: 'inherit',
  });
  if (error) throw error;
  process.exitCode = status ?? 1;
});
