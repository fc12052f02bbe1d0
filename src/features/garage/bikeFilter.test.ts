import { buildBike, buildSharedBike, SAM } from '@test/factories';

import { searchBikes } from './bikeFilter';

const bikes = [
  buildBike({ id: 'own', name: 'Dad’s Cervélo' }),
  buildSharedBike({ id: 'shared', name: 'Gravel Bike' }),
];
const nicknames = [
  { targetType: 'bike', targetId: 'shared', text: 'Red one' },
  { targetType: 'user', targetId: SAM.id, text: 'Neighbour' },
];

test.each([
  ['  ', ['own', 'shared']],
  [' CERVELO ', ['own']],
  ["dad's", ['own']],
  ['red', ['shared']],
  ['okafor', ['shared']],
  ['neighbour', ['shared']],
  ['sam gravel', ['shared']],
  ['sam cervelo', []],
])('searching for "%s" returns %j', (searchText, expectedIds) => {
  const matches = searchBikes(bikes, searchText, nicknames);

  expect(matches.map((bike) => bike.id)).toEqual(expectedIds);
});
