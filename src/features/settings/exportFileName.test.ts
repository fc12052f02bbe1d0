import { NOW } from '@test/factories';

import { createExportFileName } from './exportFileName';

test.each([
  ['Road Bike', 'quietlink-road-bike-2027-01-08.csv'],
  ['../29" Vélo #2?', 'quietlink-29-vélo-2-2027-01-08.csv'],
  ['🚲', 'quietlink-2027-01-08.csv'],
])('%s is exported as %s', (title, expectedName) => {
  expect(createExportFileName(title, 'csv', NOW)).toBe(expectedName);
});

test('the longest bike name gives a file name within 255 bytes', () => {
  const name = createExportFileName('𠮷'.repeat(60), 'csv', NOW);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
