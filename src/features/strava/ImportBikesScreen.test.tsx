import { act, screen, userEvent } from '@testing-library/react-native';

import { buildAccount, buildBike } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { enterText, pressControl, renderApp, setConnected } from '@test/renderApp';

const RACER = { id: 'b1', name: 'Racer', distanceM: 8_412_000, importedBikeId: null };
const COMMUTER = { id: 'b2', name: 'Commuter', distanceM: 3_067_000, importedBikeId: null };

async function renderGarage(options) {
  const { server, services } = await renderApp(options);
  const storeBike = ({ body: { id, name, stravaGearId } }) =>
    server.storeBike(buildBike({ id, name, stravaGearId, stravaLinkStatus: 'ok' }));
  const listStravaBikes = jest.fn(() => ({ bikes: [RACER, COMMUTER] }));
  const createBike = jest.fn(storeBike);
  server.handlers['GET /v1/strava/bikes'] = listStravaBikes;
  server.handlers['POST /v1/bikes'] = createBike;
  const listSentBikes = () => server.listRequestBodies('POST /v1/bikes');
  return { server, services, listStravaBikes, createBike, storeBike, listSentBikes };
}

function openImport() {
  return pressControl(/^Import/);
}

/** Requires the bikes to be selected from top to bottom. */
async function selectBike(name, kindLabel) {
  await pressControl(name, 'checkbox');
  await userEvent.press(screen.getAllByRole('radio', { name: kindLabel }).at(-1));
}

