import { createHash, randomBytes } from 'node:crypto';

import createClient, { type Middleware } from 'openapi-fetch';

import type { paths } from '@/api/schema';

import { ApiSession, requireData } from './api-session';

const throwOnErrorStatus: Middleware = {
  async onResponse({ request, response }) {
    if (response.ok) return;
    throw new Error(
      `${request.method} ${request.url} returned ${response.status}: ${await response.text()}`,
    );
  },
};

/** Signs in as an athlete of the fake Strava through the real OAuth flow, granting every scope. */
export async function signInToApi(apiUrl: string, athleteId: string): Promise<ApiSession> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const startUrl = new URL('/v1/auth/strava/start', apiUrl);
  startUrl.searchParams.set('redirectUri', 'quietlink://auth');
  startUrl.searchParams.set(
    'codeChallenge',
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );

  const consentUrl = await fetchRedirectUrl(startUrl);
  const scopes = getParameter(consentUrl, 'scope').split(',');
  const callbackUrl = await fetchRedirectUrl(consentUrl, {
    method: 'POST',
    body: new URLSearchParams([
      ['athlete_id', athleteId],
      ...scopes.map((scope) => ['scope', scope]),
    ]),
  });
  const code = getParameter(await fetchRedirectUrl(callbackUrl), 'code');

  const { userId, token } = requireData(
    await createApiClient(apiUrl).POST('/v1/sessions', { body: { code, codeVerifier } }),
  );
  return new ApiSession(createApiClient(apiUrl, { Authorization: `Bearer ${token}` }), {
    userId,
    token,
  });
}

export function createApiClient(baseUrl: string, headers: Record<string, string> = {}) {
  const client = createClient<paths>({ baseUrl, headers });
  client.use(throwOnErrorStatus);
  return client;
}

async function fetchRedirectUrl(url: URL, init?: RequestInit): Promise<URL> {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  const location = response.headers.get('Location');
  if (!location) throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
  return new URL(location);
}

function getParameter(url: URL, name: string): string {
  const value = url.searchParams.get(name);
  if (!value) throw new Error(`${url} has no ${name} parameter`);
  return value;
}
