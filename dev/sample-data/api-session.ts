import { randomUUID } from 'node:crypto';

import type { Client } from 'openapi-fetch';
import pWaitFor from 'p-wait-for';

import type { components, paths } from '@/api/schema';

type Schemas = components['schemas'];
export type Bike = Schemas['Bike'];
export type Chain = Schemas['Chain'];
export type NewChain = Partial<Schemas['CreateChainRequest']>;
export type NewBike = Partial<Omit<Schemas['CreateBikeRequest'], 'chain'>> & { chain?: NewChain };
type NewEvent = Partial<Schemas['CreateEventRequest']> & { kind: Schemas['LoggableEventKind'] };
export type NewReminder = Omit<Schemas['SaveReminderRequest'], 'useDistance' | 'useTime'>;

const STRAVA_SYNC_TIMEOUT_MS = 30_000;

/**
 * One signed-in user's calls to the public API, for the sample data and the end-to-end tests.
 * Ids are generated, dates default to now, and an error status throws.
 */
export class ApiSession {
  /** `client` reaches the routes that have no method here. */
  constructor(
    readonly client: Client<paths>,
    readonly credentials: { userId: string; token: string },
  ) {}

  async getAccount(): Promise<Schemas['SyncResponse']> {
    return requireData(await this.client.POST('/v1/sync', { body: {} }));
  }

  async getBike(bikeId: string): Promise<Bike> {
    return findById((await this.getAccount()).bikes, bikeId);
  }

  /** Defaults to "Hot wax", every 300 km. */
  async createPreset(
    fields: Partial<Schemas['SavePresetRequest']> = {},
  ): Promise<Schemas['Preset']> {
    const result = await this.client.PUT('/v1/presets/{id}', {
      params: { path: { id: randomUUID() } },
      body: { name: 'Hot wax', kind: 'wax', intervalM: 300_000, ...fields },
    });
    return requireData(result);
  }

  /** Defaults to "Road Bike" with a waxed "Chain A". An import waits for its first Strava sync. */
  async createBike({ chain, ...fields }: NewBike = {}): Promise<Bike> {
    const result = await this.client.POST('/v1/bikes', {
      body: {
        id: randomUUID(),
        name: 'Road Bike',
        chain: { id: randomUUID(), label: 'Chain A', kind: 'wax', ...chain },
        ...fields,
      },
    });
    if (fields.stravaGearId) await this.waitForStravaSync();
    return this.getBike(requireData(result).id);
  }

  async linkBike(bikeId: string, stravaGearId: string): Promise<void> {
    await this.client.PUT('/v1/bikes/{bikeId}/strava-link', {
      params: { path: { bikeId } },
      body: { stravaGearId },
    });
    await this.waitForStravaSync();
  }

  /** Defaults to a waxed "Chain B". */
  async addChain(bikeId: string, { id = randomUUID(), ...fields }: NewChain = {}): Promise<Chain> {
    const result = await this.client.POST('/v1/bikes/{bikeId}/chains', {
      params: { path: { bikeId } },
      body: { id, label: 'Chain B', kind: 'wax', ...fields },
    });
    return findById(requireData(result).chains, id);
  }

  /** Switches on whichever of `distanceM` and `days` is given. */
  async addReminder(bikeId: string, fields: NewReminder): Promise<Schemas['Reminder']> {
    const id = randomUUID();
    const result = await this.client.PUT('/v1/bikes/{bikeId}/reminders/{id}', {
      params: { path: { bikeId, id } },
      body: { useDistance: Boolean(fields.distanceM), useTime: Boolean(fields.days), ...fields },
    });
    return findById(requireData(result).reminders, id);
  }

  async logEvent(bikeId: string, fields: NewEvent): Promise<Bike> {
    const result = await this.client.POST('/v1/bikes/{bikeId}/events', {
      params: { path: { bikeId } },
      body: { id: randomUUID(), at: new Date().toISOString(), ...fields },
    });
    return requireData(result);
  }

  async raiseFlag(
    bikeId: string,
    text: string,
    at = new Date().toISOString(),
  ): Promise<Schemas['Flag']> {
    const id = randomUUID();
    const result = await this.client.POST('/v1/bikes/{bikeId}/flags', {
      params: { path: { bikeId } },
      body: { id, text, at },
    });
    return findById(requireData(result).flags, id);
  }

  async resolveFlag(bikeId: string, flagId: string, at = new Date().toISOString()): Promise<void> {
    await this.client.POST('/v1/bikes/{bikeId}/flags/{flagId}/resolve', {
      params: { path: { bikeId, flagId } },
      body: { id: randomUUID(), at },
    });
  }

  async saveNotes(bikeId: string, text: string): Promise<void> {
    await this.client.PUT('/v1/bikes/{bikeId}/notes', {
      params: { path: { bikeId } },
      body: { id: randomUUID(), text },
    });
  }

  /** `bike` is the owner's copy, which holds the share code. */
  async joinBike(bike: Bike): Promise<Bike> {
    if (!bike.shareCode) throw new Error(`bike ${bike.id} has no shareCode; pass the owner's copy`);
    return requireData(await this.client.POST('/v1/join', { body: { code: bike.shareCode } }));
  }

  async setNickname(
    targetType: Schemas['NicknameTarget'],
    targetId: string,
    text: string,
  ): Promise<void> {
    await this.client.PUT('/v1/nicknames/{targetType}/{targetId}', {
      params: { path: { targetType, targetId } },
      body: { text },
    });
  }

  /** Lists the athlete's rides, as pull to refresh does, and waits for the result. */
  async syncStrava(): Promise<void> {
    await this.client.POST('/v1/strava/sync', { body: {} });
    await this.waitForStravaSync();
  }

  /** Waits for the jobs that an import or a webhook event has queued. */
  async waitForStravaSync(): Promise<void> {
    const isIdle = async () => (await this.getAccount()).strava.status !== 'syncing';
    await pWaitFor(isIdle, {
      interval: 100,
      timeout: {
        milliseconds: STRAVA_SYNC_TIMEOUT_MS,
        message: `Strava status is still "syncing" after ${STRAVA_SYNC_TIMEOUT_MS} ms`,
      },
    });
  }
}

export function requireData<Data>({ data, response }: { data?: Data; response: Response }): Data {
  if (data === undefined) throw new Error(`${response.url} returned no body`);
  return data;
}

function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`the response has no item with id ${id}`);
  return item;
}
