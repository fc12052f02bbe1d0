/** The one API application that the fake knows. */
export const STRAVA_CLIENT = { id: '424242', secret: 'fake-strava-client-secret' };

// Ids are strings because Strava's can exceed Number.MAX_SAFE_INTEGER.
export interface Athlete {
  id: string;
  firstName: string | null;
  lastName: string | null;
  /** Shown under the name on the consent page. */
  description: string;
  bikes: Gear[];
  rides: Ride[];
  grant: Grant | null;
}

export interface Gear {
  id: string;
  name: string | null;
  /** The part of the gear's total that no stored ride accounts for. */
  initialDistanceM: number;
  isRetired: boolean;
}

export interface Ride {
  id: string;
  gearId: string | null;
  distanceM: number;
  startAt: string;
  utcOffsetSeconds: number;
  sportType: string;
  isPrivate: boolean;
  isStartTimeHidden: boolean;
}

export interface AccessToken {
  value: string;
  expiresAtSeconds: number;
}

export interface Grant {
  scopes: string[];
  refreshToken: string;
  accessToken: AccessToken;
  /** A replaced access token works until it expires. */
  previousAccessTokens: AccessToken[];
}

export interface Faults {
  isRateLimited: boolean;
  isApiUnavailable: boolean;
  isRevokeUnavailable: boolean;
  isApplicationInactive: boolean;
  isClientSecretRejected: boolean;
  isOverAthleteCapacity: boolean;
  /** Caps a listing page below the requested `per_page`. */
  maxPageSize: number | null;
  /** The listing page that responds with an HTML error. */
  failingPageNumber: number | null;
  /** Replaces the six-hour lifetime. At 3,600 or less, every refresh rotates both tokens. */
  accessTokenLifetimeSeconds: number | null;
  /** Replaces the read limit per 15 minutes. The daily limit is ten times as large. */
  readLimit: number | null;
}

export interface WebhookEvent {
  objectType: 'activity' | 'athlete';
  objectId: string;
  aspectType: 'create' | 'update' | 'delete';
  ownerId: string;
  updates: Record<string, string>;
}

export interface UsageWindow {
  /** The number of whole windows since the epoch. */
  index: number;
  requestCount: number;
}

/** Plain JSON, so that it can be stored between runs. */
export interface StravaState {
  lastId: number;
  athletes: Athlete[];
  authorizationCodes: { code: string; athleteId: string; scopes: string[] }[];
  subscription: { id: number; callbackUrl: string } | null;
  lastWebhookEvent: WebhookEvent | null;
  usage: { quarterHour: UsageWindow; day: UsageWindow };
  faults: Faults;
}

export const NO_FAULTS: Readonly<Faults> = {
  isRateLimited: false,
  isApiUnavailable: false,
  isRevokeUnavailable: false,
  isApplicationInactive: false,
  isClientSecretRejected: false,
  isOverAthleteCapacity: false,
  maxPageSize: null,
  failingPageNumber: null,
  accessTokenLifetimeSeconds: null,
  readLimit: null,
};

export function createEmptyState(): StravaState {
  return {
    lastId: 21_000_000_000,
    athletes: [],
    authorizationCodes: [],
    subscription: null,
    lastWebhookEvent: null,
    usage: { quarterHour: { index: 0, requestCount: 0 }, day: { index: 0, requestCount: 0 } },
    faults: NO_FAULTS,
  };
}

export function allocateId(state: StravaState): string {
  state.lastId += 1;
  return String(state.lastId);
}

export function getGearDistanceM(athlete: Athlete, gear: Gear): number {
  return athlete.rides
    .filter((ride) => ride.gearId === gear.id)
    .reduce((totalM, ride) => totalM + ride.distanceM, gear.initialDistanceM);
}
