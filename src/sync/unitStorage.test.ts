import { enqueueAndSync, restartApp, startPhone } from '@test/startPhone';

import { UNIT_KEY } from './UserCache';

test('a launch reads the unit from the preferences', async () => {
  const { services, engine } = await startPhone();
  await services.preferences.setItem(UNIT_KEY, 'mi');

  const { snapshot } = await restartApp(services, engine);

  expect(snapshot?.account.user.unit).toBe('mi');
});

test('a unit changed on another phone replaces the stored one', async () => {
  const { server, services, engine } = await startPhone();
  server.account.user.unit = 'mi';

  await engine.requestSync();

  expect(await services.preferences.getItem(UNIT_KEY)).toBe('mi');
});

test('a unit change stays queued until the preferences have stored it', async () => {
  const { services, engine } = await startPhone();
  jest.spyOn(services.preferences, 'setItem').mockRejectedValue(new Error('disk is full'));

  await enqueueAndSync(engine, { type: 'set_unit', unit: 'mi' });

  const { snapshot } = await restartApp(services, engine);
  expect(snapshot?.pendingWrites).toMatchObject([{ type: 'set_unit', errorCode: null }]);
});
