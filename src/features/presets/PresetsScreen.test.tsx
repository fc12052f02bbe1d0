import { screen, within } from '@testing-library/react-native';

import { buildAccount, buildBike, buildChain, buildPreset } from '@test/factories';
import { enterText, pressControl, renderApp } from '@test/renderApp';

async function openPresets({ presets = [buildPreset()], unit = 'km' } = {}) {
  const chains = [buildChain(), buildChain({ id: 'chain-b', label: 'Chain B', state: 'shelf' })];
  const { server } = await renderApp({
    bikes: [buildBike({ chains })],
    account: buildAccount({ presets, user: { ...buildAccount().user, unit } }),
  });
  await pressControl('Presets', 'tab');
  return { server };
}

test('a preset shows the chains that use it', async () => {
  await openPresets();

  expect(screen.getByText('Road Bike · Chain A, Chain B')).toBeOnTheScreen();
});

test('a new preset appears in the list', async () => {
  await openPresets({ presets: [] });

  await pressControl('Make your own');
  await enterText('Name', ' Winter lube ');
  await pressControl('Oil', 'radio');
  await enterText('Reapply every', '180');
  await pressControl('Save preset');

  expect(screen.getByRole('button', { name: /^Winter lube/ })).toHaveTextContent(
    /Oil · not in use180km/,
  );
});

test('a preset without a name is not sent', async () => {
  const { server } = await openPresets();

  await pressControl('New preset');
  await enterText('Reapply every', '180');
  await pressControl('Save preset');

  expect(screen.getByText('Give the preset a name')).toBeOnTheScreen();
  expect(server.listRequests('PUT /v1/presets/{id}')).toEqual([]);
});

test.each(['km', 'mi'])('saving a preset untouched in %s changes nothing', async (unit) => {
  const fields = { name: 'Hot wax', kind: 'wax', intervalM: 312_345, catalogId: 'silca-blend' };
  const { server } = await openPresets({ presets: [buildPreset(fields)], unit });

  await pressControl(/^Hot wax/);
  await pressControl('Save preset');

  expect(server.listRequests('PUT /v1/presets/{id}')).toMatchObject([{ body: fields }]);
});

test('changing the kind warns that chains lose the preset', async () => {
  await openPresets();
  await pressControl(/^Hot wax/);

  await pressControl('Oil', 'radio');

  expect(screen.getByText(/takes this preset off its 2 chains/)).toBeOnTheScreen();
});

test('deleting a preset in use names its chains first', async () => {
  const { server } = await openPresets();
  await pressControl(/^Hot wax/);

  await pressControl('Delete preset');

  const dialog = within(screen.getByLabelText('Delete Hot wax?'));
  expect(dialog.getByText('Road Bike · Chain A, Chain B')).toBeOnTheScreen();
  expect(server.listRequests('DELETE /v1/presets/{id}')).toEqual([]);
});

test('a deleted preset leaves the list', async () => {
  await openPresets();
  await pressControl(/^Hot wax/);
  await pressControl('Delete preset');

  await pressControl('Delete');

  expect(screen.getByText('No presets yet')).toBeOnTheScreen();
});
