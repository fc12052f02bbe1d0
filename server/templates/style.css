:root {
  color-scheme: dark;
  --screen-background: #161826;
  --card-background: #232532;
  --inset-background: #1c1e2c;
  --card-border: #3f424d;
  --control-border: rgb(255 255 255 / 17%);
  --text-primary: #e9e9ed;
  --text-secondary: #a1a5b8;
  --brand: #9f93e4;
  --brand-text: #d2cefd;
  --status-ok: #7cbf8e;
  --status-due: #d8a657;
  --status-critical: #e8877d;
  --strava: #fc5200;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 28px;
  max-width: 34rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 32px 16px 16px;
  background: var(--screen-background);
  color: var(--text-secondary);
  font: 0.9375rem/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--text-primary);
  font-size: 1.25rem;
  font-weight: 500;
}

header svg {
  border: 1px solid var(--brand);
  border-radius: 12px;
  box-shadow: 0 0 18px rgb(159 147 228 / 25%);
  fill: var(--brand);
}

main, form, .card, ul {
  display: grid;
  gap: 12px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: auto;
  font-size: 0.8125rem;
}

footer a {
  padding: 13px 12px;
  text-decoration: none;
}

h1, h2, strong, label {
  color: var(--text-primary);
  font-weight: 500;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

h1 + p {
  margin-bottom: 8px;
}

h2 {
  font-size: 1rem;
  font-weight: 600;
}

a {
  color: var(--brand-text);
  text-underline-offset: 3px;
}

ul {
  gap: 8px;
  padding-left: 18px;
}

li::marker {
  color: var(--brand);
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

.card {
  padding: 15px;
  border: 1px solid var(--card-border);
  border-radius: 10px;
  background: var(--card-background);
}

.tag {
  justify-self: start;
  padding: 3px 8px;
  border-radius: 6px;
  background: color-mix(in srgb, currentcolor 13%, transparent);
  font-size: 0.75rem;
  font-weight: 600;
}

.ok {
  color: var(--status-ok);
}

.warning {
  color: var(--status-due);
}

.field-error {
  color: var(--status-critical);
  font-size: 0.8125rem;
}

.caption {
  font-size: 0.8125rem;
  text-align: center;
}

input, .button {
  width: 100%;
  min-height: 48px;
  padding: 8px 14px;
  border: 1px solid var(--control-border);
  border-radius: 8px;
  color: var(--text-primary);
  font: inherit;
}

input {
  background: var(--inset-background);
  /* iOS zooms the page when a focused field's text is under 16px. */
  font-size: 1rem;
  letter-spacing: 0.08em;
}

input[aria-invalid] {
  border-color: var(--status-critical);
  outline-color: var(--status-critical);
}

.button {
  display: grid;
  place-items: center;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.button.strava {
  border: 0;
  background: var(--strava);
  color: #fff;
  /* White on Strava's orange has enough contrast only as large bold text. */
  font-size: 1.1875rem;
  font-weight: 700;
}

.button.destructive {
  border: 0;
  background: var(--status-critical);
  color: var(--screen-background);
}
