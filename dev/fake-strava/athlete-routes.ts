import { getUnixTime } from 'date-fns/getUnixTime';
import { Hono, type Context } from 'hono';
import { z } from 'zod';

import { createOutageError, createStravaError, findById } from './errors';
import { findAthleteByAccessToken, getBearerToken, type ConnectedAthlete } from './grants';
import { enforceRateLimit } from './rate-limit';
import {
  sendJson,
  toDetailedActivity,
  toDetailedAthlete,
  toDetailedGear,
  toStartDates,
  toSummaryActivity,
  toSummaryAthlete,
} from './representations';
import type { Ride, StravaState } from './state';

const listingQuerySchema = z.object({
  after: z.coerce.number().int().optional(),
  before: z.coerce.number().int().optional(),
  page: z.coerce.number().int().min(1).default(1),
  per_page: z.coerce.number().int().min(1).max(200).default(30),
});

/** The endpoints that read one athlete's data with their access token. */
export function createAthleteRoutes(state: StravaState): Hono {
  const routes = new Hono();

  routes.get('/athlete', (context) => {
    const athlete = authorizeRead(state, context);
    const canReadProfile = athlete.grant.scopes.includes('profile:read_all');
    return sendJson(
      context,
      canReadProfile ? toDetailedAthlete(athlete) : toSummaryAthlete(athlete),
    );
  });

  routes.get('/gear/:id', (context) => {
    const athlete = authorizeRead(state, context);
    const gear = findById(athlete.bikes, context.req.param('id'), 'gearNotFound');
    return sendJson(context, toDetailedGear(athlete, gear));
  });

  routes.get('/athlete/activities', (context) => {
    const athlete = authorizeRead(state, context);
    const query = listingQuerySchema.safeParse(context.req.query()).data;
    if (!query) throw createStravaError('invalidListingQuery');
    if (query.after && query.after > getUnixTime(Date.now())) {
      throw createStravaError('futureAfter');
    }
    if (query.page === state.faults.failingPageNumber) throw createOutageError();

    const pageSize = Math.min(query.per_page, state.faults.maxPageSize ?? Infinity);
    const activities = listRides(getVisibleRides(athlete), query)
      .slice((query.page - 1) * pageSize, query.page * pageSize)
      .map((ride) => toSummaryActivity(athlete, ride));
    return sendJson(context, activities);
  });

  routes.get('/activities/:id', (context) => {
    const athlete = authorizeRead(state, context);
    const ride = findById(getVisibleRides(athlete), context.req.param('id'), 'activityNotFound');
    return sendJson(context, toDetailedActivity(athlete, ride));
  });

  return routes;
}

function authorizeRead(state: StravaState, context: Context): ConnectedAthlete {
  if (state.faults.isApiUnavailable) throw createOutageError();
  const athlete = findAthleteByAccessToken(state, getBearerToken(context.req));
  if (!athlete) throw createStravaError('invalidAccessToken');
  if (state.faults.isApplicationInactive) throw createStravaError('inactiveApplication');
  enforceRateLimit(state, context);
  return athlete;
}

function getVisibleRides({ grant, rides }: ConnectedAthlete): Ride[] {
  if (grant.scopes.includes('activity:read_all')) return rides;
  if (grant.scopes.includes('activity:read')) return rides.filter((ride) => !ride.isPrivate);
  throw createStravaError('missingScope');
}

/** Both bounds are exclusive. Strava lists oldest first only when `after` is the sole bound. */
function listRides(rides: Ride[], bounds: { after?: number; before?: number }): Ride[] {
  const { after = -Infinity, before = Infinity } = bounds;
  const oldestFirst = rides
    .filter((ride) => getStartSeconds(ride) > after && getStartSeconds(ride) < before)
    .sort((first, second) => getStartSeconds(first) - getStartSeconds(second));
  const isOldestFirst = bounds.after !== undefined && bounds.before === undefined;
  return isOldestFirst ? oldestFirst : oldestFirst.reverse();
}

function getStartSeconds(ride: Ride): number {
  return getUnixTime(toStartDates(ride).start_date);
}
