import { screen } from '@testing-library/react-native';

import { buildAccount, buildBike } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { enterText, pressControl, renderApp, setConnected } from '@test/renderApp';

async function openSettings(account = buildAccount()) {
  const app = await renderApp({ bikes: [buildBike()], account });
  await pressControl('Settings', 'tab');
  return app;
}

describe('unit', () => {
  test('a change made offline shows at once', async () => {
    const { services } = await openSettings();
    await setConnected(services, false);

    await pressControl('Miles', 'radio');

    expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
  });

  test('a change made offline reaches the account on reconnect', async () => {
    const { server, services } = await openSettings();
    await setConnected(services, false);
    await pressControl('Miles', 'radio');

    await setConnected(services, true);

    expect(server.account.user.unit).toBe('mi');
  });

  test('a change is kept in the phone’s preferences', async () => {
    const { services } = await openSettings();

    await pressControl('Miles', 'radio');

    expect(await services.preferences.getItem('unit')).toBe('mi');
  });
});

describe('Strava', () => {
  test('the last sync is shown', async () => {
    await openSettings();

    expect(screen.getByText('Strava synced at 12:00')).toBeOnTheScreen();
  });

  test('a rate limit is stated once', async () => {
    await openSettings(
      buildAccount({ strava: { ...buildAccount().strava, status: 'rate_limited' } }),
    );

    expect(screen.getAllByText('Strava busy, retrying')).toHaveLength(1);
  });

  test('Resync asks for the full history', async () => {
    const { server } = await openSettings();

    await pressControl('Resync');

    expect(server.listRequests('POST /v1/strava/sync')).toMatchObject([
      { body: { fullHistory: true } },
    ]);
  });
});

test.each([
  [/^Privacy/, 'https://api.quietlink.test/privacy'],
  [/^Strava account settings/, 'https://www.strava.com/settings/apps'],
])('%s opens %s', async (name, expectedUrl) => {
  const { services } = await openSettings();

  await pressControl(name);

  expect(services.browser.openPage).toHaveBeenCalledWith(expectedUrl);
});

describe('export', () => {
  test('the history is shared in the user’s unit, with a byte order mark', async () => {
    const { server, services } = await openSettings();
    server.handlers['GET /v1/bikes/{bikeId}/export'] = ({ params }) =>
      new Response(`\uFEFFOdometer (${params.unit})`);
    await pressControl('Miles', 'radio');

    await pressControl(/^Export history/);

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      name: 'quietlink-road-bike-2027-01-08.csv',
      mimeType: 'text/csv',
      content: '\uFEFFOdometer (mi)',
      encoding: 'utf8',
    });
  });

  test('with several bikes, the chosen one is shared', async () => {
    const bikes = [buildBike(), buildBike({ id: 'bike-2', name: 'Town Bike', chains: [] })];
    const { server, services } = await renderApp({ bikes });
    server.handlers['GET /v1/bikes/{bikeId}/export'] = () => new Response('');
    await pressControl('Settings', 'tab');

    await pressControl(/^Export history/);
    await pressControl('Town Bike');

    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'quietlink-town-bike-2027-01-08.csv' }),
    );
  });

  test('a failed download says so and shares nothing', async () => {
    const { server, services } = await openSettings();
    server.handlers['GET /v1/me/export'] = () => createErrorResponse(500, 'internal');

    await pressControl(/^Export my data/);

    expect(screen.getByText(/server had a problem/)).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });
});

test('offline, the actions that need the server are disabled', async () => {
  const { services } = await openSettings();

  await setConnected(services, false);

  for (const name of [/^Resync/, /^Export my data/, /^Export history/, /^Delete everything/]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

describe('sign out', () => {
  async function signOutWithUnsentWrite() {
    const { services } = await openSettings();
    await setConnected(services, false);
    await pressControl('Miles', 'radio');
    await pressControl('Sign out');
  }

  test('with nothing unsent, it does not ask', async () => {
    await openSettings();

    await pressControl('Sign out');

    expect(screen.getByText('Continue with Strava')).toBeOnTheScreen();
  });

  test('with an unsent write, it asks first', async () => {
    await signOutWithUnsentWrite();

    expect(screen.getByText(/1 change on this phone hasn’t been sent/)).toBeOnTheScreen();
  });

  test('with a notes draft, it asks first and names the bike', async () => {
    await renderApp({ bikes: [buildBike()] });
    await pressControl(/^Road Bike/);
    await pressControl('Notes', 'tab');
    await enterText('Bike notes', 'Saddle height 742 mm');
    await pressControl('Back');
    await pressControl('Settings', 'tab');

    await pressControl('Sign out');

    expect(screen.getByLabelText('Sign out now?')).toHaveTextContent(/haven’t saved.*Road Bike/);
  });

  test('confirming signs out', async () => {
    await signOutWithUnsentWrite();

    await pressControl('Discard and sign out');

    expect(screen.getByText('Continue with Strava')).toBeOnTheScreen();
  });
});

describe('Delete everything', () => {
  async function submitDeletion(confirmation) {
    const { server } = await openSettings();
    server.handlers['DELETE /v1/me'] = () => undefined;
    await pressControl('Delete everything');
    await enterText('Type DELETE to confirm', confirmation);
    await pressControl('Delete for good');
    return server.listRequests('DELETE /v1/me');
  }

  test('another word sends nothing', async () => {
    expect(await submitDeletion('delet')).toEqual([]);
  });

  test('the word in any case and with spaces deletes the account', async () => {
    expect(await submitDeletion(' delete ')).toHaveLength(1);
    expect(screen.getByText('Your account and all its data have been deleted.')).toBeOnTheScreen();
  });
});
