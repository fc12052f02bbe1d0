import { screen } from '@testing-library/react-native';

import { buildAccount, buildBike, buildChain, buildReminder, getDaysAgo } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { advanceTime, enterText, pickDate, pressControl } from '@test/renderApp';
import { renderReminders, SAVE_REMINDER_ROUTE } from '@test/renderReminders';

const milesAccount = buildAccount({ user: { ...buildAccount().user, unit: 'mi' } });

async function openNewReminder(account = buildAccount()) {
  const app = await renderReminders(buildBike(), account);
  await pressControl('Add reminder');
  return app;
}

async function openExistingReminder() {
  const app = await renderReminders(buildBike({ reminders: [buildReminder()] }));
  await pressControl(/Last done/);
  return app;
}

async function pickLastDoneDate(timestamp) {
  await pickDate('Last done', new Date(timestamp));
  await advanceTime();
}

test('a new reminder is saved with the defaults of the chosen type', async () => {
  const { listSavedReminders } = await openNewReminder();

  await pressControl('Sealant', 'radio');
  await pressControl('Save reminder');

  expect(listSavedReminders()).toEqual([
    { type: 'sealant', label: null, useDistance: false, useTime: true, days: 90 },
  ]);
});

test('a label is shown beside the type', async () => {
  await openNewReminder();

  await enterText('Label (optional)', 'Front');
  await pressControl('Save reminder');

  expect(screen.getByText('Brake pads · Front')).toBeOnTheScreen();
});

test('a default distance is a round number in miles too', async () => {
  await openNewReminder(milesAccount);

  expect(screen.getByLabelText('Distance limit')).toHaveDisplayValue('300');
});

test('a distance is typed in the user’s unit', async () => {
  const { listSavedReminders } = await openNewReminder(milesAccount);

  await enterText('Distance limit', '100');
  await pressControl('Save reminder');

  expect(listSavedReminders()).toMatchObject([{ distanceM: 160_934 }]);
});

test('a switch that is turned off and on again keeps its value', async () => {
  await openExistingReminder();
  await enterText('Time limit', '45');

  await pressControl('By time', 'switch');
  await pressControl('By time', 'switch');

  expect(screen.getByLabelText('Time limit')).toHaveDisplayValue('45');
});

test('switching off an invalid limit lets the reminder be saved', async () => {
  const { listSavedReminders } = await openExistingReminder();
  await enterText('Time limit', '0');
  await pressControl('Save reminder');

  await pressControl('By time', 'switch');
  await pressControl('Save reminder');

  expect(listSavedReminders()).toEqual([
    { type: 'brake_pads', label: null, useDistance: true, distanceM: 500_000, useTime: false },
  ]);
});

test('with both switches off, saving shows why and sends nothing', async () => {
  const { listSavedReminders } = await openExistingReminder();

  await pressControl('By distance', 'switch');
  await pressControl('By time', 'switch');
  await pressControl('Save reminder');

  expect(screen.getByText('Switch on distance, time or both')).toBeOnTheScreen();
  expect(listSavedReminders()).toEqual([]);
});

test('the distance since is asked for a date before the ride history', async () => {
  await openNewReminder();

  await pickLastDoneDate(getDaysAgo(120));

  expect(screen.getByLabelText(/^Distance since/)).toBeOnTheScreen();
});

test('the distance since is not asked for a date within the ride history', async () => {
  await openNewReminder();

  await pickLastDoneDate(getDaysAgo(20));

  expect(screen.queryByLabelText(/^Distance since/)).toBeNull();
});

test('a paused degrease reminder has no date field', async () => {
  await openNewReminder();

  await pressControl('Degrease', 'radio');

  expect(screen.queryByText('Last done')).toBeNull();
});

test('a logged degrease is shown with the way to change its date', async () => {
  const reminder = buildReminder({ type: 'degrease' });
  const chain = buildChain({ kind: 'oil', lastDegreasedAt: reminder.lastDoneAt });
  await renderReminders(buildBike({ chains: [chain], reminders: [reminder] }));

  await pressControl(/Last done/);

  expect(screen.getByText(/^From Chain A’s entry on the timeline/)).toBeOnTheScreen();
});

test('cancelling asks before a changed type is discarded', async () => {
  await openExistingReminder();
  await pressControl('Battery', 'radio');

  await pressControl('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a refused save shows why and keeps the input', async () => {
  const { server } = await openNewReminder();
  server.handlers[SAVE_REMINDER_ROUTE] = () => createErrorResponse(422, 'limit_reached');
  await enterText('Time limit', '45');

  await pressControl('Save reminder');

  expect(screen.getByText(/reached the limit/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Time limit')).toHaveDisplayValue('45');
});

test('a confirmed deletion removes the reminder', async () => {
  await openExistingReminder();

  await pressControl('Delete reminder');
  await pressControl('Delete');

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});
