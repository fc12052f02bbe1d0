import type { Database } from '@/services/database';

/** Append only: `user_version` is the number of entries applied. None may drop `pending_writes`. */
export const MIGRATIONS: readonly string[] = [
  `
  create table sync_state (
    user_id text primary key,
    sync_token text not null,
    synced_at text not null,
    account text not null
  );
  create table bikes (
    user_id text not null,
    id text not null,
    bike text not null,
    primary key (user_id, id)
  );
  create table stored_values (
    user_id text not null,
    key text not null,
    value text not null,
    primary key (user_id, key)
  );
  create table pending_writes (
    sequence integer primary key autoincrement,
    user_id text not null,
    id text not null unique,
    write text not null
  );
  create table lost_bikes (
    user_id text not null,
    id text not null,
    notice text not null,
    primary key (user_id, id)
  );
  `,
];

export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('pragma user_version', []);
  const appliedCount = row?.user_version ?? 0;
  for (const [index, sql] of migrations.entries()) {
    if (index < appliedCount) continue;
    await database.withTransactionAsync(async () => {
      await database.execAsync(sql);
      await database.execAsync(`pragma user_version = ${index + 1}`);
    });
  }
}
