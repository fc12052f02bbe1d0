import { StorageError } from '@/api/errors';
import type { Database } from '@/services/database';

import type { CacheState } from './cacheState';
import {
  deleteOtherUsersCaches,
  deleteUserRows,
  readCacheState,
  writeCacheChanges,
} from './cacheTables';
import { SerialQueue } from './SerialQueue';

/** One user's data in SQLite, with a copy in memory that changes only after a commit. */
export class UserCache {
  // Statements on one connection would otherwise join whichever transaction is open.
  private readonly queue = new SerialQueue();
  private isErased = false;

  private constructor(
    private readonly database: Database,
    private readonly userId: string,
    public state: CacheState,
  ) {}

  static async open(database: Database, userId: string): Promise<UserCache> {
    await database.withTransactionAsync(() => deleteOtherUsersCaches(database, userId));
    return new UserCache(database, userId, await readCacheState(database, userId));
  }

  /** Applies a transition in one SQLite transaction. */
  updateState(getNextState: (state: CacheState) => CacheState): Promise<void> {
    return this.runWrite(async () => {
      const nextState = getNextState(this.state);
      await this.runTransaction(() =>
        writeCacheChanges(this.database, this.userId, this.state, nextState),
      );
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
    });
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
