import { createApiClient, type ApiClient } from '@/api/client';
import { getErrorCode, RequestError, StorageError } from '@/api/errors';
import { readSyncResponse } from '@/api/responses';
import type { Bike } from '@/api/types';
import type { PendingWrite, Write } from '@/domain/pendingWrites/types';
import type { AppServices } from '@/services/appServices';
import { Emitter } from '@/services/subscription';

import {
  addWrite,
  getNextWriteTime,
  markWriteRefused,
  removeBikes,
  removeWrite,
  storeBikes,
  storeSyncResponse,
  type CacheState,
} from './cacheState';
import { recordLostBikes, removeLostBike } from './lostBikes';
import { sendWrite } from './sendWrite';
import { SerialQueue } from './SerialQueue';
import { createSnapshot, type Connection, type Snapshot } from './snapshot';
import type { UserCache } from './UserCache';

export interface SessionToken {
  getToken(): string;
  renewToken(token: string): Promise<void>;
  expireToken(): void;
  eraseDeletedAccount(): void;
}

/**
 * Synchronizes one user's cache with the server. Every request that changes the cache runs in one
 * serial queue, so a slow response cannot overwrite a newer one.
 */
export class SyncEngine {
  readonly api: ApiClient;
  /** Emits after `snapshot` or `connection` was replaced. */
  readonly changes = new Emitter();
  /** Emits after each sync, with whether everything was sent and received. */
  readonly syncResults = new Emitter<boolean>();
  connection: Connection = 'online';
  snapshot: Snapshot | null;

  private readonly requests = new SerialQueue();
  private readonly abortController = new AbortController();
  private queuedSync: Promise<boolean> | null = null;
  /** The latest write that got a retryable response. */
  private retriedWriteId?: string;

  constructor(
    private readonly services: AppServices,
    readonly cache: UserCache,
    private readonly session: SessionToken,
  ) {
    this.api = createApiClient(services, {
      getToken: session.getToken,
      signal: this.abortController.signal,
    });
    this.snapshot = createSnapshot(cache.state, this.connection);
  }

  /** Stores the writes in one transaction and starts sending them. Resolves once they are stored. */
  async enqueueWrites(writes: Write[]): Promise<PendingWrite[]> {
    const nowMs = Date.now();
    let pendingWrites: PendingWrite[] = [];
    await this.updateCache((state) => {
      const firstTimeMs = getNextWriteTime(state, nowMs);
      pendingWrites = writes.map((write, index) => ({
        ...write,
        id: this.services.crypto.createUuid(),
        createdAt: new Date(firstTimeMs + index).toISOString(),
        errorCode: null,
      }));
      return pendingWrites.reduce(addWrite, state);
    });
    void this.requestSync();
    return pendingWrites;
  }

  discardWrite(writeId: string): Promise<void> {
    return this.updateCache((state) => removeWrite(state, writeId));
  }

  dismissLostBike(bikeId: string): Promise<void> {
    return this.updateCache((state) => removeLostBike(state, bikeId));
  }

  /** Sends the queue, then reads changes. Calls made before a sync starts share it. Never rejects. */
  requestSync(): Promise<boolean> {
    this.queuedSync ??= this.requests.runTask(async () => {
      this.queuedSync = null;
      const hasSucceeded = await this.runSync();
      this.syncResults.emit(hasSucceeded);
      return hasSucceeded;
    });
    return this.queuedSync;
  }

