import type { AppServices } from '@/services/appServices';
import type { Database } from '@/services/database';
import { Emitter } from '@/services/subscription';

import { migrateDatabase } from './migrations';
import { SerialQueue } from './SerialQueue';
import { SyncEngine } from './SyncEngine';
import { UserCache } from './UserCache';

export const SESSION_KEY = 'session';

export interface Credentials {
  userId: string;
  token: string;
}

export interface ActiveSession {
  status: 'active';
  /** Its token is replaced in place on renewal. */
  credentials: Credentials;
  engine: SyncEngine;
  /** This sign-in created the account. */
  isNewUser: boolean;
}

export type Session = ActiveSession | EndedSession;

export type EndedSession =
  { status: 'signed_out'; isAccountDeleted?: boolean } | { status: 'expired' };

const managers = new WeakMap<AppServices, Promise<SessionManager>>();

/** One manager for each `services`, so the app and the background task share one write queue. */
export function getSessionManager(services: AppServices): Promise<SessionManager> {
  const manager = managers.get(services) ?? SessionManager.open(services);
  managers.set(services, manager);
  manager.catch(() => managers.delete(services));
  return manager;
}

/** Starts and stops the signed-in user's sync engine. */
export class SessionManager {
  readonly changes = new Emitter();
  session: Session = { status: 'signed_out' };

  private readonly transitions = new SerialQueue();

  private constructor(
    private readonly services: AppServices,
    private readonly database: Database,
  ) {}

  static async open(services: AppServices): Promise<SessionManager> {
    const database = await services.openDatabase();
    await migrateDatabase(database);
    const manager = new SessionManager(services, database);
    const storedCredentials = await services.secureStore.getItem(SESSION_KEY);
    if (storedCredentials) {
      await manager.startSession(JSON.parse(storedCredentials) as Credentials, false);
    }
    return manager;
  }

  signIn(credentials: Credentials, isNewUser: boolean): Promise<void> {
    return this.transitions.runTask(async () => {
      const { session } = this;
      if (session.status === 'active' && session.credentials.userId === credentials.userId) {
        await this.renewToken(session.credentials, credentials.token);
        void session.engine.requestSync();
        return;
      }
      await this.endSession({ status: 'signed_out' });
      await this.storeCredentials(credentials);
      await this.startSession(credentials, isNewUser);
    });
  }

  /** Erases the user's data from this phone, unsent writes included. */
  signOut(): Promise<void> {
    return this.transitions.runTask(() => this.eraseSession({ status: 'signed_out' }));
  }

  /** Deletes the account on the server, then erases it from this phone. */
  async deleteAccount({ credentials, engine }: ActiveSession): Promise<void> {
    await engine.runAccountRequest(() => engine.api.DELETE('/v1/me'));
    await this.eraseDeletedAccount(credentials);
  }

  /** Resolves once every sign-in, sign-out and erasure that was requested has finished. */
  waitForTransitions(): Promise<void> {
    return this.transitions.waitForTasks();
  }

  private async startSession(credentials: Credentials, isNewUser: boolean): Promise<void> {
    const cache = await UserCache.open(
      this.database,
      this.services.preferences,
      credentials.userId,
    );
    const engine = new SyncEngine(this.services, cache, {
      getToken: () => credentials.token,
      renewToken: (token) => this.renewToken(credentials, token),
      expireToken: () => void this.expireSession(credentials),
      eraseDeletedAccount: () => void this.eraseDeletedAccount(credentials),
    });
    this.setSession({ status: 'active', credentials, engine, isNewUser });
  }

  /** The cache and the queue stay for the same user's next sign-in. */
  private expireSession(credentials: Credentials): Promise<void> {
    return this.transitions.runTask(async () => {
      if (this.isCurrentSession(credentials)) await this.endSession({ status: 'expired' });
    });
  }

  private eraseDeletedAccount(credentials: Credentials): Promise<void> {
    return this.transitions.runTask(async () => {
      if (this.isCurrentSession(credentials)) {
        await this.eraseSession({ status: 'signed_out', isAccountDeleted: true });
      }
    });
  }

  private isCurrentSession(credentials: Credentials): boolean {
    return this.session.status === 'active' && this.session.credentials === credentials;
  }

  private async eraseSession(nextSession: EndedSession): Promise<void> {
    const { session } = this;
    if (session.status !== 'active') return;
    await this.endSession(nextSession);
    await session.engine.cache.eraseData();
    this.services.sharing.deleteSharedFiles();
  }

  private async endSession(nextSession: EndedSession): Promise<void> {
    if (this.session.status !== 'active') return;
    await this.session.engine.stopRequests();
    await this.services.secureStore.removeItem(SESSION_KEY);
    this.setSession(nextSession);
  }

  private renewToken(credentials: Credentials, token: string): Promise<void> {
    credentials.token = token;
    return this.storeCredentials(credentials);
  }

  private storeCredentials(credentials: Credentials): Promise<void> {
    return this.services.secureStore.setItem(SESSION_KEY, JSON.stringify(credentials));
  }

  private setSession(session: Session): void {
    this.session = session;
    this.changes.emit();
  }
}
