import { buildBike, buildChain, buildEvent, getDaysAgo } from '@test/factories';

import { getApplicationDefaults } from './chainApplications';

const waxedChain = buildChain({ lastAppliedAt: getDaysAgo(30) });
const otherChainWax = buildEvent({ chainId: 'chain-b', quickLinkSplit: true });

test('the quick-link tick comes from the chain’s own last application', () => {
  const bike = buildBike({ events: [otherChainWax, buildEvent({ quickLinkSplit: false })] });

  expect(getApplicationDefaults(bike, waxedChain).quickLinkSplit).toBe(false);
});

test('the tick comes from the bike’s last application when the chain’s is not cached', () => {
  const bike = buildBike({ events: [otherChainWax] });

  expect(getApplicationDefaults(bike, waxedChain).quickLinkSplit).toBe(true);
});

test('a chain’s first application starts unticked', () => {
  const bike = buildBike({ events: [otherChainWax] });

  expect(getApplicationDefaults(bike, buildChain()).quickLinkSplit).toBe(false);
});
