import openapi from '../../server/openapi.json';

import * as limits from './limits';

const { schemas } = openapi.components;

test.each([
  ['Name', limits.MAX_NAME_LENGTH],
  ['ShortText', limits.MAX_SHORT_TEXT_LENGTH],
  ['NicknameText', limits.MAX_NICKNAME_LENGTH],
  ['NotesText', limits.MAX_NOTES_LENGTH],
])('the length limit of %s equals the API’s', (name, maxLength) => {
  expect(maxLength).toBe(schemas[name].maxLength);
});

test.each([
  ['RideDistance', limits.RIDE_DISTANCE_RANGE],
  ['IntervalDistance', limits.INTERVAL_DISTANCE_RANGE],
  ['InitialDistance', limits.INITIAL_DISTANCE_RANGE],
])('the range of %s equals the API’s', (name, range) => {
  expect(range).toEqual({ minM: schemas[name].minimum, maxM: schemas[name].maximum });
});

test.each([
  ['WearPercent', limits.WEAR_PERCENT_RANGE],
  ['WearLimitPercent', limits.WEAR_LIMIT_PERCENT_RANGE],
  ['QuickLinkSplitCount', { min: 0, max: limits.MAX_QUICK_LINK_SPLITS }],
])('the bounds of %s equal the API’s', (name, range) => {
  expect(range).toEqual({ min: schemas[name].minimum, max: schemas[name].maximum });
});

test('the range of a reminder’s days equals the API’s', () => {
  const { minimum, maximum } = schemas.DayCount;

  expect(limits.REMINDER_DAYS_RANGE).toEqual({ min: minimum, max: maximum });
});
