import { act, screen } from '@testing-library/react-native';

import { getSessionManager } from '@/sync/SessionManager';
import { createFakeLinks } from '@test/fakes/links';
import { createFakeServices } from '@test/fakes/services';
import { InMemoryServer } from '@test/InMemoryServer';
import { advanceTime, launchApp, pressControl } from '@test/renderApp';
import { startSession } from '@test/startSession';

async function launchFromLink({ isSignedIn }) {
  const server = new InMemoryServer();
  server.handlers['POST /v1/join/preview'] = () => ({ bikeName: 'Gravel Bike', ownerName: 'Sam' });
  const services = {
    ...createFakeServices(server),
    links: createFakeLinks('quietlink://join/K7M4QX'),
  };
  services.camera.getPermission.mockResolvedValue('granted');
  if (isSignedIn) await startSession(services);
  await launchApp(services);
  return services;
}

async function openUrl(services, url) {
  act(() => services.links.openUrl(url));
  await advanceTime();
}

test('a link that launches the app opens Join with its code', async () => {
  await launchFromLink({ isSignedIn: true });

  expect(screen.getByLabelText('Share code')).toHaveDisplayValue('K7M4QX');
});

test('a link does not start the camera', async () => {
  await launchFromLink({ isSignedIn: true });

  expect(screen.getByRole('button', { name: 'Scan a QR code' })).toBeOnTheScreen();
  expect(screen.queryByTestId('qr-scanner')).toBeNull();
});

test('a link opens Join after sign-in, whose redirect does not replace it', async () => {
  const services = await launchFromLink({ isSignedIn: false });

  await openUrl(services, 'quietlink://auth?code=single-use-code');
  await pressControl('Continue with Strava');

  expect(screen.getByLabelText('Share code')).toHaveDisplayValue('K7M4QX');
});

test('a link replaces the code of an open Join screen', async () => {
  const services = await launchFromLink({ isSignedIn: true });

  await openUrl(services, 'quietlink://join/P3W9HD');

  expect(screen.getByLabelText('Share code')).toHaveDisplayValue('P3W9HD');
});

test('the same link can be opened again after Back', async () => {
  const services = await launchFromLink({ isSignedIn: true });
  await pressControl('Back');

  await openUrl(services, 'quietlink://join/K7M4QX');

  expect(screen.getByText('Gravel Bike')).toBeOnTheScreen();
});

test('a link is not opened again by the next sign-in', async () => {
  const services = await launchFromLink({ isSignedIn: true });

  await act(async () => (await getSessionManager(services)).signOut());
  await pressControl('Continue with Strava');

  expect(screen.getByText('No bikes yet')).toBeOnTheScreen();
});
