import { buildChain } from '@test/factories';

import { suggestChainLabel } from './chainLabels';

test.each([
  [[], 'Chain 1'],
  [['Chain A'], 'Chain B'],
  [['Chain 9'], 'Chain 10'],
  [['A', 'B'], 'C'],
  [['KMC #1'], 'KMC #2'],
  [['chain b', 'Chain A'], 'Chain C'],
  [['KMC X11'], 'Chain 2'],
  [['Chain 3', 'Winter'], 'Chain 4'],
  [['Chain Z'], 'Chain 2'],
])('the label after %j is %s', (labels, expected) => {
  expect(suggestChainLabel(labels.map((label) => buildChain({ label })))).toBe(expected);
});
