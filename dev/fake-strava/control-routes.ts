// The JSON API through which tests and the control pages change the fake's data.

import { setTimeout } from 'node:timers/promises';

import { Hono, type Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';

import {
  bikeChangesSchema,
  faultsSchema,
  newAthleteSchema,
  newBikeSchema,
  newRideSchema,
  rideChangesSchema,
  webhookEventSchema,
  webhookOptionSchema,
  type RideChanges,
} from './control-schemas';
import { findById } from './errors';
import {
  allocateId,
  NO_FAULTS,
  type Athlete,
  type Gear,
  type Ride,
  type StravaState,
} from './state';
import { createActivityEvent, createDeauthorizationEvent, deliverWebhookEvent } from './webhooks';

export function createControlRoutes(state: StravaState): Hono {
  const routes = new Hono();
  const getAthlete = (id: string) => findById(state.athletes, id, 'athleteNotFound');

  routes.post('/athletes', async (context) => {
    const { id, bikes, ...profile } = await parseBody(context, newAthleteSchema);
    requireUnusedId(state.athletes, id);
    const athlete: Athlete = {
      ...profile,
      id: id ?? allocateId(state),
      bikes: bikes.map((bike) => createGear(state, bike)),
      rides: [],
      grant: null,
    };
    state.athletes.push(athlete);
    return context.json(athlete);
  });

  routes.delete('/athletes/:athleteId/grant', async (context) => {
    const athlete = getAthlete(context.req.param('athleteId'));
    const { sendWebhook } = await parseBody(context, webhookOptionSchema);
    athlete.grant = null;
    if (sendWebhook) await deliverWebhookEvent(state, createDeauthorizationEvent(athlete));
    return context.json(athlete);
  });

  routes.post('/athletes/:athleteId/bikes', async (context) => {
    const athlete = getAthlete(context.req.param('athleteId'));
    const gear = createGear(state, await parseBody(context, newBikeSchema));
    athlete.bikes.push(gear);
    return context.json(gear);
  });

  routes.patch('/athletes/:athleteId/bikes/:gearId', async (context) => {
    const athlete = getAthlete(context.req.param('athleteId'));
    const gear = findById(athlete.bikes, context.req.param('gearId'), 'gearNotFound');
    Object.assign(gear, await parseBody(context, bikeChangesSchema));
    return context.json(gear);
  });

  routes.post('/athletes/:athleteId/rides', async (context) => {
    const athlete = getAthlete(context.req.param('athleteId'));
    const { id, startAt, sendWebhook = true, ...fields } = await parseBody(context, newRideSchema);
    requireUnusedId(athlete.rides, id);
    const ride: Ride = {
      id: id ?? allocateId(state),
      startAt: startAt ?? (await waitForWholeSecond()).toISOString(),
      utcOffsetSeconds: 0,
      sportType: 'Ride',
      isPrivate: false,
      isStartTimeHidden: false,
      ...fields,
    };
    athlete.rides.push(ride);
    if (sendWebhook) await deliverWebhookEvent(state, createActivityEvent('create', athlete, ride));
    return context.json(ride);
  });

  routes.patch('/athletes/:athleteId/rides/:rideId', async (context) => {
    const athlete = getAthlete(context.req.param('athleteId'));
    const ride = findById(athlete.rides, context.req.param('rideId'), 'activityNotFound');
    const { startAt, sendWebhook, ...changes } = await parseBody(context, rideChangesSchema);
    const updates = getAnnouncedUpdates(ride, changes);
    Object.assign(ride, changes, { startAt: startAt ?? ride.startAt });
    if (sendWebhook ?? Object.keys(updates).length > 0) {
      await deliverWebhookEvent(state, createActivityEvent('update', athlete, ride, updates));
    }
    return context.json(ride);
  });

  routes.delete('/athletes/:athleteId/rides/:rideId', async (context) => {
    const athlete = getAthlete(context.req.param('athleteId'));
    const ride = findById(athlete.rides, context.req.param('rideId'), 'activityNotFound');
    const { sendWebhook } = await parseBody(context, webhookOptionSchema);
    athlete.rides = athlete.rides.filter((other) => other !== ride);
    if (sendWebhook) await deliverWebhookEvent(state, createActivityEvent('delete', athlete, ride));
    return context.json(ride);
  });

  routes.put('/faults', async (context) => {
    state.faults = { ...NO_FAULTS, ...(await parseBody(context, faultsSchema)) };
    return context.json(state.faults);
  });

  routes.post('/webhook-events', async (context) => {
    const event = await parseBody(context, webhookEventSchema);
    await deliverWebhookEvent(state, event);
    return context.json(event);
  });

  routes.post('/webhook-events/repeat', async (context) => {
    const event = state.lastWebhookEvent;
    if (!event) throw new HTTPException(409, { message: 'No webhook event has been sent yet' });
    await deliverWebhookEvent(state, event);
    return context.json(event);
  });

  return routes;
}

async function parseBody<Body>(context: Context, schema: z.ZodType<Body>): Promise<Body> {
  const result = schema.safeParse(await context.req.json().catch(() => undefined));
  if (!result.success) throw new HTTPException(422, { message: z.prettifyError(result.error) });
  return result.data;
}

function requireUnusedId(items: { id: string }[], id: string | null | undefined): void {
  if (items.some((item) => item.id === id)) {
    throw new HTTPException(409, { message: `id ${id} is already in use` });
  }
}

function createGear(state: StravaState, fields: Pick<Gear, 'name' | 'initialDistanceM'>): Gear {
  return { id: `b${allocateId(state)}`, isRetired: false, ...fields };
}

/**
 * Strava's dates have no fraction of a second. Rounding "now" in either direction could reorder a
 * ride and a service logged just before or after it, so the request waits for the next second.
 */
async function waitForWholeSecond(): Promise<Date> {
  const nextSecondMs = Math.ceil(Date.now() / 1000) * 1000;
  while (Date.now() <= nextSecondMs) await setTimeout(nextSecondMs + 1 - Date.now());
  return new Date(nextSecondMs);
}

/** Strava announces a new type or privacy, but not a crop or a change of bike. */
function getAnnouncedUpdates(ride: Ride, changes: RideChanges): Record<string, string> {
  const { sportType = ride.sportType, isPrivate = ride.isPrivate } = changes;
  const updates: Record<string, string> = {};
  if (sportType !== ride.sportType) updates.type = sportType;
  if (isPrivate !== ride.isPrivate) updates.private = String(isPrivate);
  return updates;
}
