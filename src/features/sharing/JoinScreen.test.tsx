import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBike, buildSharedBike } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { advanceTime, enterText, pressControl, renderApp, setConnected } from '@test/renderApp';

const PREVIEW_ROUTE = 'POST /v1/join/preview';

async function openJoinScreen(permission = 'undetermined') {
  const { server, services } = await renderApp({ bikes: [buildBike()] });
  const previewHandler = jest.fn(() => ({ bikeName: 'Gravel Bike', ownerName: 'Sam Okafor' }));
  server.handlers[PREVIEW_ROUTE] = previewHandler;
  server.handlers['POST /v1/join'] = () =>
    server.storeBike(buildSharedBike({ id: 'bike-2', name: 'Gravel Bike' }));
  services.camera.getPermission.mockResolvedValue(permission);
  await pressControl(/^Join/);
  const listPreviewedCodes = () => server.listRequests(PREVIEW_ROUTE).map(({ body }) => body.code);
  return { server, services, previewHandler, listPreviewedCodes };
}

async function scanRepeatedly(text) {
  const scanner = screen.getByTestId('qr-scanner');
  act(() => {
    for (let frame = 0; frame < 10; frame += 1) fireEvent(scanner, 'scan', text);
  });
  await advanceTime();
}

async function enterCode(text) {
  await enterText('Share code', text);
  await advanceTime();
}

describe('code', () => {
  test('" p3w-9hd " is previewed as P3W9HD, and not yet joined', async () => {
    const { server, listPreviewedCodes } = await openJoinScreen();

    await enterCode(' p3w-9hd ');

    expect(listPreviewedCodes()).toEqual(['P3W9HD']);
    expect(screen.getByText('Owned by Sam Okafor')).toBeOnTheScreen();
    expect(server.listRequests('POST /v1/join')).toEqual([]);
  });

  test('an incomplete code is not sent', async () => {
    const { listPreviewedCodes } = await openJoinScreen();

    await enterCode('P3W9H');

    expect(listPreviewedCodes()).toEqual([]);
  });

  test('Confirm opens the bike', async () => {
    await openJoinScreen();
    await enterCode('P3W9HD');

    await pressControl('Confirm');

    expect(screen.getByRole('heading', { name: 'Gravel Bike' })).toBeOnTheScreen();
  });

  test('Paste finds the code in a message', async () => {
    const { services, listPreviewedCodes } = await openJoinScreen();
    services.clipboard.readText.mockResolvedValue('Open quietlink://join/P3W9HD on your phone');

    await pressControl('Paste');

    expect(listPreviewedCodes()).toEqual(['P3W9HD']);
  });

  test('a paste without a code says so, and keeps what was typed', async () => {
    const { services } = await openJoinScreen();
    services.clipboard.readText.mockResolvedValue('See you on Sunday');
    await enterCode('P3');

    await pressControl('Paste');

    expect(screen.getByText('There’s no share code in what you pasted')).toBeOnTheScreen();
    expect(screen.getByLabelText('Share code')).toHaveDisplayValue('P3');
  });

  test('a code entered offline is checked on reconnect', async () => {
    const { services } = await openJoinScreen();
    await setConnected(services, false);
    await enterCode('P3W9HD');
    expect(screen.getByText('Joining needs a connection')).toBeOnTheScreen();

    await setConnected(services, true);

    expect(screen.getByText('Owned by Sam Okafor')).toBeOnTheScreen();
  });
});

