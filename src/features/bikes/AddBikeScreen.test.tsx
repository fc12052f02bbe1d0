import { screen, userEvent } from '@testing-library/react-native';

import { buildBike } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { advanceTime, enterText, pressControl, renderApp, setConnected } from '@test/renderApp';

async function openAddBike() {
  const { server, services } = await renderApp();
  const createBike = jest.fn(({ body }) =>
    server.storeBike(buildBike({ id: body.id, name: body.name })),
  );
  server.handlers['POST /v1/bikes'] = createBike;
  await pressControl('Add a bike by hand');
  const listSentBikes = () => server.listRequestBodies('POST /v1/bikes');
  return { server, services, createBike, listSentBikes };
}

async function fillRequiredFields() {
  await enterText('Name', ' Tandem ');
  await pressControl('Waxed', 'radio');
}

async function choosePreset() {
  await pressControl(/^Wax:/);
  await pressControl(/Hot wax/, 'radio');
}

test('Save is disabled until a chain kind is chosen', async () => {
  await openAddBike();

  await enterText('Name', 'Tandem');

  expect(screen.getByRole('button', { name: 'Save bike' })).toBeDisabled();
  expect(screen.getByText('Choose waxed or oiled')).toBeOnTheScreen();
});

test('the request holds the name, odometer, preset and distance since the last wax', async () => {
  const { listSentBikes } = await openAddBike();
  await fillRequiredFields();
  await choosePreset();
  await enterText('Distance so far', '4000');
  await enterText('Since last wax', '12,5');

  await pressControl('Save bike');

  expect(listSentBikes()).toMatchObject([
    {
      name: 'Tandem',
      odometerM: 4_000_000,
      chain: { kind: 'wax', presetId: 'preset-wax', distanceSinceApplyM: 12_500 },
    },
  ]);
});

test('saving returns to the garage with the new bike', async () => {
  await openAddBike();
  await fillRequiredFields();

  await pressControl('Save bike');

  expect(screen.getByTestId('bike-card')).toHaveTextContent(/^Tandem/);
});

test('changing the kind clears the preset', async () => {
  const { listSentBikes } = await openAddBike();
  await fillRequiredFields();
  await choosePreset();

  await pressControl('Oiled', 'radio');
  await pressControl('Save bike');

  expect(listSentBikes()).toMatchObject([{ chain: { kind: 'oil', presetId: null } }]);
});

test.each([
  ['Name', '  ', 'Give the bike a name'],
  ['Distance so far', 'far', 'Enter a number, like 12.5'],
  ['Since last wax', '-5', 'A distance can’t be negative'],
])('%s "%s" shows an error and sends nothing', async (label, text, expectedError) => {
  const { listSentBikes } = await openAddBike();
  await fillRequiredFields();

  await enterText(label, text);
  await pressControl('Save bike');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(listSentBikes()).toEqual([]);
});

test('a retry repeats the failed request with the same ids', async () => {
  const { createBike, listSentBikes } = await openAddBike();
  createBike.mockReturnValueOnce(createErrorResponse(500, 'internal'));
  await fillRequiredFields();
  await pressControl('Save bike');
  expect(screen.getByText(/server had a problem/)).toBeOnTheScreen();

  await pressControl('Save bike');

  const [firstRequest, secondRequest] = listSentBikes();
  expect(secondRequest).toEqual(firstRequest);
});

test('the form closes when a sync brings a bike whose response was lost', async () => {
  const { createBike } = await openAddBike();
  const storeBike = createBike.getMockImplementation();
  createBike.mockImplementationOnce((request) => {
    storeBike(request);
    throw new TypeError('Network request failed');
  });
  await fillRequiredFields();

  await pressControl('Save bike');

  expect(screen.getByTestId('bike-card')).toHaveTextContent(/^Tandem/);
});

test('offline, Save is disabled and says why', async () => {
  const { services } = await openAddBike();
  await fillRequiredFields();

  await setConnected(services, false);

  expect(screen.getByRole('button', { name: 'Save bike' })).toBeDisabled();
  expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
});

test('Back asks first, and "Keep editing" keeps the input', async () => {
  await openAddBike();
  await enterText('Name', 'Tandem');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tandem');
});

test('discarding returns to the garage', async () => {
  await openAddBike();
  await enterText('Name', 'Tandem');

  await pressControl('Back');
  await pressControl('Discard');

  expect(screen.getByText('No bikes yet')).toBeOnTheScreen();
});

test('a preset that is saved after its picker was closed keeps the distance typed since', async () => {
  const { server } = await openAddBike();
  const savePreset = server.handlers['PUT /v1/presets/{id}'];
  server.handlers['PUT /v1/presets/{id}'] = (request) =>
    new Promise((resolve) => setTimeout(() => resolve(savePreset(request)), 10_000));
  await fillRequiredFields();
  await pressControl(/^Wax:/);
  await pressControl(/Make your own/);
  await userEvent.paste(screen.getAllByLabelText('Name').at(-1), 'Candle wax');
  await enterText('Reapply every', '150');
  await pressControl('Save preset');
  await pressControl('Cancel');
  await pressControl('Discard');
  await pressControl('Close');

  await enterText('Since last wax', '120');
  await advanceTime(10_000);

  expect(screen.getByLabelText('Since last wax')).toHaveDisplayValue('120');
});
