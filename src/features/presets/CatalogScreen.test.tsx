import { screen } from '@testing-library/react-native';

import { buildAccount, buildPreset } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { createErrorResponse, InMemoryServer } from '@test/InMemoryServer';
import { enterText, launchApp, pressControl, renderApp } from '@test/renderApp';
import { startSession } from '@test/startSession';

async function openCatalog() {
  await pressControl('Presets', 'tab');
  await pressControl(/^Search the catalogue/);
}

test('each product says where its distance comes from', async () => {
  await renderApp();

  await openCatalog();

  expect(screen.getByRole('button', { name: /^Secret Chain/ })).toHaveTextContent(/Maker’s figure/);
  expect(screen.getByRole('button', { name: /^Pro Wax/ })).toHaveTextContent(/From a review/);
  expect(screen.getByRole('button', { name: /^Synergetic/ })).toHaveTextContent(/Typical for type/);
});

test('the Oil filter hides waxes', async () => {
  await renderApp();
  await openCatalog();

  await pressControl('Oil', 'radio');

  expect(screen.getByText('Synergetic')).toBeOnTheScreen();
  expect(screen.queryByText('Secret Chain Blend')).toBeNull();
});

test('a tap creates a preset with the product’s kind and interval', async () => {
  const { server } = await renderApp({ account: buildAccount({ presets: [] }) });
  await openCatalog();

  await pressControl(/^Synergetic/);

  expect(server.account.presets).toMatchObject([
    { name: 'Silca Synergetic', kind: 'oil', intervalM: 250_000, catalogId: 'silca-synergetic' },
  ]);
});

test('a tap on a product that is already a preset opens that preset', async () => {
  const presets = [buildPreset({ name: 'Race wax', catalogId: 'silca-blend' })];
  const { server } = await renderApp({ account: buildAccount({ presets }) });
  await openCatalog();

  await pressControl(/^Secret Chain/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Race wax');
  expect(server.listRequests('PUT /v1/presets/{id}')).toEqual([]);
});

test('a second tap after a failure repeats the preset’s id', async () => {
  const { server } = await renderApp();
  server.handlers['PUT /v1/presets/{id}'] = () => createErrorResponse(503, 'unavailable');
  await openCatalog();

  await pressControl(/^Synergetic/);
  await pressControl(/^Synergetic/);

  const [first, second] = server.listRequests('PUT /v1/presets/{id}');
  expect(second.params.id).toBe(first.params.id);
});

test('the catalogue downloaded at launch is searchable offline after a restart', async () => {
  const { services } = await renderApp();
  screen.unmount();
  services.network.setConnected(false);
  await launchApp({ ...services, fetch: jest.fn().mockRejectedValue(new TypeError('offline')) });
  await openCatalog();

  await enterText('Brand or product', 'peatys');

  expect(screen.getByText('LinkLube Dry')).toBeOnTheScreen();
  expect(screen.queryByText('Synergetic')).toBeNull();
});

test('a failed download can be retried', async () => {
  const server = new InMemoryServer();
  const getCatalog = jest
    .spyOn(server.handlers, 'GET /v1/catalog')
    .mockImplementation(() => createErrorResponse(503, 'unavailable'));
  const services = createFakeServices(server);
  await startSession(services);
  await launchApp(services);
  await openCatalog();
  getCatalog.mockRestore();

  await pressControl('Try again');

  expect(screen.getByText('Synergetic')).toBeOnTheScreen();
});
