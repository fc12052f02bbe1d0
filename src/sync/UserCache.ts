import { StorageError } from '@/api/errors';
import type { Database } from '@/services/database';
import type { KeyValueStore } from '@/services/keyValueStores';

import type { CacheState } from './cacheState';
import {
  deleteOtherUsersCaches,
  deleteUserRows,
  readCacheState,
  writeCacheChanges,
} from './cacheTables';
import { SerialQueue } from './SerialQueue';

export const UNIT_KEY = 'unit';

/**
 * One user's stored data: the unit in `preferences`, and the rest in SQLite. The copy in memory
 * changes only after a commit.
 */
export class UserCache {
  // Statements on one connection would otherwise join whichever transaction is open.
  private readonly queue = new SerialQueue();
  private isErased = false;

  private constructor(
    private readonly database: Database,
    private readonly preferences: KeyValueStore,
    private readonly userId: string,
    public state: CacheState,
  ) {}

  static async open(
    database: Database,
    preferences: KeyValueStore,
    userId: string,
  ): Promise<UserCache> {
    await database.withTransactionAsync(() => deleteOtherUsersCaches(database, userId));
    const unit = (await preferences.getItem(UNIT_KEY)) === 'mi' ? 'mi' : 'km';
    const state = await readCacheState(database, userId, unit);
    return new UserCache(database, preferences, userId, state);
  }

  /** Applies a transition in one SQLite transaction. */
  updateState(getNextState: (state: CacheState) => CacheState): Promise<void> {
    return this.runWrite(async () => {
      const nextState = getNextState(this.state);
      await this.runTransaction(async () => {
        await writeCacheChanges(this.database, this.userId, this.state, nextState);
        await this.writeUnitChange(nextState);
      });
      this.state = nextState;
    });
  }

  /** Reads a value that exists only on this phone, such as a draft. */
  readValue<Value>(key: string): Promise<Value | null> {
    return this.queue.runTask(async () => {
      const [row] = await this.database.getAllAsync<{ value: string }>(
        'select value from stored_values where user_id = ? and key = ?',
        [this.userId, key],
      );
      return row ? (JSON.parse(row.value) as Value) : null;
    });
  }

  writeValue(key: string, value: unknown): Promise<void> {
    const sql = 'replace into stored_values (user_id, key, value) values (?, ?, ?)';
    const parameters = [this.userId, key, JSON.stringify(value)];
    return this.runWrite(() => this.runTransaction(() => this.database.runAsync(sql, parameters)));
  }

  /** Deletes the user's rows, unsent writes included. Later writes are ignored. */
  eraseData(): Promise<void> {
    return this.runWrite(async () => {
      await this.runTransaction(() => deleteUserRows(this.database, this.userId));
      this.isErased = true;
      await this.preferences.removeItem(UNIT_KEY);
    });
  }

  /** Runs before the commit, so that a `set_unit` write is dequeued only once its unit is stored. */
  private async writeUnitChange(nextState: CacheState): Promise<void> {
    const unit = nextState.lastSync?.account.user.unit;
    if (unit && unit !== this.state.lastSync?.account.user.unit) {
      await this.preferences.setItem(UNIT_KEY, unit);
    }
  }

  private async runTransaction(task: () => Promise<unknown>): Promise<void> {
    try {
      await this.database.withTransactionAsync(async () => void (await task()));
    } catch (cause) {
      throw new StorageError('the SQLite transaction failed', { cause });
    }
  }

  private runWrite(task: () => Promise<unknown>): Promise<void> {
    return this.queue.runTask(async () => {
      if (!this.isErased) await task();
    });
  }
}
