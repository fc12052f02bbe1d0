import { randomUUID } from 'node:crypto';

import { getUnixTime } from 'date-fns/getUnixTime';
import { Hono } from 'hono';
import { stringify } from 'lossless-json';

import { createStravaError } from './errors';
import { requireClient } from './grants';
import { allocateId, type Athlete, type Ride, type StravaState, type WebhookEvent } from './state';

// Above Strava's 2 seconds, so that CPU load neither repeats nor drops an event in a test run.
const CALLBACK_TIMEOUT_MS = 15_000;
const MAX_DELIVERY_ATTEMPTS = 3;

export function createSubscriptionRoutes(state: StravaState): Hono {
  const routes = new Hono();

  routes.post('/', async (context) => {
    const form = await context.req.parseBody();
    requireClient(state, form);
    if (state.subscription) throw createStravaError('duplicateSubscription');
    const callbackUrl = String(form.callback_url);
    const isVerified = await verifyCallback(callbackUrl, String(form.verify_token)).catch(
      () => false,
    );
    if (!isVerified) throw createStravaError('unverifiableCallback');
    state.subscription = { id: Number(allocateId(state)), callbackUrl };
    return context.json({ id: state.subscription.id }, 201);
  });

  routes.get('/', (context) => {
    requireClient(state, context.req.query());
    const { subscription } = state;
    return context.json(
      subscription ? [{ id: subscription.id, callback_url: subscription.callbackUrl }] : [],
    );
  });

  routes.delete('/:id', (context) => {
    requireClient(state, context.req.query());
    if (state.subscription?.id !== Number(context.req.param('id'))) {
      throw createStravaError('subscriptionNotFound');
    }
    state.subscription = null;
    return context.body(null, 204);
  });

  return routes;
}

async function verifyCallback(callbackUrl: string, verifyToken: string): Promise<boolean> {
  const challenge = randomUUID();
  const url = new URL(callbackUrl);
  url.searchParams.set('hub.mode', 'subscribe');
  url.searchParams.set('hub.challenge', challenge);
  url.searchParams.set('hub.verify_token', verifyToken);
  const response = await fetch(url, { signal: AbortSignal.timeout(CALLBACK_TIMEOUT_MS) });
  return response.status === 200 && (await response.json())['hub.challenge'] === challenge;
}

export function createActivityEvent(
  aspectType: WebhookEvent['aspectType'],
  athlete: Athlete,
  ride: Ride,
  updates: WebhookEvent['updates'] = {},
): WebhookEvent {
  return { objectType: 'activity', objectId: ride.id, aspectType, ownerId: athlete.id, updates };
}

export function createDeauthorizationEvent(athlete: Athlete): WebhookEvent {
  return {
    objectType: 'athlete',
    objectId: athlete.id,
    aspectType: 'update',
    ownerId: athlete.id,
    updates: { authorized: 'false' },
  };
}

/** As on Strava, an event is lost without a subscription or after three failed attempts. */
export async function deliverWebhookEvent(state: StravaState, event: WebhookEvent): Promise<void> {
  const { subscription } = state;
  if (!subscription) return;
  state.lastWebhookEvent = event;
  const body = stringify({
    object_type: event.objectType,
    object_id: BigInt(event.objectId),
    aspect_type: event.aspectType,
    updates: event.updates,
    owner_id: BigInt(event.ownerId),
    subscription_id: subscription.id,
    event_time: getUnixTime(Date.now()),
  });

  for (let attempt = 1; attempt <= MAX_DELIVERY_ATTEMPTS; attempt += 1) {
    const response = await fetch(subscription.callbackUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body,
      signal: AbortSignal.timeout(CALLBACK_TIMEOUT_MS),
    }).catch(() => null);
    if (response?.status === 200) return;
  }
}
