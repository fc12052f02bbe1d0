/* Light and neutral, so that these pages are mistaken for neither Strava nor the app. */
:root {
  --text: #1d2030;
  --muted: #585d70;
  --border: #d9dbe4;
  --accent: #2f4f9e;
  --accent-background: #e8edf9;
  --danger: #b3261e;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 480px;
  margin: 0 auto;
  padding: 4px 16px 32px;
  background: #f4f5f8;
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
header a {
  padding: 12px 0;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
h1 {
  margin: 12px 0 4px;
  font-size: 24px;
}
h2 {
  margin: 24px 0 8px;
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
p,
small,
label {
  color: var(--muted);
  font-size: 14px;
}
strong {
  font-weight: 600;
}
a {
  color: var(--accent);
}
label {
  display: grid;
  gap: 4px;
}
input,
select,
button {
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: white;
  color: var(--text);
  font:
    16px system-ui,
    sans-serif;
}
button,
summary {
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.6;
}
.secondary {
  margin-top: 16px;
}
.tag {
  padding: 3px 10px;
  border-radius: 12px;
  background: #fdf0c8;
  color: #664d03;
  font-size: 13px;
}
.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: white;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  border: 0;
  border-radius: 0;
  color: var(--text);
  text-align: left;
  text-decoration: none;
}
.card:not(.fields) > * + * {
  border-top: 1px solid var(--border);
}
:is(a, button, summary).row:hover {
  background: var(--accent-background);
}
:is(a, button, summary).row::after {
  content: '';
  width: 7px;
  height: 7px;
  margin-right: 4px;
  border: solid var(--muted);
  border-width: 2px 2px 0 0;
  rotate: 45deg;
}
details[open] > summary.row::after {
  rotate: 135deg;
}
.summary {
  display: grid;
  flex: 1;
  gap: 2px;
  overflow-wrap: anywhere;
}
.avatar {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--accent-background);
  color: var(--accent);
  font-size: 14px;
  font-weight: 600;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  color: var(--text);
  font-size: 15px;
}
.checkbox input {
  flex: none;
  width: 20px;
  min-height: 20px;
  accent-color: var(--accent);
}
.fields,
form[data-method] {
  display: grid;
  gap: 8px;
}
.fields {
  padding: 14px;
}
form[data-method] :is(.row, .fields) {
  padding: 6px 0;
}
form[data-method] button {
  border-color: var(--accent);
  background: var(--accent);
  color: white;
  font-weight: 600;
}
form[data-method='DELETE'] button {
  border-color: var(--danger);
  background: white;
  color: var(--danger);
}
[role='alert'] {
  color: var(--danger);
  white-space: pre-line;
}
[role='status'] {
  position: fixed;
  bottom: 24px;
  left: 50%;
  padding: 10px 18px;
  border-radius: 8px;
  background: var(--text);
  color: white;
  translate: -50%;
  animation: fade-out 0.3s 3s forwards;
  pointer-events: none;
}
:is([role='alert'], [role='status']):empty {
  display: none;
}
@keyframes fade-out {
  to {
    opacity: 0;
  }
}
