import createClient, { type Client, type Middleware } from 'openapi-fetch';
import { z } from 'zod';

import type { AppServices } from '@/services/appServices';

import { RequestError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Every method throws `RequestError` unless the response is a success. */
export type ApiClient = Client<paths>;

interface Credentials {
  getToken(): string;
  /** Aborts the requests in progress, and every later one. */
  signal: AbortSignal;
}

type HttpServices = Pick<AppServices, 'apiUrl' | 'fetch'>;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

const throwOnFailure: Middleware = {
  onError: ({ schemaPath, error }) =>
    new RequestError('network', null, `${schemaPath} got no response: ${String(error)}`),
  async onResponse({ schemaPath, response }) {
    if (response.ok) return;
    const body = errorBodySchema.safeParse(await response.json().catch(() => null)).data;
    // A proxy's or a captive portal's page says nothing about the request, whatever its status.
    if (!body) {
      throw new RequestError(
        'unexpected',
        null,
        `${schemaPath} got status ${response.status} without an API error`,
      );
    }
    throw new RequestError(body.code as Schemas['ErrorCode'], response.status, body.message);
  },
};

export function createApiClient(services: HttpServices, credentials?: Credentials): ApiClient {
  const client = createClient<paths>({
    baseUrl: services.apiUrl,
    fetch: (request) => sendRequest(services, request, credentials),
  });
  client.use(throwOnFailure);
  return client;
}

/** Returns the body of a call that has one. */
export async function readBody<Body>(call: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await call.catch((error: unknown) => {
    if (!(error instanceof SyntaxError)) throw error;
    throw new RequestError('unexpected', null, 'the response body is not JSON');
  });
  if (data === undefined) throw new RequestError('unexpected', null, 'the response has no body');
  return data;
}

async function sendRequest(
  services: HttpServices,
  request: Request,
  credentials?: Credentials,
): Promise<Response> {
  if (credentials?.signal.aborted) throw new Error('the session is closed');
  if (credentials) request.headers.set('Authorization', `Bearer ${credentials.getToken()}`);

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeout = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  credentials?.signal.addEventListener('abort', abortRequest);
  try {
    // On Android, Expo's `text()` never settles once the body has failed or been aborted.
    return await Promise.race([
      rejectOnAbort(controller.signal),
      fetchWholeResponse(services, new Request(request, { signal: controller.signal })),
    ]);
  } finally {
    clearTimeout(timeout);
    credentials?.signal.removeEventListener('abort', abortRequest);
  }
}

/** Reads the body, so that the timeout also covers a response that stalls. */
async function fetchWholeResponse(services: HttpServices, request: Request): Promise<Response> {
  const response = await services.fetch(request);
  const text = await response.text();
  return new Response(text === '' ? null : text, { status: response.status });
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('the request was aborted'))),
  );
}
