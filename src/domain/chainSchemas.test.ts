import { buildBike, buildChain } from '@test/factories';

import { createNewChainSchema, createPercentSchema } from './chainSchemas';
import { WEAR_PERCENT_RANGE } from './limits';

const wearSchema = createPercentSchema(WEAR_PERCENT_RANGE);

function parseNewChain(fields, bike = buildBike()) {
  return createNewChainSchema(bike, 'km').safeParse({
    label: 'Chain B',
    kind: 'wax',
    presetId: null,
    distanceSinceApplyM: '',
    distanceSinceDegreaseM: '',
    totalDistanceM: '',
    quickLinkSplits: '',
    shouldFit: false,
    ...fields,
  });
}

test.each([
  ['0,5', 0.5],
  ['.75', 0.75],
  ['0.5%', 0.5],
  [' 0,25 % ', 0.25],
  ['0', 0],
])('wear typed as %j is %d', (text, expected) => {
  expect(wearSchema.parse(text)).toBe(expected);
});

test.each(['', '%', 'worn', '-0.5', '75'])('wear typed as %j is refused with the range', (text) => {
  expect(wearSchema.safeParse(text).error?.issues[0].message).toBe(
    'Enter a percentage from 0 to 5, like 0.5',
  );
});

test.each([
  [{ label: ' chain a ' }, 'Another chain on this bike has that name'],
  [{ label: ' ' }, 'Give the chain a name'],
  [
    { distanceSinceApplyM: '120', totalDistanceM: '80' },
    'The total can’t be less than the other distances',
  ],
  [{ quickLinkSplits: '1.5' }, 'Enter a whole number from 0 to 1,000'],
  [{ quickLinkSplits: '-1' }, 'Enter a whole number from 0 to 1,000'],
])('a new chain with %j is refused', (fields, expected) => {
  expect(parseNewChain(fields).error?.issues[0].message).toBe(expected);
});

test('a new chain can reuse the label of a retired one', () => {
  const bike = buildBike({ chains: [buildChain({ state: 'retired' })] });

  expect(parseNewChain({ label: 'Chain A' }, bike).success).toBe(true);
});
