// Forms that static/control-forms.js sends to the control API as JSON.

import { html } from 'hono/html';

import type { Html } from './layout';

interface ControlForm {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  fields: Html[];
  submitLabel: string;
  successMessage: string;
}

export function renderForm({
  method,
  path,
  fields,
  submitLabel,
  successMessage,
}: ControlForm): Html {
  return html`<form
    action="/control${path}"
    data-method="${method}"
    data-success-message="${successMessage}"
  >
    ${fields}
    <p role="alert"></p>
    <button>${submitLabel}</button>
  </form>`;
}

export function renderTextField(label: string, name: string, value: string | null = null): Html {
  return html`<label>${label}<input name="${name}" value="${value}" /></label>`;
}

export function renderCountField(label: string, name: string, value: number | null): Html {
  return html`<label
    >${label}<input type="number" name="${name}" value="${value}" min="1"
  /></label>`;
}

/** Shows kilometres and sends metres. */
export function renderDistanceField(label: string, name: string, distanceM: number): Html {
  return html`<label>
    ${label}
    <input
      type="number"
      name="${name}"
      value="${distanceM / 1000}"
      data-scale="1000"
      min="0"
      step="any"
      required
    />
  </label>`;
}

export function renderDateTimeField(label: string, name: string): Html {
  return html`<label>${label}<input type="datetime-local" name="${name}" /></label>`;
}

export function renderCheckbox(label: string, name: string, isChecked: boolean): Html {
  return html`<label class="checkbox">
    <input type="checkbox" name="${name}" ${isChecked && 'checked'} />${label}
  </label>`;
}

export function renderSelect(
  label: string,
  name: string,
  options: { value: string; label: string }[],
  selectedValue: string,
): Html {
  const optionElements = options.map(
    (option) =>
      html`<option value="${option.value}" ${option.value === selectedValue && 'selected'}>
        ${option.label}
      </option>`,
  );
  return html`<label>
    ${label}
    <select name="${name}">
      ${optionElements}
    </select>
  </label>`;
}

export function renderExpandableRow(title: string, subtitle: string, content: Html[]): Html {
  return html`<details>
    <summary class="row">
      <span class="summary"><strong>${title}</strong><small>${subtitle}</small></span>
    </summary>
    <div class="fields">${content}</div>
  </details>`;
}
