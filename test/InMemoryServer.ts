import type { paths } from '@/api/schema';
import type { Account, Bike, Preset, Schemas, SyncResponse } from '@/api/types';
import { applyPendingWrites } from '@/domain/pendingWrites/applyPendingWrites';
import type { Write } from '@/domain/pendingWrites/types';

import { CATALOG_PRODUCTS } from './catalog';
import { buildAccount, buildPreset } from './factories';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Every operation of the generated schema, such as "POST /v1/sync". */
export type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends undefined ? never : `${Uppercase<Name>} ${Path}`;
  }[Method];
}[keyof paths];

export interface RecordedRequest {
  route: Route;
  /** Path and query parameters. */
  params: Record<string, string>;
  body: Record<string, never>;
  token: string | undefined;
}

/** Returns a JSON body, a `Response`, or nothing for 204. Throwing drops the connection. */
type Handler = (request: RecordedRequest) => unknown;

export function createErrorResponse(status: number, code: Schemas['ErrorCode']): Response {
  return new Response(JSON.stringify({ code, message: code }), { status });
}

/** Serves the bikes that a test gives it. Counter and role rules are tested on the real server. */
export class InMemoryServer {
  readonly requests: RecordedRequest[] = [];
  isReachable = true;

  readonly handlers: Partial<Record<Route, Handler>> = {
    'GET /health': () => undefined,
    'POST /v1/sessions': () => ({
      token: 'new-token',
      userId: this.account.user.id,
      isNewUser: false,
    }),
    'POST /v1/sync': ({ body }) => this.createSyncResponse(body.syncToken),
    'GET /v1/catalog': () => ({ products: CATALOG_PRODUCTS }),
    'PUT /v1/presets/{id}': ({ params: { id }, body }) =>
      this.storePreset(buildPreset({ id, ...body })),
    'DELETE /v1/presets/{id}': ({ params }) => this.removePreset(params.id),
    'POST /v1/strava/sync': () => undefined,
    'PATCH /v1/me': ({ body }) => Object.assign(this.account.user, body),
    'POST /v1/bikes/{bikeId}/events': (request) =>
      this.applyWrite(request, {
        type: 'create_event',
        bikeId: request.params.bikeId,
        event: request.body,
      }),
    'DELETE /v1/bikes/{bikeId}/events/{id}': (request) =>
      this.applyWrite(request, {
        type: 'remove_event',
        bikeId: request.params.bikeId,
        eventId: request.params.id,
      }),
    'POST /v1/bikes/{bikeId}/flags': (request) =>
      this.applyWrite(request, {
        type: 'raise_flag',
        bikeId: request.params.bikeId,
        text: request.body.text,
      }),
    'POST /v1/bikes/{bikeId}/flags/{flagId}/resolve': (request) =>
      this.applyWrite(request, {
        type: 'resolve_flag',
        bikeId: request.params.bikeId,
        flagId: request.params.flagId,
      }),
    'PUT /v1/bikes/{bikeId}/notes': (request) =>
      this.applyWrite(request, {
        type: 'edit_notes',
        bikeId: request.params.bikeId,
        text: request.body.text,
      }),
  };

  constructor(
    public bikes: Bike[] = [],
    public account: Account = buildAccount(),
  ) {}

  readonly fetch = async (request: Request): Promise<Response> => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const recorded = await this.recordRequest(request);
    const result = await this.handlers[recorded.route]?.(recorded);
    if (result instanceof Response) return result;
    return result === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(result));
  };

  listRequests(route: Route): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  listRequestBodies(route: Route): RecordedRequest['body'][] {
    return this.listRequests(route).map(({ body }) => body);
  }

  /** Adds or replaces a bike, with a new revision so that the next sync returns it. */
  storeBike(bike: Bike): Bike {
    const previousRevision = this.bikes.find(({ id }) => id === bike.id)?.revision ?? 0;
    const storedBike = { ...bike, revision: previousRevision + 1 };
    this.bikes = [...this.bikes.filter(({ id }) => id !== bike.id), storedBike];
    return storedBike;
  }

  private storePreset(preset: Preset): Preset {
    this.removePreset(preset.id);
    this.account.presets.push(preset);
    return preset;
  }

  private removePreset(presetId: string): void {
    this.account.presets = this.account.presets.filter(({ id }) => id !== presetId);
  }

  private async recordRequest(request: Request): Promise<RecordedRequest> {
    const url = new URL(request.url);
    const text = await request.text();
    for (const route of Object.keys(this.handlers) as Route[]) {
      const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
      const match = pattern.exec(`${request.method} ${url.pathname}`);
      if (!match) continue;
      const recorded = {
        route,
        params: { ...match.groups, ...Object.fromEntries(url.searchParams) },
        body: text ? JSON.parse(text) : {},
        token: request.headers.get('Authorization')?.replace('Bearer ', ''),
      };
      this.requests.push(recorded);
      return recorded;
    }
    throw new Error(`no handler for ${request.method} ${url.pathname}`);
  }

  private createSyncResponse(syncToken = '{}'): SyncResponse {
    const knownRevisions = JSON.parse(syncToken);
    return {
      ...this.account,
      syncToken: JSON.stringify(
        Object.fromEntries(this.bikes.map((bike) => [bike.id, bike.revision])),
      ),
      bikeIds: this.bikes.map((bike) => bike.id),
      bikes: this.bikes.filter((bike) => knownRevisions[bike.id] !== bike.revision),
      renewedToken: null,
    };
  }

  private applyWrite({ body }: RecordedRequest, write: Write): Bike | Response {
    const bike = this.bikes.find(({ id }) => id === write.bikeId);
    if (!bike) return createErrorResponse(403, 'not_a_member');
    const createdAt = body.createdAt ?? body.at ?? new Date().toISOString();
    return this.storeBike(
      applyPendingWrites(
        bike,
        [{ ...write, id: body.id, createdAt, errorCode: null }],
        this.account,
      ),
    );
  }
}