describe('before the list is shown', () => {
  test('a pending read shows the skeleton', async () => {
    const { listStravaBikes } = await renderGarage();
    listStravaBikes.mockReturnValue(new Promise(() => {}));

    await openImport();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test.each([
    ['No bikes on Strava', () => ({ bikes: [] })],
    ['Strava is busy', () => createErrorResponse(503, 'strava_rate_limited')],
    ['Couldn’t load your Strava bikes', () => createErrorResponse(502, 'strava_unavailable')],
  ])('"%s" offers another read', async (expectedTitle, createResponse) => {
    const { listStravaBikes } = await renderGarage();
    listStravaBikes.mockImplementationOnce(createResponse);
    await openImport();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    await pressControl(/again$/);

    expect(screen.getByRole('checkbox', { name: 'Racer' })).toBeOnTheScreen();
  });

  test('the list loads when the connection returns', async () => {
    const { services } = await renderGarage();
    act(() => services.network.setConnected(false));
    await openImport();
    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();

    await setConnected(services, true);

    expect(screen.getByRole('checkbox', { name: 'Racer' })).toBeOnTheScreen();
  });

  test.each([
    ['Ask again', { missingPermissions: ['bike_list'] }],
    ['Reconnect', { status: 'reconnect_required' }],
  ])('the list loads after "%s" restores access', async (actionLabel, stravaState) => {
    const healthyState = buildAccount().strava;
    const account = buildAccount({ strava: { ...healthyState, ...stravaState } });
    await renderGarage({ account });
    await openImport();
    account.strava = healthyState;

    await pressControl(actionLabel);

    expect(screen.getByRole('checkbox', { name: 'Racer' })).toBeOnTheScreen();
  });
});

test('an imported bike is marked and cannot be selected', async () => {
  const { listStravaBikes } = await renderGarage();
  listStravaBikes.mockReturnValue({ bikes: [{ ...RACER, importedBikeId: 'bike-1' }, COMMUTER] });

  await openImport();

  expect(screen.getByText('Imported')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Racer' })).toBeNull();
});

test('Save is disabled while a selected bike has no kind, and names that bike', async () => {
  await renderGarage();
  await openImport();

  await selectBike('Racer', 'Waxed');
  await pressControl('Commuter', 'checkbox');

  expect(screen.getByRole('button', { name: 'Add 2 bikes' })).toBeDisabled();
  expect(screen.getByText('Choose waxed or oiled for Commuter')).toBeOnTheScreen();
});

test('the distance since the last oil is also the initial distance since degrease', async () => {
  const { listSentBikes } = await renderGarage();
  await openImport();
  await selectBike('Commuter', 'Oiled');
  await enterText('Since last oil', '120');

  await pressControl('Add 1 bike');

  expect(listSentBikes()).toMatchObject([
    {
      stravaGearId: COMMUTER.id,
      chain: { kind: 'oil', distanceSinceApplyM: 120_000, distanceSinceDegreaseM: 120_000 },
    },
  ]);
});

test('deselecting one bike keeps the input of the other', async () => {
  const { listSentBikes } = await renderGarage();
  await openImport();
  await selectBike('Racer', 'Waxed');
  await selectBike('Commuter', 'Oiled');
  await enterText('Since last oil', '80');

  await pressControl('Racer', 'checkbox');

  expect(screen.getByLabelText('Since last oil')).toHaveDisplayValue('80');
  await pressControl('Add 1 bike');
  expect(listSentBikes()).toMatchObject([
    { name: 'Commuter', chain: { distanceSinceApplyM: 80_000 } },
  ]);
});

test('an invalid distance shows its error and imports nothing', async () => {
  const { listSentBikes } = await renderGarage();
  await openImport();
  await selectBike('Racer', 'Waxed');
  await selectBike('Commuter', 'Oiled');
  await enterText('Since last oil', '1,000');

  await pressControl('Add 2 bikes');

  expect(screen.getByText(/without a separator/)).toBeOnTheScreen();
  expect(listSentBikes()).toEqual([]);
});

describe('when the second of two bikes fails', () => {
  async function importWithFailure() {
    const app = await renderGarage();
    app.createBike
      .mockImplementationOnce(app.storeBike)
      .mockReturnValueOnce(createErrorResponse(502, 'strava_unavailable'));
    await openImport();
    await selectBike('Racer', 'Waxed');
    await selectBike('Commuter', 'Oiled');
    await enterText('Since last oil', '80');
    await pressControl('Add 2 bikes');
    return app;
  }

  test('it is named and keeps its input', async () => {
    await importWithFailure();

    expect(screen.getByText('Couldn’t add Commuter')).toBeOnTheScreen();
    expect(screen.getByLabelText('Since last oil')).toHaveDisplayValue('80');
  });

  test('a retry repeats only its request', async () => {
    const { listSentBikes } = await importWithFailure();
    const [racerRequest, commuterRequest] = listSentBikes();

    await pressControl('Add 1 bike');

    expect(listSentBikes()).toEqual([racerRequest, commuterRequest, commuterRequest]);
    expect(screen.getAllByTestId('bike-card')).toHaveLength(2);
  });
});

test('a bike whose response was lost is shown as imported', async () => {
  const { createBike, storeBike } = await renderGarage();
  createBike.mockImplementationOnce((request) => {
    storeBike(request);
    throw new TypeError('Network request failed');
  });
  await openImport();
  await selectBike('Racer', 'Waxed');

  await pressControl('Add 1 bike');

  expect(screen.getByText('Imported')).toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t add Racer')).toBeNull();
});

describe('with an unlinked bike in the garage', () => {
  async function chooseLinkTarget() {
    const app = await renderGarage({ bikes: [buildBike()] });
    await openImport();
    await pressControl('Racer', 'checkbox');
    await pressControl('Add as: A new bike');
    await pressControl(/Link to Road Bike/);
    return app;
  }

  test('a Strava bike is linked to it and no bike is created', async () => {
    const { server } = await chooseLinkTarget();
    server.handlers['PUT /v1/bikes/{bikeId}/strava-link'] = ({ params, body }) =>
      server.storeBike(buildBike({ ...body, id: params.bikeId, stravaLinkStatus: 'ok' }));

    await pressControl('Add 1 bike');

    expect(server.bikes).toMatchObject([{ id: 'bike-1', stravaGearId: RACER.id }]);
  });

  test('it is not offered to a second Strava bike', async () => {
    await chooseLinkTarget();

    await pressControl('Commuter', 'checkbox');

    expect(screen.queryByRole('button', { name: 'Add as: A new bike' })).toBeNull();
  });
});

test('leaving with input asks first', async () => {
  await renderGarage();
  await openImport();
  await selectBike('Racer', 'Waxed');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
