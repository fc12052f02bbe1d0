import { ALEX, buildBike } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { InMemoryServer } from '@test/InMemoryServer';
import { startSession } from '@test/startSession';
import { SCHEMA_V1, STORED_WRITES_V1 } from '@test/storedDataV1';

import { migrateDatabase, MIGRATIONS } from './migrations';

async function createVersion1Phone() {
  const server = new InMemoryServer([buildBike()]);
  const services = createFakeServices(server);
  const database = await services.openDatabase();
  await database.execAsync(SCHEMA_V1);
  for (const write of STORED_WRITES_V1) {
    await database.runAsync('insert into pending_writes (user_id, id, write) values (?, ?, ?)', [
      ALEX.id,
      JSON.parse(write).id,
      write,
    ]);
  }
  return { server, services, database };
}

test('a queue stored by schema version 1 is sent whole and in order', async () => {
  const { server, services } = await createVersion1Phone();

  await startSession(services);

  expect(server.requests).toMatchObject([
    { body: { id: 'write-7', kind: 'wax', at: '2027-01-05T19:00:00.000Z', quickLinkSplit: true } },
    { route: 'DELETE /v1/bikes/{bikeId}/events/{id}', params: { id: 'event-1' } },
    { body: { id: 'write-4', text: 'Rear brake rubs', at: '2027-01-07T10:03:00.000Z' } },
    { body: { id: 'write-3' }, params: { flagId: 'write-4' } },
    { body: { id: 'write-2', text: 'Saddle 74 cm' } },
    { body: { unit: 'mi' } },
    { route: 'POST /v1/sync' },
  ]);
});

test('a refusal stored by schema version 1 is kept', async () => {
  const { services } = await createVersion1Phone();

  const { engine } = await startSession(services);

  expect(engine.snapshot?.pendingWrites).toMatchObject([{ errorCode: 'bike_linked' }]);
});

test('a new migration runs once, and keeps the queue', async () => {
  const { database } = await createVersion1Phone();
  const migrations = [...MIGRATIONS, 'alter table pending_writes add column attempt_count integer'];

  await migrateDatabase(database, migrations);
  await migrateDatabase(database, migrations);

  const rows = await database.getAllAsync('select attempt_count from pending_writes', []);
  expect(rows).toHaveLength(STORED_WRITES_V1.length);
});

test('a migration that fails halfway changes nothing', async () => {
  const { database } = await createVersion1Phone();
  const failingMigration = 'delete from pending_writes; select * from missing_table;';

  await expect(migrateDatabase(database, [...MIGRATIONS, failingMigration])).rejects.toThrow();

  const rows = await database.getAllAsync('select id from pending_writes', []);
  expect(rows).toHaveLength(STORED_WRITES_V1.length);
});
