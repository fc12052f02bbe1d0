import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildBike, buildChain, buildReminder, buildSharedBike, getDaysAgo } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { advanceTime, enterText, pickDate, pressControl, setConnected } from '@test/renderApp';
import { renderReminders, SAVE_REMINDER_ROUTE } from '@test/renderReminders';

const brakePads = buildReminder({ distanceSinceDoneM: 410_000 });
const dueTires = buildReminder({
  id: 'reminder-tires',
  type: 'tires',
  useTime: false,
  distanceM: 1_000_000,
  distanceSinceDoneM: 1_200_000,
});
const degrease = buildReminder({ id: 'reminder-degrease', type: 'degrease', useTime: false });
const bike = buildBike({ reminders: [brakePads, dueTires] });

describe('the list', () => {
  test('starts with the most urgent reminder', async () => {
    await renderReminders(bike);

    expect(screen.getAllByTestId('reminder-card')[0]).toHaveTextContent(/Tire wear/);
  });

  test('has a bar for each enabled limit', async () => {
    await renderReminders(bike);

    expect(screen.getAllByRole('progressbar').map((bar) => bar.props['aria-label'])).toEqual([
      'Tire wear: 1,200 / 1,000 km',
      'Brake pads: 410 / 500 km',
      'Brake pads: 10 / 90 days',
    ]);
  });

  test('says why a degrease reminder is paused', async () => {
    await renderReminders(buildBike({ reminders: [{ ...degrease, isPaused: true }] }));

    expect(screen.getByText(/^Chain A is waxed/)).toBeOnTheScreen();
  });

  test('has no Done button on a paused reminder', async () => {
    await renderReminders(buildBike({ reminders: [{ ...degrease, isPaused: true }] }));

    expect(within(screen.getByTestId('reminder-card')).queryByText('Done')).toBeNull();
  });
});

test('the tab’s dot names the due reminder', async () => {
  await renderReminders(bike);

  expect(screen.getByRole('tab', { name: 'Reminders, Tire wear due' })).toBeOnTheScreen();
});

test('the tab’s dot counts several due reminders', async () => {
  const dueBrakePads = { ...brakePads, lastDoneAt: getDaysAgo(90) };
  await renderReminders(buildBike({ reminders: [dueBrakePads, dueTires] }));

  expect(screen.getByRole('tab', { name: 'Reminders, 2 reminders due' })).toBeOnTheScreen();
});

describe('Done', () => {
  test('sends a check', async () => {
    const { listSentEvents } = await renderReminders(bike);

    await pressControl('Done: Tire wear');

    expect(listSentEvents()).toMatchObject([{ kind: 'check', reminderId: dueTires.id }]);
  });

  test('sends a degrease of the fitted chain for a degrease reminder', async () => {
    const oiledBike = buildBike({ chains: [buildChain({ kind: 'oil' })], reminders: [degrease] });
    const { listSentEvents } = await renderReminders(oiledBike);

    await pressControl('Done: Degrease');

    expect(listSentEvents()).toMatchObject([{ kind: 'degrease', chainId: 'chain-a' }]);
  });

  test('ignores the second tap of a double tap', async () => {
    const { listSentEvents } = await renderReminders(bike);

    fireEvent.press(screen.getByRole('button', { name: 'Done: Tire wear' }));
    await advanceTime(150);
    await pressControl('Done: Brake pads');

    expect(listSentEvents()).toHaveLength(1);
  });

  test('is reverted by Undo', async () => {
    await renderReminders(bike);
    await pressControl('Done: Tire wear');

    await pressControl('Undo');

    expect(screen.getByText('200 km over')).toBeOnTheScreen();
  });

  test('marks the reminder as pending while offline', async () => {
    const { services } = await renderReminders(buildBike({ reminders: [dueTires] }));
    await setConnected(services, false);

    await pressControl('Done: Tire wear');

    expect(screen.getByTestId('reminder-card')).toHaveTextContent(/Pending/);
  });

  test('at 01:44 on 6 July in Berlin is listed under 6 July on the timeline', async () => {
    jest.setSystemTime(new Date('2027-07-05T23:44:00Z'));
    await renderReminders(bike);
    await pressControl('Done: Brake pads');

    jest.setSystemTime(new Date('2027-07-20T10:00:00Z'));
    await pressControl('Timeline', 'tab');

    expect(screen.getByText('Tue 6 July')).toBeOnTheScreen();
  });

  test('takes a date and a note', async () => {
    const { listSentEvents } = await renderReminders(bike);
    await pressControl('Tick off with a date or note: Brake pads');

    await pickDate('When', new Date(2027, 0, 5));
    await enterText('Note (optional)', ' new pads ');
    await pressControl('Save as done');

    expect(listSentEvents()).toMatchObject([
      { reminderId: brakePads.id, at: new Date(2027, 0, 5, 20).toISOString(), note: 'new pads' },
    ]);
  });
});

describe('adding in one tap', () => {
  test('offers each type with its default', async () => {
    await renderReminders(buildBike());

    const suggestions = screen.getAllByRole('button', { name: /^Add .*: Every/ });

    expect(suggestions.map((button) => button.props.accessibilityLabel)).toEqual([
      'Add Brake pads: Every 500 km or 90 days',
      'Add Tire wear: Every 1,000 km',
      'Add Tubeless sealant: Every 90 days',
      'Add Battery: Every 500 km or 30 days',
      'Add Degrease: Every 500 km on an oiled chain',
    ]);
  });

  test('saves the default limits', async () => {
    const { listSavedReminders } = await renderReminders(buildBike());

    await pressControl(/^Add Battery/);

    expect(listSavedReminders()).toEqual([
      { type: 'battery', useDistance: true, distanceM: 500_000, useTime: true, days: 30 },
    ]);
  });

  test('still offers the other types afterwards', async () => {
    await renderReminders(buildBike());

    await pressControl(/^Add Battery/);

    expect(screen.getAllByRole('button', { name: /^Add .*: Every/ })).toHaveLength(4);
  });

  test('repeats the id when it is retried after a failure', async () => {
    const { server } = await renderReminders(buildBike());
    server.handlers[SAVE_REMINDER_ROUTE] = () => createErrorResponse(500, 'internal');

    await pressControl(/^Add Battery/);
    await pressControl(/^Add Battery/);

    const [firstRequest, secondRequest] = server.listRequests(SAVE_REMINDER_ROUTE);
    expect(secondRequest.params.id).toBe(firstRequest.params.id);
  });

  test('is disabled while offline', async () => {
    const { services } = await renderReminders(buildBike());
    await setConnected(services, false);

    expect(screen.getByRole('button', { name: /^Add Battery/ })).toBeDisabled();
  });
});

describe('a helper', () => {
  test('is told that the owner sets up reminders', async () => {
    await renderReminders(buildSharedBike());

    expect(screen.getByText(/^Sam Okafor sets up the reminders/)).toBeOnTheScreen();
  });

  test('cannot add a reminder', async () => {
    await renderReminders(buildSharedBike());

    expect(screen.queryByRole('button', { name: /^Add (reminder|Battery)/ })).toBeNull();
  });

  test('opens read-only details instead of the editor', async () => {
    await renderReminders(buildSharedBike({ reminders: [brakePads] }));

    await pressControl(/Last done/);

    expect(screen.getByText('Every 90 days')).toBeOnTheScreen();
    expect(screen.queryByText('Save reminder')).toBeNull();
  });
});
