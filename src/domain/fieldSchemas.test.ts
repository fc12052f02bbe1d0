import {
  createDistanceSchema,
  createOptionalDistanceSchema,
  createTextSchema,
} from './fieldSchemas';
import { INITIAL_DISTANCE_RANGE, RIDE_DISTANCE_RANGE } from './limits';

const rideSchema = createDistanceSchema({ unit: 'km', range: RIDE_DISTANCE_RANGE });
const mileRideSchema = createDistanceSchema({ unit: 'mi', range: RIDE_DISTANCE_RANGE });
const odometerSchema = createOptionalDistanceSchema({ unit: 'km', range: INITIAL_DISTANCE_RANGE });

function getMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

test.each([
  '12,5',
  '12.5',
  ' 12.5 ',
  '12.50',
  '+12.5',
  '12.5 km',
  '12,5KM',
  '１２.５',
  '\u00a012,5',
])('distance %j is 12,500 m', (text) => expect(rideSchema.parse(text)).toBe(12_500));

test.each(['8412.5', '8,412.5', '8.412,5', '8 412,5', '8\u202f412,5', '8’412.5'])(
  'grouped distance %j is 8,412,500 m',
  (text) => expect(odometerSchema.parse(text)).toBe(8_412_500),
);

test.each([
  ['.5', 500],
  ['5.', 5000],
  ['0,125', 125],
])('partial decimal %j is %d m', (text, expectedM) =>
  expect(rideSchema.parse(text)).toBe(expectedM),
);

test.each(['1,000', '1.000', '12,500'])('ambiguous distance %j is rejected', (text) =>
  expect(getMessage(rideSchema, text)).toMatch(/without a separator/),
);

test.each(['abc', '1e3', '1.2.3', '1,2,3', '12 5', '.', 'km', 'Infinity'])(
  'non-numeric distance %j is rejected',
  (text) => expect(getMessage(rideSchema, text)).toBe('Enter a number, like 12.5'),
);

test.each(['0', '-5', '−5', '0.0001'])('non-positive distance %j is rejected', (text) =>
  expect(getMessage(rideSchema, text)).toBe('Enter a distance greater than 0'),
);

test('a distance over the limit states the limit', () => {
  expect(getMessage(rideSchema, '1000.1')).toBe('Enter a distance up to 1,000 km');
});

test('621 mi is within the ride limit', () => {
  expect(mileRideSchema.parse('621')).toBe(999_403);
});

test('622 mi states the limit in miles', () => {
  expect(getMessage(mileRideSchema, '622')).toBe('Enter a distance up to 621 mi');
});

test('a typed unit overrides the unit of the field', () => {
  expect(rideSchema.parse('200 miles')).toBe(321_869);
});

test('unedited text returns the stored distance exactly', () => {
  const schema = createDistanceSchema({
    unit: 'mi',
    range: RIDE_DISTANCE_RANGE,
    initialDistanceM: 300_000,
  });

  expect(schema.parse('186.4')).toBe(300_000);
});

test('an empty optional distance is null', () => {
  expect(odometerSchema.parse('  ')).toBeNull();
});

test('text length counts code points', () => {
  expect(createTextSchema(2).parse('🚲🚲')).toBe('🚲🚲');
  expect(getMessage(createTextSchema(2), '🚲🚲🚲')).toBe('Use 2 characters or fewer');
});

test('blank required text is rejected', () => {
  expect(getMessage(createTextSchema(60), '   ')).toBe('This can’t be empty');
});

test('characters that the server refuses are removed', () => {
  expect(createTextSchema(60).parse('Road\u0000 Bike\ud83d')).toBe('Road Bike');
});
