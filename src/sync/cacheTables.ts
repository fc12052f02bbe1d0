import type { Account, Bike, DistanceUnit } from '@/api/types';
import type { PendingWrite } from '@/domain/pendingWrites/types';
import type { Database } from '@/services/database';

import type { CacheState, LostBike } from './cacheState';

const CACHE_TABLES = ['sync_state', 'bikes', 'stored_values'];
/** Unsent writes, and the notices of those that were dropped. */
const QUEUE_TABLES = ['pending_writes', 'lost_bikes'];

export async function readCacheState(
  database: Database,
  userId: string,
  unit: DistanceUnit,
): Promise<CacheState> {
  const [syncRow] = await database.getAllAsync<{
    syncToken: string;
    syncedAt: string;
    account: string;
  }>(
    'select sync_token as syncToken, synced_at as syncedAt, account from sync_state where user_id = ?',
    [userId],
  );
  const bikeRows = await database.getAllAsync<{ id: string; bike: string }>(
    'select id, bike from bikes where user_id = ?',
    [userId],
  );
  const writeRows = await database.getAllAsync<{ write: string }>(
    'select write from pending_writes where user_id = ? order by sequence',
    [userId],
  );
  const noticeRows = await database.getAllAsync<{ notice: string }>(
    'select notice from lost_bikes where user_id = ? order by rowid',
    [userId],
  );
  return {
    lastSync: syncRow ? { ...syncRow, account: parseAccount(syncRow.account, unit) } : null,
    bikes: new Map(bikeRows.map((row) => [row.id, JSON.parse(row.bike) as Bike])),
    pendingWrites: writeRows.map((row) => JSON.parse(row.write) as PendingWrite),
    lostBikes: noticeRows.map((row) => JSON.parse(row.notice) as LostBike),
  };
}

/** Writes the rows that differ between two states. */
export async function writeCacheChanges(
  database: Database,
  userId: string,
  previous: CacheState,
  next: CacheState,
): Promise<void> {
  if (next.lastSync && next.lastSync !== previous.lastSync) {
    const { syncToken, syncedAt, account } = next.lastSync;
    await database.runAsync(
      'replace into sync_state (user_id, sync_token, synced_at, account) values (?, ?, ?, ?)',
      [userId, syncToken, syncedAt, serializeAccount(account)],
    );
  }

  const bikes = diffById([...previous.bikes.values()], [...next.bikes.values()]);
  for (const bike of bikes.removed) {
    await database.runAsync('delete from bikes where user_id = ? and id = ?', [userId, bike.id]);
  }
  for (const bike of bikes.changed) {
    await database.runAsync('replace into bikes (user_id, id, bike) values (?, ?, ?)', [
      userId,
      bike.id,
      JSON.stringify(bike),
    ]);
  }

  const writes = diffById(previous.pendingWrites, next.pendingWrites);
  for (const write of writes.removed) {
    await database.runAsync('delete from pending_writes where id = ?', [write.id]);
  }
  for (const write of writes.changed) {
    await database.runAsync(
      `insert into pending_writes (user_id, id, write) values (?, ?, ?)
       on conflict (id) do update set write = excluded.write`,
      [userId, write.id, JSON.stringify(write)],
    );
  }

  const notices = diffById(previous.lostBikes, next.lostBikes);
  for (const { id } of notices.removed) {
    await database.runAsync('delete from lost_bikes where user_id = ? and id = ?', [userId, id]);
  }
  for (const notice of notices.changed) {
    await database.runAsync('replace into lost_bikes (user_id, id, notice) values (?, ?, ?)', [
      userId,
      notice.id,
      JSON.stringify(notice),
    ]);
  }
}

/** Another user's unsent writes stay, unread, for that user's next sign-in. */
export async function deleteOtherUsersCaches(database: Database, userId: string): Promise<void> {
  for (const table of CACHE_TABLES) {
    await database.runAsync(`delete from ${table} where user_id <> ?`, [userId]);
  }
}

export async function deleteUserRows(database: Database, userId: string): Promise<void> {
  for (const table of [...CACHE_TABLES, ...QUEUE_TABLES]) {
    await database.runAsync(`delete from ${table} where user_id = ?`, [userId]);
  }
}

/** Omits the unit, whose only copy on the phone is in AsyncStorage. */
function serializeAccount(account: Account): string {
  return JSON.stringify({ ...account, user: { ...account.user, unit: undefined } });
}

function parseAccount(json: string, unit: DistanceUnit): Account {
  const account = JSON.parse(json) as Account;
  return { ...account, user: { ...account.user, unit } };
}

function diffById<Item extends { id: string }>(previous: Item[], next: Item[]) {
  const previousItems = new Set(previous);
  const nextIds = new Set(next.map((item) => item.id));
  return {
    changed: next.filter((item) => !previousItems.has(item)),
    removed: previous.filter((item) => !nextIds.has(item.id)),
  };
}
