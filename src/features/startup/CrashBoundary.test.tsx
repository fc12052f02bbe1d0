import { screen } from '@testing-library/react-native';

import { buildBike } from '@test/factories';
import { pressControl, renderApp } from '@test/renderApp';

jest.mock('@/features/settings/SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('render failed');
  },
}));

async function crashApp() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp({ bikes: [buildBike()] });
  await pressControl('Settings', 'tab');
  return app;
}

test('a render error is reported', async () => {
  const { services } = await crashApp();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(new Error('render failed'));
});

test('Restart opens the Garage with its bikes', async () => {
  await crashApp();

  await pressControl('Restart');

  expect(screen.getByRole('button', { name: /^Road Bike/ })).toBeOnTheScreen();
});
