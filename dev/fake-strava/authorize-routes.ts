import { randomUUID } from 'node:crypto';

import { Hono } from 'hono';

import { createStravaError, findById } from './errors';
import { renderConsentPage } from './pages/consent-page';
import { REQUIRED_SCOPE, SCOPE_DESCRIPTIONS } from './scopes';
import { STRAVA_CLIENT, type StravaState } from './state';

const AUTHORIZE_PATHS = ['/authorize', '/mobile/authorize'];
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

export function createAuthorizeRoutes(state: StravaState, callbackDomain: string): Hono {
  const routes = new Hono();

  routes.on('GET', AUTHORIZE_PATHS, (context) => {
    const { requestedScopes } = parseAuthorizeQuery(context.req.query(), callbackDomain);
    return context.html(renderConsentPage(state.athletes, requestedScopes));
  });

  // The consent form posts to its own URL. Its Cancel button sends no athlete_id.
  routes.on('POST', AUTHORIZE_PATHS, async (context) => {
    const query = context.req.query();
    const { redirectUrl, requestedScopes } = parseAuthorizeQuery(query, callbackDomain);
    const form = new URLSearchParams(await context.req.text());
    const athleteId = form.get('athlete_id');

    redirectUrl.searchParams.set('state', query.state ?? '');
    if (athleteId === null) {
      redirectUrl.searchParams.set('error', 'access_denied');
      return context.redirect(redirectUrl);
    }

    const athlete = findById(state.athletes, athleteId, 'athleteNotFound');
    const scopes = requestedScopes.filter(
      (scope) => scope === REQUIRED_SCOPE || form.getAll('scope').includes(scope),
    );
    const code = randomUUID();
    state.authorizationCodes.push({ code, athleteId: athlete.id, scopes });
    redirectUrl.searchParams.set('code', code);
    redirectUrl.searchParams.set('scope', scopes.join(','));
    return context.redirect(redirectUrl);
  });

  return routes;
}

function parseAuthorizeQuery(query: Record<string, string>, callbackDomain: string) {
  const { redirect_uri: redirectUri = '', scope = '' } = query;
  if (query.client_id !== STRAVA_CLIENT.id) throw createStravaError('invalidClientId');
  if (query.response_type !== 'code') throw createStravaError('invalidResponseType');

  const redirectUrl = URL.parse(redirectUri);
  if (!redirectUrl || ![callbackDomain, ...LOOPBACK_HOSTS].includes(redirectUrl.hostname)) {
    throw createStravaError('invalidRedirectUri');
  }

  const requestedScopes = [...new Set([REQUIRED_SCOPE, ...scope.split(/[, ]/)])];
  if (!requestedScopes.every((name) => SCOPE_DESCRIPTIONS.has(name))) {
    throw createStravaError('invalidScope');
  }
  return { redirectUrl, requestedScopes };
}
