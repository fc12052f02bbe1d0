import { screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildBike,
  buildChain,
  buildPreset,
  buildSharedBike,
  SAM,
} from '@test/factories';
import { enterText, pressControl, renderApp, setConnected } from '@test/renderApp';

const BIKE_WITHOUT_PRESET = buildBike({ chains: [buildChain({ presetId: null })], presets: [] });

async function openLogSheet({ bike = BIKE_WITHOUT_PRESET, presets = [] } = {}) {
  const app = await renderApp({ bikes: [bike], account: buildAccount({ presets }) });
  await pressControl(/^Log wax/);
  return app;
}

function openPicker() {
  return pressControl(/^Wax: /);
}

function getField() {
  return screen.getByRole('button', { name: /^Wax: / });
}

test('with no presets, one tap chooses a generic product', async () => {
  await openLogSheet();
  await openPicker();

  await pressControl(/^Drip wax/);

  expect(getField()).toHaveTextContent(/Drip wax · 200 km/);
});

test('its catalogue holds only products of the chain’s kind', async () => {
  await openLogSheet();
  await openPicker();

  await pressControl('Search the catalogue');

  expect(screen.getByText('Secret Chain Blend')).toBeOnTheScreen();
  expect(screen.queryByText('Synergetic')).toBeNull();
});

test('a search for a product of the other kind says why it is hidden', async () => {
  await openLogSheet();
  await openPicker();
  await pressControl('Search the catalogue');

  await enterText('Brand or product', 'synergetic');

  expect(screen.getByText('That’s listed as an oil')).toBeOnTheScreen();
});

test('choosing from the catalogue keeps the input of the form beneath', async () => {
  const { server } = await openLogSheet();
  await pressControl(/Quick link split/, 'checkbox');

  await openPicker();
  await pressControl('Search the catalogue');
  await pressControl(/^Secret Chain Blend/);
  await pressControl('Save wax');

  expect(server.listRequests('POST /v1/bikes/{bikeId}/events')).toMatchObject([
    { body: { presetId: server.account.presets[0].id, quickLinkSplit: true } },
  ]);
});

test('a search without a match becomes the name of an own preset', async () => {
  await openLogSheet();
  await openPicker();
  await pressControl('Search the catalogue');
  await enterText('Brand or product', 'Candle wax');

  await pressControl('Not listed? Make your own');
  await enterText('Reapply every', '120');
  await pressControl('Save preset');

  expect(getField()).toHaveTextContent(/Candle wax · 120 km/);
});

test('a shared bike offers its owner’s presets in use and the helper’s own', async () => {
  await openLogSheet({
    bike: buildSharedBike({ presets: [buildPreset({ userId: SAM.id, name: 'Sam’s wax' })] }),
    presets: [buildPreset({ id: 'preset-own', name: 'Shop wax' })],
  });

  await openPicker();

  expect(screen.getByRole('radio', { name: /^Sam’s wax/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /^Shop wax/ })).not.toBeChecked();
});

test('an existing preset can be chosen offline', async () => {
  const { services } = await openLogSheet({
    presets: [buildPreset(), buildPreset({ id: 'preset-race', name: 'Race wax' })],
  });
  await setConnected(services, false);
  await openPicker();

  await pressControl(/^Race wax/, 'radio');

  expect(getField()).toHaveTextContent(/Race wax/);
});
