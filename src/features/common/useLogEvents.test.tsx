import { screen, userEvent } from '@testing-library/react-native';

import { buildBike } from '@test/factories';
import { pressControl, renderApp } from '@test/renderApp';

const CONFIRMATION = 'Waxed Chain A';

async function logWax() {
  await renderApp({ bikes: [buildBike()] });
  await pressControl(/^Log wax/);
  await pressControl('Save wax');
}

test('a tap dismisses the confirmation', async () => {
  await logWax();

  await userEvent.press(screen.getByText(CONFIRMATION));

  expect(screen.queryByText(CONFIRMATION)).toBeNull();
});

test('opening a sheet dismisses the confirmation', async () => {
  await logWax();
  expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();

  await pressControl(/^Add distance/);

  expect(screen.queryByText(CONFIRMATION)).toBeNull();
});