  /** Runs a request that changes the account, and resolves after the sync that shows its effect. */
  async runAccountRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    const result = await this.runRequest(sendRequest);
    await this.requestSync();
    return result;
  }

  /** Runs a request that returns a bike, and stores that bike. */
  runBikeRequest(sendRequest: () => Promise<Bike>): Promise<Bike> {
    return this.runRequest(async () => {
      const bike = await sendRequest();
      await this.updateCache((state) => storeBikes(state, [bike]));
      void this.requestSync();
      return bike;
    });
  }

  /** Runs a request by which the user deletes or leaves a bike, and removes it without a notice. */
  runBikeRemovalRequest(bikeId: string, sendRequest: () => Promise<unknown>): Promise<void> {
    return this.runRequest(async () => {
      await sendRequest();
      await this.updateCache((state) => removeBikes(state, [bikeId]));
    });
  }

  setConnection(connection: Connection): void {
    if (connection === this.connection) return;
    this.connection = connection;
    this.publishSnapshot();
  }

  /** Aborts the requests in progress and waits for the queue to drain. */
  stopRequests(): Promise<void> {
    this.abortController.abort();
    return this.requests.waitForTasks();
  }

  private async runRequest<Result>(task: () => Promise<Result>): Promise<Result> {
    try {
      return await this.requests.runTask(task);
    } catch (error) {
      // The cause can be a lost connection, session or membership; a sync handles each of them.
      void this.requestSync();
      throw error;
    }
  }

  private async runSync(): Promise<boolean> {
    if (!(await this.hasNetwork())) {
      this.setConnection('offline');
      return false;
    }
    const token = this.session.getToken();
    try {
      const isQueueFlushed = await this.flushWriteQueue();
      await this.pullChanges();
      await this.reportConnection('online');
      return isQueueFlushed;
    } catch (error) {
      if (this.abortController.signal.aborted) return false;
      const code = getErrorCode(error);
      if (code === 'account_deleted') this.session.eraseDeletedAccount();
      else if (code !== 'unauthorized') await this.reportFailure(error);
      // A 401 for a token that has been replaced meanwhile says nothing about the new one.
      else if (token === this.session.getToken()) this.session.expireToken();
      return false;
    }
  }

  /** When the system cannot tell, a request decides. */
  private hasNetwork(): Promise<boolean> {
    return this.services.network.isConnected().catch(() => true);
  }

  /** The network can have gone while the requests ran. */
  private async reportConnection(connection: Connection): Promise<void> {
    this.setConnection((await this.hasNetwork()) ? connection : 'offline');
  }

  private reportFailure(error: unknown): Promise<void> {
    if (error instanceof StorageError) return this.reportConnection('storage_failed');
    if (!(error instanceof RequestError)) this.services.crashReporter.reportError(error);
    return this.reportConnection('unreachable');
  }

  /** Returns false when a write got a retryable response; it blocks the later writes. */
  private async flushWriteQueue(): Promise<boolean> {
    for (let write = this.findNextWrite(); write; write = this.findNextWrite()) {
      try {
        await this.updateCache(await sendWrite(this.api, write));
      } catch (error) {
        const hasResponse = error instanceof RequestError && error.code !== 'network';
        if (!hasResponse || error.status === 401) throw error;
        if (error.isRetryable) {
          this.retriedWriteId = write.id;
          return false;
        }
        await this.recordRefusal(write, error);
      }
    }
    return true;
  }

  private findNextWrite(): PendingWrite | undefined {
    return this.cache.state.pendingWrites.find((write) => write.errorCode === null);
  }

  private recordRefusal(write: PendingWrite, error: RequestError): Promise<void> {
    const { bikeId } = write;
    if (error.code === 'not_a_member' && bikeId) {
      return this.updateCache((state) => recordLostBikes(state, [bikeId]));
    }
    return this.updateCache((state) => markWriteRefused(state, write.id, error.code));
  }

  private async pullChanges(): Promise<void> {
    const syncToken = this.cache.state.lastSync?.syncToken;
    const response = await readSyncResponse(this.api.POST('/v1/sync', { body: { syncToken } }));
    const visibleIds = new Set(response.bikeIds);
    await this.updateCache((state) => {
      const lostBikeIds = [...state.bikes.keys()].filter((id) => !visibleIds.has(id));
      return storeSyncResponse(recordLostBikes(state, lostBikeIds), response, new Date());
    });
    if (response.renewedToken) await this.session.renewToken(response.renewedToken);
  }

  private async updateCache(getNextState: (state: CacheState) => CacheState): Promise<void> {
    await this.cache.updateState(getNextState);
    this.publishSnapshot();
  }

  private publishSnapshot(): void {
    this.snapshot = createSnapshot(this.cache.state, this.connection, this.retriedWriteId);
    this.changes.emit();
  }
}
