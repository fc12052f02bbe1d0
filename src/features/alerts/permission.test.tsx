import { act, screen } from '@testing-library/react-native';

import { buildRiddenBike } from '@test/alertPlanner';
import { createFakeServices } from '@test/fakes/services';
import { InMemoryServer } from '@test/InMemoryServer';
import { advanceTime, launchApp, pressControl } from '@test/renderApp';
import { startSession } from '@test/startSession';

const DIALOG_TITLE = 'Get warned in time';
const DENIED_MESSAGE = 'Alerts are off in system settings';
const FORECAST = { title: 'Wax is probably due: Road Bike' };
const bike = buildRiddenBike(200, { rateMPerDay: 10_000 });

async function renderWithPermission(permission, bikes = [bike]) {
  const server = new InMemoryServer(bikes);
  const services = createFakeServices(server);
  services.notifications.permission = permission;
  const { engine } = await startSession(services);
  await launchApp(services);
  return { server, services, engine, notifications: services.notifications };
}

describe('before the system has asked', () => {
  test('the dialog waits for the first bike', async () => {
    const { server, engine } = await renderWithPermission('requestable', []);
    expect(screen.queryByText(DIALOG_TITLE)).toBeNull();

    server.storeBike(bike);
    await act(() => engine.requestSync());
    await advanceTime();

    expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();
  });

  test('turning alerts on schedules what is ahead', async () => {
    const { notifications } = await renderWithPermission('requestable');

    await pressControl('Turn on alerts');

    expect(notifications.listScheduled()).toMatchObject([FORECAST]);
  });

  test('"Not now" does not use up the system’s dialog', async () => {
    const { notifications } = await renderWithPermission('requestable');

    await pressControl('Not now');

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('"Not now" holds across a restart', async () => {
    const { services } = await renderWithPermission('requestable');
    await pressControl('Not now');

    screen.unmount();
    await launchApp({ ...services });

    expect(screen.getByRole('tab', { name: 'Garage' })).toBeOnTheScreen();
    expect(screen.queryByText(DIALOG_TITLE)).toBeNull();
  });

  test('Settings turns alerts on after "Not now"', async () => {
    const { notifications } = await renderWithPermission('requestable');
    await pressControl('Not now');
    await pressControl('Settings', 'tab');

    await pressControl('Turn on');

    expect(notifications.listScheduled()).toMatchObject([FORECAST]);
    expect(screen.queryByText(/Alerts are off/)).toBeNull();
  });
});

describe('when denied', () => {
  test('the Garage still shows the chain’s status', async () => {
    await renderWithPermission('denied', [buildRiddenBike(320)]);

    expect(screen.getAllByText(/overdue/i)).not.toHaveLength(0);
  });

  test('Settings says so and opens system settings', async () => {
    const { notifications } = await renderWithPermission('denied');
    await pressControl('Settings', 'tab');

    await pressControl('Open');

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(notifications.openSystemSettings).toHaveBeenCalled();
  });

  test('the banner is hidden when the app returns with the permission granted', async () => {
    const { services, notifications } = await renderWithPermission('denied');
    await pressControl('Settings', 'tab');

    notifications.permission = 'granted';
    act(() => services.appState.setActive(true));
    await advanceTime();

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  });
});
