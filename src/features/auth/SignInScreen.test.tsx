import { createHash } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { SESSION_KEY } from '@/sync/SessionManager';
import { createFakeServices } from '@test/fakes/services';
import { createErrorResponse, InMemoryServer } from '@test/InMemoryServer';
import { launchApp, pressControl } from '@test/renderApp';

async function launchSignedOut() {
  const server = new InMemoryServer();
  const services = createFakeServices(server);
  await launchApp(services);
  return { server, services };
}

test('consent leads to the garage', async () => {
  await launchSignedOut();

  await pressControl('Continue with Strava');

  expect(screen.getByText('No bikes yet')).toBeOnTheScreen();
});

test('the code verifier matches the challenge sent to the consent page', async () => {
  const { server, services } = await launchSignedOut();

  await pressControl('Continue with Strava');

  const { codeVerifier } = server.listRequests('POST /v1/sessions')[0].body;
  const startUrl = new URL(services.browser.openAuthSession.mock.calls[0][0]);
  expect(startUrl.searchParams.get('codeChallenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
});

test('denied consent says that Strava access is needed', async () => {
  const { services } = await launchSignedOut();
  services.browser.openAuthSession.mockResolvedValue('quietlink://auth?error=access_denied');

  await pressControl('Continue with Strava');

  expect(screen.getByText('Strava access is needed to sign in')).toBeOnTheScreen();
});

test('an unreachable server creates no session', async () => {
  const { server, services } = await launchSignedOut();
  server.isReachable = false;

  await pressControl('Continue with Strava');

  expect(screen.getByText(/Can’t reach Quietlink/)).toBeOnTheScreen();
  expect(await services.secureStore.getItem(SESSION_KEY)).toBeNull();
});

test('retry signs in once the server is reachable', async () => {
  const { server } = await launchSignedOut();
  server.isReachable = false;
  await pressControl('Continue with Strava');
  server.isReachable = true;

  await pressControl('Try again');

  expect(screen.getByText('No bikes yet')).toBeOnTheScreen();
});

test('a failed first sync shows an error instead of an empty garage', async () => {
  const { server } = await launchSignedOut();
  server.handlers['POST /v1/sync'] = () => createErrorResponse(500, 'internal');

  await pressControl('Continue with Strava');

  expect(screen.getByText('Couldn’t load your garage')).toBeOnTheScreen();
});

test('a first sync that cannot be stored asks for free storage', async () => {
  const { services } = await launchSignedOut();
  const database = await services.openDatabase();
  await database.execAsync(
    `create trigger disk_full before insert on sync_state begin select raise(fail, 'full'); end`,
  );

  await pressControl('Continue with Strava');

  expect(screen.getByText(/Free some storage/)).toBeOnTheScreen();
});
