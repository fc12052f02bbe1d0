import { act, screen } from '@testing-library/react-native';

import { buildBike } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { InMemoryServer } from '@test/InMemoryServer';
import { advanceTime, enterText, launchApp, pressControl, renderApp } from '@test/renderApp';
import { startSession } from '@test/startSession';

const bikes = [buildBike(), buildBike({ id: 'bike-2', name: 'Town Bike', chains: [] })];
const TOWN_REMINDERS = { bikeId: 'bike-2', tab: 'Reminders' };

async function tapAlert(services, target) {
  act(() => services.notifications.tapNotification({ target }));
  await advanceTime();
}

function expectOpenTab(bikeName, tabName) {
  expect(screen.getByRole('heading', { name: bikeName })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
}

test('a tap opens its bike on its tab', async () => {
  const { services } = await renderApp({ bikes });

  await tapAlert(services, TOWN_REMINDERS);

  expectOpenTab('Town Bike', 'Reminders');
});

test('a tap opens its bike on its tab from a cold start', async () => {
  const services = createFakeServices(new InMemoryServer(bikes));
  await startSession(services);
  services.notifications.tapNotification({ target: TOWN_REMINDERS });

  await launchApp({ ...services });

  expectOpenTab('Town Bike', 'Reminders');
});

test('a tap leaves another open bike', async () => {
  const { services } = await renderApp({ bikes });
  await tapAlert(services, TOWN_REMINDERS);

  await tapAlert(services, { bikeId: 'bike-1', tab: 'Chains' });

  expectOpenTab('Road Bike', 'Chains');
});

test('a second tap returns from the tab that the rider switched to', async () => {
  const { services } = await renderApp({ bikes });
  await tapAlert(services, TOWN_REMINDERS);
  await pressControl('Notes', 'tab');

  await tapAlert(services, TOWN_REMINDERS);

  expectOpenTab('Town Bike', 'Reminders');
});

test('a tap asks before it discards the input of another bike’s sheet', async () => {
  const { services } = await renderApp({ bikes });
  await pressControl(/^Road Bike/);
  await pressControl('Flag a problem');
  await enterText('What’s wrong?', 'Rear brake rubs');

  await tapAlert(services, TOWN_REMINDERS);
  await pressControl('Discard');

  expectOpenTab('Town Bike', 'Reminders');
});

test('a tap for a removed bike stays on the Garage', async () => {
  const { services } = await renderApp({ bikes });

  await tapAlert(services, { bikeId: 'bike-9', tab: 'Chains' });

  expect(screen.getByRole('tab', { name: 'Garage' })).toBeSelected();
});
