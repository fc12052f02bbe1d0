import { screen } from '@testing-library/react-native';

import { buildBike, buildChain } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { pressControl, renderApp, setConnected } from '@test/renderApp';

const UPDATE_ROUTE = 'PATCH /v1/bikes/{bikeId}/chains/{chainId}';

function renderChainWithoutPreset() {
  return renderApp({ bikes: [buildBike({ chains: [buildChain({ presetId: null })] })] });
}

async function pickHotWax() {
  await pressControl(/^Set a preset/);
  await pressControl(/Hot wax/, 'radio');
}

test('two taps set a preset', async () => {
  const { server } = await renderChainWithoutPreset();
  server.handlers[UPDATE_ROUTE] = ({ body }) =>
    server.storeBike(buildBike({ chains: [buildChain(body)] }));

  await pickHotWax();

  expect(screen.getByTestId('bike-card')).toHaveTextContent(/Chain A · Hot wax/);
});

test('a failed save says why', async () => {
  const { server } = await renderChainWithoutPreset();
  server.handlers[UPDATE_ROUTE] = () => createErrorResponse(500, 'internal');

  await pickHotWax();

  expect(screen.getByText(/server had a problem/)).toBeOnTheScreen();
});

test('offline, setting a preset says that it needs a connection', async () => {
  const { services } = await renderChainWithoutPreset();
  await setConnected(services, false);

  await pressControl(/^Set a preset/);

  expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
});
