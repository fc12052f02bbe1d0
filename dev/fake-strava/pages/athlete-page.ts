import { compareDesc } from 'date-fns/compareDesc';
import { format } from 'date-fns/format';
import { html } from 'hono/html';

import { getGearDistanceM, type Athlete, type Gear, type Ride } from '../state';

import {
  renderCheckbox,
  renderDateTimeField,
  renderDistanceField,
  renderExpandableRow,
  renderForm,
  renderSelect,
  renderTextField,
} from './forms';
import { formatAthleteName, renderPage, type Html } from './layout';

const DEFAULT_RIDE_DISTANCE_M = 30_000;
const SPORT_TYPES = ['Ride', 'GravelRide', 'MountainBikeRide', 'EBikeRide', 'VirtualRide', 'Run'];

export function renderAthletePage(athlete: Athlete): Html {
  const rides = athlete.rides.toSorted((first, second) =>
    compareDesc(first.startAt, second.startAt),
  );
  return renderPage(
    formatAthleteName(athlete),
    html`<p><a href="/">All athletes and faults</a></p>
      <h2>Add a ride</h2>
      <div class="card fields">${renderNewRideForm(athlete, rides[0])}</div>
      <h2>Bikes</h2>
      <div class="card">
        ${athlete.bikes.map((gear) => renderBikeRow(athlete, gear))} ${renderNewBikeRow(athlete)}
      </div>
      <h2>Quietlink's access</h2>
      <div class="card fields">${renderAccessForm(athlete)}</div>
      <h2>Rides</h2>
      <div class="card">
        ${rides.map((ride) => renderRideRow(athlete, ride))}
        ${rides.length === 0 && html`<p class="row">No rides yet.</p>`}
      </div>`,
  );
}

function renderNewRideForm(athlete: Athlete, latestRide: Ride | undefined): Html {
  return renderForm({
    method: 'POST',
    path: `/athletes/${athlete.id}/rides`,
    fields: [
      renderBikeSelect(athlete, latestRide?.gearId ?? athlete.bikes[0]?.id ?? null),
      renderDistanceField('Distance (km)', 'distanceM', DEFAULT_RIDE_DISTANCE_M),
      renderDateTimeField('Start (empty means right now)', 'startAt'),
      renderExpandableRow('More options', 'Sport, privacy and activity id', [
        ...renderRideOptions({ sportType: 'Ride', isPrivate: false, isStartTimeHidden: false }),
        renderTextField('Activity id (leave empty for the next one)', 'id'),
      ]),
      renderWebhookCheckbox(),
    ],
    submitLabel: 'Add ride',
    successMessage: 'Ride added',
  });
}

function renderRideRow(athlete: Athlete, ride: Ride): Html {
  const path = `/athletes/${athlete.id}/rides/${ride.id}`;
  const gear = athlete.bikes.find(({ id }) => id === ride.gearId);
  const editForm = renderForm({
    method: 'PATCH',
    path,
    fields: [
      renderBikeSelect(athlete, ride.gearId),
      renderDistanceField('Distance (km)', 'distanceM', ride.distanceM),
      renderDateTimeField('New start (leave empty to keep it)', 'startAt'),
      ...renderRideOptions(ride),
      renderWebhookCheckbox(),
    ],
    submitLabel: 'Save ride',
    successMessage: 'Ride saved',
  });
  const deleteForm = renderForm({
    method: 'DELETE',
    path,
    fields: [renderWebhookCheckbox()],
    submitLabel: 'Delete ride',
    successMessage: 'Ride deleted',
  });
  return renderExpandableRow(
    `${formatDistance(ride.distanceM)} · ${gear ? formatBikeName(gear) : 'No bike'}`,
    `${format(ride.startAt, 'EEE d MMM, HH:mm')} · ${ride.sportType}`,
    [editForm, deleteForm],
  );
}

function renderRideOptions(
  ride: Pick<Ride, 'sportType' | 'isPrivate' | 'isStartTimeHidden'>,
): Html[] {
  const sportOptions = SPORT_TYPES.map((value) => ({ value, label: value }));
  return [
    renderSelect('Sport', 'sportType', sportOptions, ride.sportType),
    renderCheckbox('Private', 'isPrivate', ride.isPrivate),
    renderCheckbox('Hide the start time', 'isStartTimeHidden', ride.isStartTimeHidden),
  ];
}

function renderBikeRow(athlete: Athlete, gear: Gear): Html {
  const form = renderForm({
    method: 'PATCH',
    path: `/athletes/${athlete.id}/bikes/${gear.id}`,
    fields: [
      renderTextField('Name', 'name', gear.name),
      renderCheckbox('Retired', 'isRetired', gear.isRetired),
    ],
    submitLabel: 'Save bike',
    successMessage: 'Bike saved',
  });
  const distance = formatDistance(getGearDistanceM(athlete, gear));
  const subtitle = gear.isRetired ? `${distance} · retired` : distance;
  return renderExpandableRow(formatBikeName(gear), subtitle, [form]);
}

function renderNewBikeRow(athlete: Athlete): Html {
  const form = renderForm({
    method: 'POST',
    path: `/athletes/${athlete.id}/bikes`,
    fields: [
      renderTextField('Name', 'name'),
      renderDistanceField('Ridden so far (km)', 'initialDistanceM', 0),
    ],
    submitLabel: 'Add bike',
    successMessage: 'Bike added',
  });
  return renderExpandableRow('New bike', 'Appears in Quietlink under Import', [form]);
}

function renderAccessForm({ id, grant }: Athlete): Html {
  if (!grant) return html`<p>Not connected. Sign in to Quietlink as this athlete to connect.</p>`;
  return renderForm({
    method: 'DELETE',
    path: `/athletes/${id}/grant`,
    fields: [html`<p>Granted: ${grant.scopes.join(', ')}</p>`, renderWebhookCheckbox()],
    submitLabel: 'Withdraw access',
    successMessage: 'Access withdrawn',
  });
}

function renderBikeSelect(athlete: Athlete, gearId: string | null): Html {
  const options = athlete.bikes.map((gear) => ({ value: gear.id, label: formatBikeName(gear) }));
  return renderSelect(
    'Bike',
    'gearId',
    [...options, { value: '', label: 'No bike' }],
    gearId ?? '',
  );
}

function renderWebhookCheckbox(): Html {
  return renderCheckbox('Send a webhook event', 'sendWebhook', true);
}

function formatBikeName(gear: Gear): string {
  return gear.name ?? 'Unnamed bike';
}

function formatDistance(distanceM: number): string {
  return `${(distanceM / 1000).toLocaleString('en', { maximumFractionDigits: 1 })} km`;
}
