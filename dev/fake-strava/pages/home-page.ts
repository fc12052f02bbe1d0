import { html } from 'hono/html';

import type { Athlete, Faults, StravaState } from '../state';

import {
  renderCheckbox,
  renderCountField,
  renderExpandableRow,
  renderForm,
  renderTextField,
} from './forms';
import { renderAthleteSummary, renderPage, type Html } from './layout';

export function renderHomePage(state: StravaState): Html {
  return renderPage(
    'Controls',
    html`<p>Choose an athlete to add, edit or delete their rides and bikes.</p>
      <h2>Athletes</h2>
      <div class="card">${state.athletes.map(renderAthleteLink)} ${renderNewAthleteRow()}</div>
      <h2>Faults, for every athlete</h2>
      <div class="card fields">${renderFaultsForm(state.faults)}</div>
      <h2>Webhook</h2>
      <div class="card fields">${renderWebhookForm(state)}</div>`,
  );
}

function renderAthleteLink(athlete: Athlete): Html {
  return html`<a class="row" href="/athletes/${athlete.id}">${renderAthleteSummary(athlete)}</a>`;
}

function renderNewAthleteRow(): Html {
  const form = renderForm({
    method: 'POST',
    path: '/athletes',
    fields: [renderTextField('First name', 'firstName'), renderTextField('Last name', 'lastName')],
    submitLabel: 'Add athlete',
    successMessage: 'Athlete added',
  });
  return renderExpandableRow('New athlete', 'Names may be empty, as on Strava', [form]);
}

function renderFaultsForm(faults: Faults): Html {
  const switches = [
    ['Rate limited: reads answer 429', 'isRateLimited'],
    ['Outage: reads answer 503 in HTML', 'isApiUnavailable'],
    ['Revoking a token answers 503', 'isRevokeUnavailable'],
    ['The application is inactive', 'isApplicationInactive'],
    ['The client secret is rejected', 'isClientSecretRejected'],
    ['No capacity for new athletes', 'isOverAthleteCapacity'],
  ] as const;
  const counts = [
    ['Most rides on a listing page', 'maxPageSize'],
    ['Listing page that fails', 'failingPageNumber'],
    ['Lifetime of new access tokens (seconds)', 'accessTokenLifetimeSeconds'],
    ['Reads allowed per 15 minutes', 'readLimit'],
  ] as const;
  return renderForm({
    method: 'PUT',
    path: '/faults',
    fields: [
      ...switches.map(([label, name]) => renderCheckbox(label, name, faults[name])),
      ...counts.map(([label, name]) => renderCountField(label, name, faults[name])),
    ],
    submitLabel: 'Save faults',
    successMessage: 'Faults saved',
  });
}

function renderWebhookForm({ lastWebhookEvent: event }: StravaState): Html {
  if (!event) return html`<p>No event has been sent yet. Adding a ride sends one.</p>`;
  return renderForm({
    method: 'POST',
    path: '/webhook-events/repeat',
    fields: [html`<p>Last event: ${event.aspectType} ${event.objectType} ${event.objectId}</p>`],
    submitLabel: 'Send it again',
    successMessage: 'Event sent again',
  });
}
