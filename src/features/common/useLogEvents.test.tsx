import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildBike } from '@test/factories';
import { pressControl, renderApp } from '@test/renderApp';

const CONFIRMATION = 'Waxed Chain A';

async function logWax() {
  await renderApp({ bikes: [buildBike()] });
  await pressControl(/^Road Bike/);
  await pressControl('Log wax');
  await pressControl('Save wax');
}

test('the confirmation starts where the header’s buttons end', async () => {
  await logWax();

  fireEvent(screen.getByTestId('screen-header'), 'layout', {
    nativeEvent: { layout: { height: 107 } },
  });

  expect(screen.getByTestId('toast-host')).toHaveStyle({ top: 100 });
});

test('a tap dismisses the confirmation', async () => {
  await logWax();

  await userEvent.press(screen.getByText(CONFIRMATION));

  expect(screen.queryByText(CONFIRMATION)).toBeNull();
});

test('opening a sheet dismisses the confirmation', async () => {
  await logWax();
  expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();

  await pressControl('Add distance');

  expect(screen.queryByText(CONFIRMATION)).toBeNull();
});