describe('refusals', () => {
  test.each([
    ['invalid_share_code', 404, 'No bike matches that code'],
    ['own_bike', 409, 'That’s the code of your own bike.'],
    ['already_member', 409, 'You’ve already joined that bike.'],
    ['too_many_attempts', 429, 'Too many wrong codes. Try again in 15 minutes.'],
  ])('%s is explained after one attempt', async (errorCode, status, expectedMessage) => {
    const { previewHandler, listPreviewedCodes } = await openJoinScreen();
    previewHandler.mockReturnValue(createErrorResponse(status, errorCode));

    await enterCode('P3W9HD');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listPreviewedCodes()).toHaveLength(1);
  });

  test.each(['own_bike', 'already_member'])('%s leads to that bike', async (errorCode) => {
    const { previewHandler } = await openJoinScreen();
    previewHandler.mockReturnValue(createErrorResponse(409, errorCode));
    await enterCode('P3W9HD');

    await pressControl('Open bike');

    expect(screen.getByRole('heading', { name: 'Gravel Bike' })).toBeOnTheScreen();
  });

  test('a failed lookup can be retried', async () => {
    const { previewHandler } = await openJoinScreen();
    previewHandler.mockReturnValueOnce(createErrorResponse(500, 'internal'));
    await enterCode('P3W9HD');

    await pressControl('Try again');

    expect(screen.getByText('Owned by Sam Okafor')).toBeOnTheScreen();
  });

  test('a code that is regenerated after the preview fails on Confirm', async () => {
    const { server } = await openJoinScreen();
    await enterCode('P3W9HD');
    server.handlers['POST /v1/join'] = () => createErrorResponse(404, 'invalid_share_code');

    await pressControl('Confirm');

    expect(screen.getByText('No bike matches that code')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('permission is requested only when the user chooses to scan', async () => {
    const { services } = await openJoinScreen();
    expect(services.camera.requestPermission).not.toHaveBeenCalled();

    await pressControl('Scan a QR code');

    expect(screen.getByTestId('qr-scanner')).toBeOnTheScreen();
  });

  test('with permission denied, only typing is offered', async () => {
    await openJoinScreen('denied');

    expect(screen.getByText('Type the code')).toBeOnTheScreen();
    expect(screen.queryByText('Scan a QR code')).toBeNull();
    expect(screen.queryByTestId('qr-scanner')).toBeNull();
  });

  test('permission granted in system settings starts the scanner', async () => {
    const { services } = await openJoinScreen('denied');
    services.camera.getPermission.mockResolvedValue('granted');

    act(() => services.appState.setActive(true));
    await advanceTime();

    expect(screen.getByTestId('qr-scanner')).toBeOnTheScreen();
  });

  test('a QR code in many frames is looked up once, and stops the camera', async () => {
    const { listPreviewedCodes } = await openJoinScreen('granted');

    await scanRepeatedly('quietlink://join/P3W9HD');

    expect(listPreviewedCodes()).toEqual(['P3W9HD']);
    expect(screen.queryByTestId('qr-scanner')).toBeNull();
  });

  test('a second QR code replaces the first', async () => {
    await openJoinScreen('granted');
    await scanRepeatedly('quietlink://join/P3W9HD');

    await pressControl('Scan a QR code');
    await scanRepeatedly('quietlink://join/K7M4QX');

    expect(screen.getByLabelText('Share code')).toHaveDisplayValue('K7M4QX');
  });

  test('a foreign QR code is reported and not sent', async () => {
    const { listPreviewedCodes } = await openJoinScreen('granted');

    await scanRepeatedly('COFFEE');

    expect(screen.getByText('That isn’t a Quietlink QR code')).toBeOnTheScreen();
    expect(listPreviewedCodes()).toEqual([]);
  });

  test('the camera stops while an alert’s bike covers Join', async () => {
    const { services } = await openJoinScreen('granted');
    const target = { bikeId: 'bike-1', tab: 'Chains' };

    act(() => services.notifications.tapNotification({ target }));
    await advanceTime();

    expect(screen.queryByTestId('qr-scanner', { includeHiddenElements: true })).toBeNull();
  });

  test('a camera that fails to start asks for the typed code', async () => {
    await openJoinScreen('granted');

    fireEvent(screen.getByTestId('qr-scanner'), 'error');

    expect(screen.getByText(/^The camera isn’t available/)).toBeOnTheScreen();
  });
});
