import { screen } from '@testing-library/react-native';
import { loadAsync as loadFonts } from 'expo-font';

import { createFakeServices } from '@test/fakes/services';
import { InMemoryServer } from '@test/InMemoryServer';
import { launchApp, pressControl } from '@test/renderApp';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  loadAsync: jest.fn(async () => {}),
}));

const READ_ERROR = new Error('secure store is unavailable');

async function launchWithReadError() {
  const services = createFakeServices(new InMemoryServer());
  jest.spyOn(services.secureStore, 'getItem').mockRejectedValueOnce(READ_ERROR);
  await launchApp(services);
  return services;
}

test('a failed start is reported with its cause', async () => {
  const services = await launchWithReadError();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(READ_ERROR);
});

test('a failed start is not shown before the fonts have loaded', async () => {
  jest.mocked(loadFonts).mockReturnValueOnce(new Promise(() => {}));

  await launchWithReadError();

  expect(screen.queryByText('Quietlink couldn’t start')).toBeNull();
});

test('a failed start can be retried', async () => {
  await launchWithReadError();

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Continue with Strava' })).toBeOnTheScreen();
});
