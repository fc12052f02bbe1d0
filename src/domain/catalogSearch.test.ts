import { CATALOG_PRODUCTS } from '@test/catalog';

import { searchCatalog } from './catalogSearch';

function searchIds(query) {
  return searchCatalog(CATALOG_PRODUCTS, query).map(({ id }) => id);
}

test.each([
  ['muc off dry', ['muc-off-dry']],
  ['  DRY,  Muc-Off ', ['muc-off-dry']],
  ['muc off dry chain lube', ['muc-off-dry']],
  ['muc off dry cha', ['muc-off-dry']],
  ['zefal bicycle lubricant', ['zefal-dry']],
  ['bike', ['bike7-pro-wax']],
  ['mucoff', ['muc-off-dry', 'muc-off-wet']],
  ['peatys', ['peatys-linklube']],
  ['Peaty’s', ['peatys-linklube']],
  ['Zéfal', ['zefal-dry']],
  ['ceramic speed', ['ceramicspeed-ufo']],
  ['rock and roll', ['rock-n-roll-gold']],
  ["rock'n'roll", ['rock-n-roll-gold']],
  ['silca oil', ['silca-synergetic']],
  ['silca candle', []],
  ['воск', []],
])('"%s" finds %j', (query, expectedIds) => {
  expect(searchIds(query)).toEqual(expectedIds);
});

test.each(['', '  ', '.*('])('"%s" keeps every product in order', (query) => {
  expect(searchCatalog(CATALOG_PRODUCTS, query)).toEqual(CATALOG_PRODUCTS);
});

test('a match in the name ranks above a match in the category', () => {
  expect(searchIds('silca hot wax')).toEqual(['silca-hot-wax-x', 'silca-blend']);
});
