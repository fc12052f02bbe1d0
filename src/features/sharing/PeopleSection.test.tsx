import { screen, userEvent } from '@testing-library/react-native';

import {
  ALEX,
  buildAccount,
  buildBike,
  buildMember,
  buildSharedBike,
  getDaysAgo,
  SAM,
} from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { advanceTime, enterText, pressControl, renderApp, setConnected } from '@test/renderApp';

const SAVE_NICKNAME_ROUTE = 'PUT /v1/nicknames/{targetType}/{targetId}';
const MUTE = { mutedUserId: SAM.id, since: getDaysAgo(2), endedAt: null };

async function openSettings({ bikes = [buildSharedBike()], ...account } = {}) {
  const app = await renderApp({ bikes, account: buildAccount(account) });
  const { server } = app;
  server.handlers['PUT /v1/mutes/{userId}'] = ({ params }) => {
    server.account.mutes = [{ ...MUTE, mutedUserId: params.userId }];
  };
  server.handlers['DELETE /v1/mutes/{userId}'] = () => {
    server.account.mutes = [{ ...MUTE, endedAt: getDaysAgo(0) }];
  };
  server.handlers[SAVE_NICKNAME_ROUTE] = ({ params, body }) => {
    server.account.nicknames = [{ ...params, ...body }];
  };
  server.handlers['DELETE /v1/nicknames/{targetType}/{targetId}'] = () => {
    server.account.nicknames = [];
  };
  await pressControl('Settings', 'tab');
  return app;
}

describe('list', () => {
  test('without a shared bike, it says who will appear', async () => {
    await openSettings({ bikes: [buildBike()] });

    expect(screen.getByText(/^People you share a bike with/)).toBeOnTheScreen();
  });

  test('a person on several bikes is listed once, with those bikes', async () => {
    const names = ['Town', 'Gravel', 'Cargo', 'Tandem'];
    await openSettings({ bikes: names.map((name) => buildSharedBike({ id: name, name })) });

    expect(screen.getByText('Sam Okafor')).toBeOnTheScreen();
    expect(screen.getByText('Owns Town, Gravel and 2 more')).toBeOnTheScreen();
  });

  test('a person with a nickname is sorted by it', async () => {
    const zoe = { id: 'user-zoe', displayName: 'Zoe Young' };
    const members = [
      buildMember(ALEX, 'owner'),
      buildMember(SAM, 'helper'),
      buildMember(zoe, 'helper'),
    ];

    await openSettings({
      bikes: [buildBike({ members })],
      nicknames: [{ targetType: 'user', targetId: zoe.id, text: 'Bike shop' }],
    });

    expect(screen.getAllByRole('switch')[0]).toHaveAccessibleName('Mute Bike shop (Zoe Young)');
  });

  test('offline, its controls are disabled with the reason', async () => {
    const { services } = await openSettings();

    await setConnected(services, false);

    expect(screen.getByRole('switch', { name: 'Mute Sam Okafor' })).toBeDisabled();
    expect(screen.getByText('Muting and nicknames need a connection.')).toBeOnTheScreen();
  });
});

describe('a list of seven people', () => {
  const bikes = ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli', 'Fay', 'Zoë O’Neill'].map((name, index) =>
    buildSharedBike({
      id: `bike-${index}`,
      name: `Cargo ${index}`,
      members: [buildMember({ id: name, displayName: name }, 'owner'), buildMember(ALEX, 'helper')],
    }),
  );
  const nicknames = [{ targetType: 'user', targetId: 'Fay', text: 'Neighbour' }];

  test('starts with five', async () => {
    await openSettings({ bikes });

    expect(screen.getAllByRole('switch')).toHaveLength(5);
  });

  test('shows the others on request', async () => {
    await openSettings({ bikes });

    await pressControl('Show 2 more people');

    expect(screen.getAllByRole('switch')).toHaveLength(7);
  });

  test.each([
    [" o'neill ZOE ", 'Zoë O’Neill'],
    ['neigh', 'Neighbour (Fay)'],
    ['cargo 3', 'Dev'],
  ])('is searched for "%s", which finds only %s', async (query, expectedName) => {
    await openSettings({ bikes, nicknames });

    await enterText('Person or bike', query);

    expect(screen.getByRole('switch')).toHaveAccessibleName(`Mute ${expectedName}`);
  });
});

describe('two helpers with the same name', () => {
  const otherSam = { ...buildMember(SAM, 'helper'), userId: 'user-other', joinedAt: getDaysAgo(3) };
  const bikes = [
    buildBike({ members: [buildMember(ALEX, 'owner'), buildMember(SAM, 'helper'), otherSam] }),
  ];

  test('are distinguished by when they joined', async () => {
    await openSettings({ bikes });

    expect(screen.getByText(/Joined 19 Nov at 12:00$/)).toBeOnTheScreen();
    expect(screen.getByText(/Joined 5 Jan at 12:00$/)).toBeOnTheScreen();
  });

  test('are muted separately', async () => {
    await openSettings({ bikes });
    const [firstSwitch, secondSwitch] = screen.getAllByRole('switch', { name: 'Mute Sam Okafor' });

    await userEvent.press(secondSwitch);
    await advanceTime();

    expect(firstSwitch).not.toBeChecked();
    expect(secondSwitch).toBeChecked();
  });
});

describe('mute', () => {
  test('an ended mute shows alerts as on', async () => {
    await openSettings({ mutes: [MUTE] });

    await pressControl('Mute Sam Okafor', 'switch');

    expect(screen.getByText('Alerts on')).toBeOnTheScreen();
  });

  test('a failed request resets the switch and says why', async () => {
    const { server } = await openSettings();
    server.handlers['PUT /v1/mutes/{userId}'] = () => createErrorResponse(500, 'internal');

    await pressControl('Mute Sam Okafor', 'switch');

    expect(screen.getByRole('switch', { name: 'Mute Sam Okafor' })).not.toBeChecked();
    expect(screen.getByText(/server had a problem/)).toBeOnTheScreen();
  });
});

describe('nickname', () => {
  test('it is trimmed, and shown beside the real name', async () => {
    await openSettings();
    await pressControl('Nickname for Sam Okafor');

    await enterText('Nickname', ' Shop ');
    await pressControl('Save nickname');

    expect(screen.getByText('Shop (Sam Okafor)')).toBeOnTheScreen();
  });

  test('clearing the field removes it', async () => {
    await openSettings({ nicknames: [{ targetType: 'user', targetId: SAM.id, text: 'Shop' }] });
    await pressControl('Nickname for Shop (Sam Okafor)');

    await pressControl('Clear nickname');
    await pressControl('Remove nickname');

    expect(screen.getByRole('button', { name: 'Nickname for Sam Okafor' })).toBeOnTheScreen();
  });

  test('41 characters are refused', async () => {
    const { server } = await openSettings();
    await pressControl('Nickname for Sam Okafor');

    await enterText('Nickname', 'x'.repeat(41));
    await pressControl('Save nickname');

    expect(screen.getByText('Use 40 characters or fewer')).toBeOnTheScreen();
    expect(server.listRequests(SAVE_NICKNAME_ROUTE)).toEqual([]);
  });
});
