import { act, screen } from '@testing-library/react-native';

import { ALEX, buildBike } from '@test/factories';
import { advanceTime, renderApp } from '@test/renderApp';

import { getSessionManager } from './SessionManager';

test.each(['bike_changed', 'connected'])('the message %s triggers a sync', async (message) => {
  const { server, services } = await renderApp();
  server.storeBike(buildBike());

  services.pushChannel.sendMessage(message);
  await advanceTime();

  expect(screen.getByText('Road Bike')).toBeOnTheScreen();
});

test('a burst of messages triggers one sync at once and one after the interval', async () => {
  const { server, services } = await renderApp();
  const initialSyncCount = server.listRequests('POST /v1/sync').length;

  for (let index = 0; index < 5; index += 1) {
    services.pushChannel.sendMessage('bike_changed');
    await advanceTime(50);
  }
  await advanceTime(1000);

  expect(server.listRequests('POST /v1/sync')).toHaveLength(initialSyncCount + 2);
});

test('the session is registered for push until sign-out', async () => {
  const { services } = await renderApp();
  expect(services.pushChannel.registeredToken).toBe(`token-of-${ALEX.id}`);

  await act(async () => (await getSessionManager(services)).signOut());

  expect(services.pushChannel.registeredToken).toBeNull();
});
