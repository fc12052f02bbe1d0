import { screen } from '@testing-library/react-native';

import { ALEX, buildAccount, buildBike, buildMember, SAM } from '@test/factories';
import { pressControl, renderApp } from '@test/renderApp';

const MEMBERS = [buildMember(ALEX, 'owner'), buildMember(SAM, 'helper')];
const REVOKE_ROUTE = 'DELETE /v1/bikes/{bikeId}/members/{userId}';

async function openShareScreen(overrides = {}, account = buildAccount()) {
  const app = await renderApp({ bikes: [buildBike({ members: MEMBERS, ...overrides })], account });
  const replaceCode = () => app.server.storeBike(buildBike({ shareCode: 'P3W9HD' }));
  app.server.handlers['POST /v1/bikes/{bikeId}/share-code'] = replaceCode;
  app.server.handlers[REVOKE_ROUTE] = replaceCode;
  await pressControl(/^(Red one|Road Bike)/);
  await pressControl('Share bike');
  return app;
}

test('the sent message has the link and the real name, and no nickname', async () => {
  const nicknames = [{ targetType: 'bike', targetId: 'bike-1', text: 'Red one' }];
  const { services } = await openShareScreen({}, buildAccount({ nicknames }));

  await pressControl('Send code');

  const [message] = services.sharing.shareText.mock.lastCall;
  expect(message).toMatch(/“Road Bike”.* quietlink:\/\/join\/K7M4QX /);
  expect(message).not.toContain('Red one');
});

test('Copy puts the code on the clipboard', async () => {
  const { services } = await openShareScreen();

  await pressControl('Copy code');

  expect(services.clipboard.writeText).toHaveBeenCalledWith('K7M4QX');
});

test('a linked bike says that private rides change the visible distances', async () => {
  await openShareScreen({ stravaLinkStatus: 'ok' });

  expect(screen.getByText(/^Anyone with this code.*private rides included/)).toBeOnTheScreen();
});

test('Regenerate replaces the code only after confirmation', async () => {
  const { server } = await openShareScreen();
  await pressControl('Regenerate');
  expect(server.listRequests('POST /v1/bikes/{bikeId}/share-code')).toEqual([]);

  await pressControl('Regenerate code');

  expect(screen.getByLabelText('Share code P 3 W 9 H D')).toBeOnTheScreen();
});

test('Revoke first says that the code changes', async () => {
  const { server } = await openShareScreen();

  await pressControl('Revoke Sam Okafor');

  expect(screen.getByText(/The share code changes too/)).toBeOnTheScreen();
  expect(server.listRequests(REVOKE_ROUTE)).toEqual([]);
});

test('a revoked helper leaves the list', async () => {
  const { server } = await openShareScreen();

  await pressControl('Revoke Sam Okafor');
  await pressControl('Revoke access');

  expect(server.listRequests(REVOKE_ROUTE)).toMatchObject([{ params: { userId: SAM.id } }]);
  expect(screen.queryByText('Sam Okafor')).toBeNull();
});
