import { buildBike, buildChain, buildEvent } from '@test/factories';

import { getApplicationDefaults } from './chainApplications';

const riddenChain = buildChain({ totalDistanceM: 280_000 });
const otherChainWax = buildEvent({ chainId: 'chain-b', quickLinkSplit: true });

test('quickLinkSplit comes from the chain’s own last application', () => {
  const bike = buildBike({ events: [otherChainWax, buildEvent({ quickLinkSplit: false })] });

  expect(getApplicationDefaults(bike, riddenChain).quickLinkSplit).toBe(false);
});

test('quickLinkSplit comes from the bike’s last application when the chain has none', () => {
  const bike = buildBike({ events: [otherChainWax] });

  expect(getApplicationDefaults(bike, riddenChain).quickLinkSplit).toBe(true);
});

test('a chain that has never been ridden defaults to no split', () => {
  const bike = buildBike({ events: [otherChainWax] });

  expect(getApplicationDefaults(bike, buildChain()).quickLinkSplit).toBe(false);
});
