import { act, screen } from '@testing-library/react-native';

import { getSessionManager } from '@/sync/SessionManager';
import { buildBike } from '@test/factories';
import { createFakeLinks } from '@test/fakes/links';
import { createFakeServices } from '@test/fakes/services';
import { InMemoryServer } from '@test/InMemoryServer';
import { advanceTime, enterText, launchApp, pressControl, renderApp } from '@test/renderApp';
import { startSession } from '@test/startSession';

const PREVIEW = { bikeName: 'Gravel Bike', ownerName: 'Sam' };

async function launchFromLink({ isSignedIn }) {
  const server = new InMemoryServer();
  server.handlers['POST /v1/join/preview'] = () => PREVIEW;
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

describe('over a sheet or a dialog', () => {
  async function openBike() {
    const { server, services } = await renderApp({ bikes: [buildBike()] });
    server.handlers['POST /v1/join/preview'] = () => PREVIEW;
    await pressControl(/^Road Bike/);
    return services;
  }

  async function openLinkOverFlagSheet(typedText) {
    const services = await openBike();
    await pressControl('Flag a problem');
    await enterText('What’s wrong?', typedText);
    await openUrl(services, 'quietlink://join/K7M4QX');
  }

  test('a link closes an unedited sheet', async () => {
    await openLinkOverFlagSheet('');

    expect(screen.queryByText('Raise flag')).toBeNull();
    expect(screen.getByText('Gravel Bike')).toBeOnTheScreen();
  });

  test('a link asks about typed text, which Keep editing retains', async () => {
    await openLinkOverFlagSheet('Rear brake rubs');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('What’s wrong?')).toHaveDisplayValue('Rear brake rubs');
  });

  test('a link opens Join once the kept text is saved', async () => {
    await openLinkOverFlagSheet('Rear brake rubs');
    await pressControl('Keep editing');

    await pressControl('Raise flag');

    expect(screen.getByText('Gravel Bike')).toBeOnTheScreen();
  });

  test('a link waits for the answer to a dialog', async () => {
    const services = await openBike();
    await pressControl('Share bike');
    await pressControl('Regenerate');
    await openUrl(services, 'quietlink://join/K7M4QX');
    expect(screen.queryByText('Gravel Bike', { includeHiddenElements: true })).toBeNull();

    await pressControl('Cancel');

    expect(screen.getByText('Gravel Bike')).toBeOnTheScreen();
  });
});
