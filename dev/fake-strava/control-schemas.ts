// Request bodies of the control API.

import { z } from 'zod';

const numericId = z.string().regex(/^\d{1,19}$/, 'Expected an id of 1 to 19 digits');
const optionalName = z.string().nullable().default(null);
const optionalCount = z.number().int().positive().nullable();

const rideFields = z.strictObject({
  gearId: z.string().nullable(),
  distanceM: z.number().nonnegative(),
  /** Null or absent means now when adding a ride, and unchanged when editing one. */
  startAt: z.iso.datetime({ offset: true }).nullable(),
  utcOffsetSeconds: z.number().int(),
  sportType: z.string(),
  isPrivate: z.boolean(),
  isStartTimeHidden: z.boolean(),
  sendWebhook: z.boolean(),
});

export const rideChangesSchema = rideFields.partial();

export const newRideSchema = rideChangesSchema
  .required({ gearId: true, distanceM: true })
  .extend({ id: numericId.nullish() });

export const newBikeSchema = z.strictObject({
  name: optionalName,
  initialDistanceM: z.number().nonnegative().default(0),
});

export const bikeChangesSchema = z
  .strictObject({ name: z.string().nullable(), isRetired: z.boolean() })
  .partial();

export const newAthleteSchema = z.strictObject({
  id: numericId.nullish(),
  firstName: optionalName,
  lastName: optionalName,
  description: z.string().default('Test athlete'),
  bikes: z.array(newBikeSchema).default([]),
});

export const webhookOptionSchema = z.strictObject({ sendWebhook: z.boolean().default(true) });

export const webhookEventSchema = z.strictObject({
  objectType: z.enum(['activity', 'athlete']),
  objectId: numericId,
  aspectType: z.enum(['create', 'update', 'delete']),
  ownerId: numericId,
  updates: z.record(z.string(), z.string()).default({}),
});

export const faultsSchema = z
  .strictObject({
    isRateLimited: z.boolean(),
    isApiUnavailable: z.boolean(),
    isRevokeUnavailable: z.boolean(),
    isApplicationInactive: z.boolean(),
    isClientSecretRejected: z.boolean(),
    isOverAthleteCapacity: z.boolean(),
    maxPageSize: optionalCount,
    failingPageNumber: optionalCount,
    accessTokenLifetimeSeconds: optionalCount,
    readLimit: optionalCount,
  })
  .partial();

export type NewAthlete = z.input<typeof newAthleteSchema>;
export type NewGear = z.input<typeof newBikeSchema>;
export type NewRide = z.input<typeof newRideSchema>;
export type RideChanges = z.input<typeof rideChangesSchema>;
export type WebhookOption = z.input<typeof webhookOptionSchema>;
export type NewWebhookEvent = z.input<typeof webhookEventSchema>;
