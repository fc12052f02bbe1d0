import { html } from 'hono/html';

import type { Athlete } from '../state';

export type Html = ReturnType<typeof html>;

export function renderPage(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Fake Strava</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/static/styles.css" />
        <script type="module" src="/static/control-forms.js"></script>
      </head>
      <body>
        <header><a href="/">Fake Strava</a><span class="tag">Test stand-in</span></header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <p role="status"></p>
      </body>
    </html>`;
}

export function formatAthleteName(athlete: Athlete): string {
  return [athlete.firstName, athlete.lastName].filter(Boolean).join(' ') || 'Unnamed athlete';
}

export function renderAthleteSummary(athlete: Athlete): Html {
  return html`<span class="avatar" aria-hidden="true"
      >${athlete.firstName?.[0]}${athlete.lastName?.[0]}</span
    >
    <span class="summary">
      <strong>${formatAthleteName(athlete)}</strong>
      <small>${athlete.description}</small>
    </span>`;
}
