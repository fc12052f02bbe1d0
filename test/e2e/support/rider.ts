import type { StravaControlClient } from '../../../dev/fake-strava/control-client';
import type { NewRide, RideChanges, WebhookOption } from '../../../dev/fake-strava/control-schemas';
import type { Athlete, Ride } from '../../../dev/fake-strava/state';
import type { ApiSession, Bike, NewBike } from '../../../dev/sample-data/api-session';

/**
 * A fake Strava athlete with a Quietlink account. The ride methods return once the server has
 * processed their webhook event, if they send one.
 */
export class Rider {
  constructor(
    readonly athlete: Athlete,
    readonly api: ApiSession,
    private readonly strava: StravaControlClient,
  ) {}

  /** Adds a bike on Strava and imports it. `api.createBike` gives an unlinked one. */
  async importBike({ name = 'Road Bike', odometerM, chain }: NewBike = {}): Promise<Bike> {
    const gear = await this.strava.addBike(this.athlete.id, {
      name,
      initialDistanceM: odometerM ?? 0,
    });
    return this.api.createBike({ name, chain, stravaGearId: gear.id });
  }

  /** Adds a Strava ride that starts now, unless `startAt` is given. */
  async addRide(bike: Bike, fields: Omit<NewRide, 'gearId'>): Promise<Ride> {
    if (!bike.stravaGearId) throw new Error(`${bike.name} is not linked to Strava; use importBike`);
    const ride = await this.strava.addRide(this.athlete.id, {
      gearId: bike.stravaGearId,
      ...fields,
    });
    await this.api.waitForStravaSync();
    return ride;
  }

  /** A new distance or bike sends no event by default, so it shows only after a Strava sync. */
  async editRide(ride: Ride, changes: RideChanges): Promise<void> {
    await this.strava.editRide(this.athlete.id, ride.id, changes);
    await this.api.waitForStravaSync();
  }

  async deleteRide(ride: Ride, option?: WebhookOption): Promise<void> {
    await this.strava.deleteRide(this.athlete.id, ride.id, option);
    await this.api.waitForStravaSync();
  }
}
