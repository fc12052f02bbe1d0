import { screen } from '@testing-library/react-native';

import { buildAccount, buildBike, buildSharedBike } from '@test/factories';
import { pressControl, renderApp, setConnected } from '@test/renderApp';

const linkedBike = buildBike({ stravaGearId: 'b1', stravaLinkStatus: 'ok' });
const healthyState = buildAccount().strava;

function renderGarage(stravaState, bikes = [linkedBike]) {
  return renderApp({
    bikes,
    account: buildAccount({ strava: { ...healthyState, ...stravaState } }),
  });
}

test('a rate limit shows when the next try is', async () => {
  await renderGarage({ status: 'rate_limited', retryAt: '2027-01-08T11:15:00Z' });

  expect(screen.getByText('Strava busy, retrying')).toBeOnTheScreen();
  expect(screen.getByText(/Next try at 12:15/)).toBeOnTheScreen();
});

test('a next try after midnight is shown as tomorrow', async () => {
  await renderGarage({ status: 'rate_limited', retryAt: '2027-01-09T03:00:00Z' });

  expect(screen.getByText(/Next try tomorrow at 04:00/)).toBeOnTheScreen();
});

test('a failed Strava sync says that it is retried', async () => {
  await renderGarage({ status: 'unavailable' });

  expect(screen.getByText('Strava isn’t answering, retrying')).toBeOnTheScreen();
});

test.each([
  ['rides', 'Your rides aren’t counted.'],
  ['private_rides', 'Rides set to “Only You” aren’t counted.'],
])('the missing permission %s shows its consequence', async (permission, expectedConsequence) => {
  await renderGarage({ missingPermissions: [permission] });

  expect(screen.getByText(expectedConsequence)).toBeOnTheScreen();
});

test('the garage omits the bike list permission, which only Import needs', async () => {
  await renderGarage({ missingPermissions: ['bike_list'] });

  expect(screen.queryByText('Ask again')).toBeNull();
});

test('the garage shows no notice to a user who owns no linked bike', async () => {
  const bikes = [buildBike(), buildSharedBike({ id: 'shared', stravaLinkStatus: 'ok' })];

  await renderGarage({ status: 'reconnect_required' }, bikes);

  expect(screen.queryByText('Reconnect')).toBeNull();
});

test('"Ask again" forces Strava’s consent page', async () => {
  const { services } = await renderGarage({ missingPermissions: ['private_rides'] });

  await pressControl('Ask again');

  expect(services.browser.openAuthSession.mock.lastCall[0]).toContain('forceConsent=true');
});

test('reconnecting removes the notice', async () => {
  const { server } = await renderGarage({ status: 'reconnect_required' });
  server.account.strava = healthyState;

  await pressControl('Reconnect');

  expect(screen.queryByText('Strava access was withdrawn')).toBeNull();
});

test('offline, Reconnect is disabled with the reason', async () => {
  const { services } = await renderGarage({ status: 'reconnect_required' });

  await setConnected(services, false);

  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeDisabled();
  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});

test('a denied consent is reported', async () => {
  const { services } = await renderGarage({ status: 'reconnect_required' });
  services.browser.openAuthSession.mockResolvedValue('quietlink://auth?error=access_denied');

  await pressControl('Reconnect');

  expect(screen.getByText(/Access wasn’t given on Strava/)).toBeOnTheScreen();
});

test('reconnecting as another athlete keeps the current account', async () => {
  const { server } = await renderGarage({ status: 'reconnect_required' });
  server.handlers['POST /v1/sessions'] = () => ({ token: 'other-token', userId: 'other-user' });

  await pressControl('Reconnect');

  expect(screen.getByText(/different Strava account/)).toBeOnTheScreen();
  expect(server.requests.map(({ token }) => token)).not.toContain('other-token');
});
