// Sends each control form to the JSON API, then reloads the page to show the result.

const MESSAGE_KEY = 'successMessage';

function readFieldValue(field) {
  if (field.type === 'checkbox') return field.checked;
  if (field.value.trim() === '') return null;
  if (field.type === 'number') return Math.round(field.valueAsNumber * (field.dataset.scale ?? 1));
  if (field.type === 'datetime-local') return new Date(field.value).toISOString();
  return field.value.trim();
}

async function submitForm(form) {
  const fields = [...form.querySelectorAll('[name]')];
  const body = Object.fromEntries(fields.map((field) => [field.name, readFieldValue(field)]));
  const response = await fetch(form.action, {
    method: form.dataset.method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(await response.text());
  sessionStorage.setItem(MESSAGE_KEY, form.dataset.successMessage);
  location.reload();
}

for (const form of document.querySelectorAll('form[data-method]')) {
  const button = form.querySelector('button');
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    button.disabled = true;
    submitForm(form).catch((error) => {
      form.querySelector('[role=alert]').textContent = error.message;
      button.disabled = false;
    });
  });
}

document.querySelector('[role=status]').textContent = sessionStorage.getItem(MESSAGE_KEY);
sessionStorage.removeItem(MESSAGE_KEY);
