import type {
  NewAthlete,
  NewGear,
  NewRide,
  NewWebhookEvent,
  RideChanges,
  WebhookOption,
} from './control-schemas';
import type { Athlete, Faults, Gear, Ride, WebhookEvent } from './state';

/** Calls the fake Strava's control API. A call returns once its webhook event is delivered. */
export class StravaControlClient {
  constructor(private readonly stravaUrl: string) {}

  createAthlete(athlete: NewAthlete): Promise<Athlete> {
    return this.sendRequest('POST', '/athletes', athlete);
  }

  withdrawAccess(athleteId: string, option: WebhookOption = {}): Promise<Athlete> {
    return this.sendRequest('DELETE', `/athletes/${athleteId}/grant`, option);
  }

  addBike(athleteId: string, bike: NewGear): Promise<Gear> {
    return this.sendRequest('POST', `/athletes/${athleteId}/bikes`, bike);
  }

  addRide(athleteId: string, ride: NewRide): Promise<Ride> {
    return this.sendRequest('POST', `/athletes/${athleteId}/rides`, ride);
  }

  /** As on Strava, a new distance or bike sends no webhook event, unless `sendWebhook` is true. */
  editRide(athleteId: string, rideId: string, changes: RideChanges): Promise<Ride> {
    return this.sendRequest('PATCH', `/athletes/${athleteId}/rides/${rideId}`, changes);
  }

  deleteRide(athleteId: string, rideId: string, option: WebhookOption = {}): Promise<Ride> {
    return this.sendRequest('DELETE', `/athletes/${athleteId}/rides/${rideId}`, option);
  }

  /** Replaces all faults, for every athlete. `{}` clears them. */
  setFaults(faults: Partial<Faults>): Promise<Faults> {
    return this.sendRequest('PUT', '/faults', faults);
  }

  /** Sends an event without changing any data, as a forged or late event would. */
  sendWebhookEvent(event: NewWebhookEvent): Promise<WebhookEvent> {
    return this.sendRequest('POST', '/webhook-events', event);
  }

  private async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(`${this.stravaUrl}/control${path}`, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(
        `${method} ${response.url} returned ${response.status}: ${await response.text()}`,
      );
    }
    return response.json();
  }
}
