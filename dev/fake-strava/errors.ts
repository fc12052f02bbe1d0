import { HTTPException } from 'hono/http-exception';

// Status, message, then the resource, field and code of the envelope's one error.
const ERRORS = {
  invalidRedirectUri: [400, 'Bad Request', 'Application', 'redirect_uri', 'invalid'],
  invalidScope: [400, 'Bad Request', 'Authorize', 'scope', 'invalid'],
  invalidResponseType: [400, 'Bad Request', 'Authorize', 'response_type', 'invalid'],
  invalidClientId: [400, 'Bad Request', 'Application', 'client_id', 'invalid'],
  invalidClientSecret: [401, 'Authorization Error', 'Application', '', 'invalid'],
  invalidGrantType: [400, 'Bad Request', 'Application', 'grant_type', 'invalid'],
  invalidCode: [400, 'Bad Request', 'AuthorizationCode', 'code', 'invalid'],
  invalidRefreshToken: [400, 'Bad Request', 'RefreshToken', 'refresh_token', 'invalid'],
  invalidAccessToken: [401, 'Authorization Error', 'Athlete', 'access_token', 'invalid'],
  missingToken: [400, 'Bad Request', 'Application', 'token', 'missing'],
  missingScope: [401, 'Authorization Error', 'AccessToken', 'activity:read_permission', 'missing'],
  inactiveApplication: [403, 'Forbidden', 'Application', 'Status', 'Inactive'],
  overCapacity: [403, 'Limit of connected athletes exceeded', 'Application', 'limit', 'exceeded'],
  activityNotFound: [404, 'Resource Not Found', 'Activity', '', 'not found'],
  athleteNotFound: [404, 'Resource Not Found', 'Athlete', '', 'not found'],
  gearNotFound: [404, 'Resource Not Found', 'Gear', '', 'not found'],
  subscriptionNotFound: [404, 'Resource Not Found', 'PushSubscription', '', 'not found'],
  futureAfter: [400, 'Bad Request', 'Application', 'after', 'future'],
  invalidListingQuery: [400, 'Bad Request', 'Application', 'query', 'invalid'],
  rateLimited: [429, 'Rate Limit Exceeded', 'Application', 'read rate limit', 'exceeded'],
  unverifiableCallback: [400, 'Bad Request', 'PushSubscription', 'callback url', 'not verifiable'],
  duplicateSubscription: [400, 'Bad Request', 'PushSubscription', '', 'already exists'],
} as const;

export function createStravaError(name: keyof typeof ERRORS): HTTPException {
  const [status, message, resource, field, code] = ERRORS[name];
  const res = Response.json({ message, errors: [{ resource, field, code }] });
  return new HTTPException(status, { res });
}

/** The response of Strava's proxy during an outage: HTML, not the JSON envelope. */
export function createOutageError(): HTTPException {
  const res = new Response('<html><body><h1>Temporarily unavailable</h1></body></html>', {
    headers: { 'Content-Type': 'text/html' },
  });
  return new HTTPException(503, { res });
}

export function findById<Item extends { id: string }>(
  items: Item[],
  id: string,
  errorName: keyof typeof ERRORS,
): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw createStravaError(errorName);
  return item;
}
