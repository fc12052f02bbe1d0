import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  buildAccount,
  buildBike,
  buildChain,
  buildEvent,
  buildPreset,
  getDaysAgo,
} from '@test/factories';
import { pickDate, pressControl, renderApp } from '@test/renderApp';
import { buildShelfChain } from '@test/renderChainsTab';

const presets = [
  buildPreset(),
  buildPreset({ id: 'preset-drip', name: 'Drip wax', intervalM: 150_000 }),
  buildPreset({ id: 'preset-oil', name: 'Wet lube', kind: 'oil' }),
];
const dueChain = buildChain({ distanceSinceApplyM: 275_000 });
const oilFields = { kind: 'oil', presetId: 'preset-oil' };

// Jest's default font scale is 2, at which even two chains are shown as a list.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

/** Opens the sheet from the Garage. */
async function openLogSheet(chains, events = []) {
  const app = await renderApp({
    bikes: [buildBike({ chains, events, presets })],
    account: buildAccount({ presets }),
  });
  await pressControl(/^Log (wax|oil)/);
  return app;
}

test('a wax takes two taps and repeats the last preset and quickLinkSplit', async () => {
  const { listSentEvents } = await openLogSheet(
    [buildChain({ lastAppliedAt: getDaysAgo(1) })],
    [buildEvent({ quickLinkSplit: true })],
  );

  await pressControl('Save wax');

  expect(listSentEvents()).toMatchObject([
    { kind: 'wax', chainId: 'chain-a', presetId: 'preset-wax', quickLinkSplit: true },
  ]);
});

test('the sheet says what the counter resets from', async () => {
  await openLogSheet([dueChain]);

  expect(screen.getByText('Chain A goes from 275 km to 0 km')).toBeOnTheScreen();
});

test('the reset line is hidden for a backdated log', async () => {
  await openLogSheet([dueChain]);

  await pickDate('When', new Date(2027, 0, 5));

  expect(screen.queryByText(/goes from/)).toBeNull();
});

test('a wax on an earlier day is dated 20:00', async () => {
  const { listSentEvents } = await openLogSheet([dueChain]);

  await pickDate('When', new Date(2027, 0, 5));
  await pressControl('Save wax');

  expect(listSentEvents()).toMatchObject([{ at: new Date(2027, 0, 5, 20).toISOString() }]);
});

test('one save waxes every selected chain', async () => {
  const { listSentEvents } = await openLogSheet([
    dueChain,
    buildShelfChain('B'),
    buildShelfChain('C'),
  ]);

  await pressControl('Chain C', 'checkbox');
  await pressControl('Save wax');

  expect(listSentEvents()).toMatchObject([{ chainId: 'chain-a' }, { chainId: 'chain-c' }]);
});

test('twelve chains are chosen from a list', async () => {
  const { listSentEvents } = await openLogSheet([
    dueChain,
    ...[...'BCDEFGHIJKL'].map((suffix) => buildShelfChain(suffix)),
  ]);

  await pressControl('Chain: Chain A · fitted');
  await pressControl('Chain L', 'checkbox');
  await pressControl('Save wax');

  expect(listSentEvents()).toMatchObject([{ chainId: 'chain-a' }, { chainId: 'chain-l' }]);
});

test('saving is disabled while no chain is selected', async () => {
  await openLogSheet([dueChain, buildShelfChain('B')]);

  await pressControl('Chain A · fitted', 'checkbox');

  expect(screen.getByRole('button', { name: 'Save wax' })).toBeDisabled();
});

test('a retired chain is not offered', async () => {
  await openLogSheet([dueChain, buildShelfChain('B'), buildShelfChain('C', { state: 'retired' })]);

  expect(screen.getAllByRole('checkbox', { name: /^Chain/ })).toHaveLength(2);
});

test('choosing another chain instead prefills its preset', async () => {
  const { listSentEvents } = await openLogSheet([
    dueChain,
    buildShelfChain('B', { presetId: 'preset-drip' }),
  ]);

  await pressControl('Chain B', 'checkbox');
  await pressControl('Chain A · fitted', 'checkbox');
  await pressControl('Save wax');

  expect(listSentEvents()).toMatchObject([{ chainId: 'chain-b', presetId: 'preset-drip' }]);
});

test('a chosen preset is kept when another chain is selected', async () => {
  const { listSentEvents } = await openLogSheet([dueChain, buildShelfChain('B')]);
  await pressControl('Wax: Hot wax');
  await pressControl(/Drip wax/, 'radio');

  await pressControl('Chain B', 'checkbox');
  await pressControl('Save wax');

  expect(listSentEvents()).toMatchObject([
    { presetId: 'preset-drip' },
    { presetId: 'preset-drip' },
  ]);
});

test('choosing an oiled chain replaces the waxed selection and its preset', async () => {
  const { listSentEvents } = await openLogSheet([dueChain, buildShelfChain('B', oilFields)]);

  await pressControl('Chain B', 'checkbox');
  await pressControl('Save oil');

  expect(listSentEvents()).toMatchObject([
    { kind: 'oil', chainId: 'chain-b', presetId: 'preset-oil' },
  ]);
});

test('"Degreased first" logs a degrease before the oil', async () => {
  const { listSentEvents } = await openLogSheet([buildChain(oilFields)]);

  await pressControl('Degreased first', 'checkbox');
  await pressControl('Save oil');

  expect(listSentEvents()).toMatchObject([{ kind: 'degrease' }, { kind: 'oil' }]);
});
