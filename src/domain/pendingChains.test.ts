import { buildAccount, buildBike, buildChain, buildEvent, getDaysAgo } from '@test/factories';

import { listPendingChainIds } from './pendingChains';
import { applyPendingWrites } from './pendingWrites/applyPendingWrites';

const bike = buildBike({
  chains: [
    buildChain({ id: 'a' }),
    buildChain({ id: 'b', state: 'shelf' }),
    buildChain({ id: 'c', state: 'shelf' }),
  ],
  events: [buildEvent({ id: 'wax-c', chainId: 'c' })],
});

test.each([
  ['a wax', { type: 'create_event', event: { kind: 'wax', chainId: 'b' } }, ['b']],
  ['a ride', { type: 'create_event', event: { kind: 'ride', distanceM: 1000 } }, ['a']],
  ['a swap', { type: 'create_event', event: { kind: 'fit', chainId: 'b' } }, ['a', 'b']],
  ['a removal', { type: 'remove_event', eventId: 'wax-c' }, ['c']],
  ['a flag', { type: 'raise_flag', text: 'Brake rubs' }, []],
])('%s marks only the chains that it changes', (_name, fields, expectedIds) => {
  const write = { id: 'w', bikeId: bike.id, createdAt: getDaysAgo(0), errorCode: null, ...fields };

  const estimate = applyPendingWrites(bike, [write], buildAccount());

  expect(listPendingChainIds(bike, estimate)).toEqual(expectedIds);
});
