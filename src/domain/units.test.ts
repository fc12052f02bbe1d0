import { formatDistance } from './units';

test.each([
  [0, 'km', '0 km'],
  [12_500, 'km', '12.5 km'],
  [96_000, 'km', '96 km'],
  [275_400, 'km', '275 km'],
  [123_456_000, 'km', '123,456 km'],
  [0, 'mi', '0 mi'],
  [1, 'mi', '0 mi'],
  [16_090, 'mi', '10.0 mi'],
  [160_934, 'mi', '100 mi'],
])('%d m in %s reads %s', (distanceM, unit, expected) => {
  expect(formatDistance(distanceM, unit)).toBe(expected);
});
