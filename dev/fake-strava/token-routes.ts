import { Hono } from 'hono';
import { basicAuth } from 'hono/basic-auth';

import { createOutageError, createStravaError, findById } from './errors';
import {
  createGrant,
  findAthleteByAccessToken,
  findAthleteByRefreshToken,
  getBearerToken,
  getRemainingSeconds,
  refreshGrant,
  requireClient,
} from './grants';
import { sendJson, toSummaryAthlete } from './representations';
import { STRAVA_CLIENT, type Athlete, type Grant, type StravaState } from './state';
import { createDeauthorizationEvent, deliverWebhookEvent } from './webhooks';

export function createTokenRoutes(state: StravaState): Hono {
  const routes = new Hono();

  routes.post('/token', async (context) => {
    const form = await context.req.parseBody();
    requireClient(state, form);
    switch (form.grant_type) {
      case 'authorization_code':
        return sendJson(context, exchangeCode(state, form.code));
      case 'refresh_token':
        return sendJson(context, exchangeRefreshToken(state, form.refresh_token));
      default:
        throw createStravaError('invalidGrantType');
    }
  });

  const requireBasicAuth = basicAuth({
    username: STRAVA_CLIENT.id,
    password: STRAVA_CLIENT.secret,
    invalidUserMessage: { message: 'Authorization Error', errors: [] },
  });

  routes.post('/revoke', requireBasicAuth, async (context) => {
    if (state.faults.isRevokeUnavailable) throw createOutageError();
    const { token } = await context.req.parseBody();
    if (!token) throw createStravaError('missingToken');
    const athlete =
      findAthleteByAccessToken(state, token) ?? findAthleteByRefreshToken(state, token);
    if (athlete) await revokeGrant(state, athlete);
    return context.body(null, 200);
  });

  routes.post('/deauthorize', async (context) => {
    const form = await context.req.parseBody();
    const token =
      form.access_token ?? context.req.query('access_token') ?? getBearerToken(context.req);
    const athlete = findAthleteByAccessToken(state, token);
    if (!athlete) throw createStravaError('invalidAccessToken');
    await revokeGrant(state, athlete);
    return sendJson(context, { access_token: token });
  });

  return routes;
}

function exchangeCode(state: StravaState, code: unknown) {
  const authorization = state.authorizationCodes.find((candidate) => candidate.code === code);
  if (!authorization) throw createStravaError('invalidCode');
  state.authorizationCodes = state.authorizationCodes.filter((other) => other !== authorization);

  const athlete = findById(state.athletes, authorization.athleteId, 'athleteNotFound');
  if (state.faults.isOverAthleteCapacity && !athlete.grant) throw createStravaError('overCapacity');
  athlete.grant = createGrant(state, authorization.scopes, athlete.grant);
  return {
    ...toTokenResponse(athlete.grant),
    scope: athlete.grant.scopes.join(' '),
    athlete: toSummaryAthlete(athlete),
  };
}

function exchangeRefreshToken(state: StravaState, refreshToken: unknown) {
  const athlete = findAthleteByRefreshToken(state, refreshToken);
  if (!athlete) throw createStravaError('invalidRefreshToken');
  athlete.grant = refreshGrant(state, athlete.grant);
  return toTokenResponse(athlete.grant);
}

async function revokeGrant(state: StravaState, athlete: Athlete): Promise<void> {
  athlete.grant = null;
  await deliverWebhookEvent(state, createDeauthorizationEvent(athlete));
}

function toTokenResponse(grant: Grant) {
  return {
    token_type: 'Bearer',
    expires_at: grant.accessToken.expiresAtSeconds,
    expires_in: getRemainingSeconds(grant.accessToken),
    refresh_token: grant.refreshToken,
    access_token: grant.accessToken.value,
  };
}
