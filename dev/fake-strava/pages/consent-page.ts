import { html } from 'hono/html';

import { REQUIRED_SCOPE, SCOPE_DESCRIPTIONS } from '../scopes';
import type { Athlete } from '../state';

import { renderAthleteSummary, renderPage, type Html } from './layout';

export function renderConsentPage(athletes: Athlete[], requestedScopes: string[]): Html {
  return renderPage(
    'Authorize Quietlink',
    html`<p>This page stands in for Strava during development. No real account is involved.</p>
      <form method="post">
        <h2>Quietlink will be able to</h2>
        <div class="card">${requestedScopes.map(renderScope)}</div>
        <h2>Continue as</h2>
        <div class="card">${athletes.map(renderAthleteButton)}</div>
        <button class="secondary">Cancel</button>
      </form>`,
  );
}

function renderScope(scope: string): Html {
  return html`<label class="row checkbox">
    <input
      type="checkbox"
      name="scope"
      value="${scope}"
      checked
      ${scope === REQUIRED_SCOPE && 'disabled'}
    />
    ${SCOPE_DESCRIPTIONS.get(scope)}
  </label>`;
}

function renderAthleteButton(athlete: Athlete): Html {
  return html`<button class="row" name="athlete_id" value="${athlete.id}">
    ${renderAthleteSummary(athlete)}
  </button>`;
}
