import { randomUUID } from 'node:crypto';

import { getUnixTime } from 'date-fns/getUnixTime';
import type { HonoRequest } from 'hono';

import { createStravaError } from './errors';
import {
  STRAVA_CLIENT,
  type AccessToken,
  type Athlete,
  type Grant,
  type StravaState,
} from './state';

const ACCESS_TOKEN_LIFETIME_SECONDS = 6 * 3600;
const ROTATION_WINDOW_SECONDS = 3600;

export type ConnectedAthlete = Athlete & { grant: Grant };

export function requireClient(state: StravaState, parameters: Record<string, unknown>): void {
  if (parameters.client_id !== STRAVA_CLIENT.id) throw createStravaError('invalidClientId');
  if (parameters.client_secret !== STRAVA_CLIENT.secret || state.faults.isClientSecretRejected) {
    throw createStravaError('invalidClientSecret');
  }
}

export function createGrant(state: StravaState, scopes: string[], previous: Grant | null): Grant {
  const lifetimeSeconds = state.faults.accessTokenLifetimeSeconds ?? ACCESS_TOKEN_LIFETIME_SECONDS;
  return {
    scopes,
    refreshToken: `fake-refresh-${randomUUID()}`,
    accessToken: {
      value: `fake-access-${randomUUID()}`,
      expiresAtSeconds: getUnixTime(Date.now()) + lifetimeSeconds,
    },
    previousAccessTokens: previous ? getValidAccessTokens(previous) : [],
  };
}

/** Rotates both tokens once the access token has an hour or less left. */
export function refreshGrant(state: StravaState, grant: Grant): Grant {
  const isRotationDue = getRemainingSeconds(grant.accessToken) <= ROTATION_WINDOW_SECONDS;
  return isRotationDue ? createGrant(state, grant.scopes, grant) : grant;
}

export function getRemainingSeconds(token: AccessToken): number {
  return token.expiresAtSeconds - getUnixTime(Date.now());
}

export function getBearerToken(request: HonoRequest): string | undefined {
  return request.header('Authorization')?.match(/^Bearer (.+)$/)?.[1];
}

export function findAthleteByAccessToken(
  state: StravaState,
  token: unknown,
): ConnectedAthlete | undefined {
  return getConnectedAthletes(state).find(({ grant }) =>
    getValidAccessTokens(grant).some(({ value }) => value === token),
  );
}

export function findAthleteByRefreshToken(
  state: StravaState,
  token: unknown,
): ConnectedAthlete | undefined {
  return getConnectedAthletes(state).find(({ grant }) => grant.refreshToken === token);
}

function getConnectedAthletes(state: StravaState): ConnectedAthlete[] {
  return state.athletes.filter((athlete): athlete is ConnectedAthlete => athlete.grant !== null);
}

function getValidAccessTokens(grant: Grant): AccessToken[] {
  const tokens = [grant.accessToken, ...grant.previousAccessTokens];
  return tokens.filter((token) => getRemainingSeconds(token) > 0);
}
