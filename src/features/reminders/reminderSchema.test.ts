import { buildBike, buildEvent, buildReminder, getDaysAgo, NOW } from '@test/factories';

import { getInitialValues } from './reminderForm';
import { createReminderSchema } from './reminderSchema';

/** The bike of `buildBike` was added 100 days ago. */
const BEFORE_RIDE_HISTORY = getDaysAgo(120);

function parseForm(edits, { bike = buildBike(), reminder = undefined, unit = 'km' } = {}) {
  const context = { bike, reminder, unit };
  const values = { ...getInitialValues(reminder?.type ?? 'brake_pads', context), ...edits };
  const { data, error } = createReminderSchema(values, context, NOW).safeParse(values);
  return { request: data, errorMessage: error?.issues[0].message };
}

describe('limits', () => {
  test('both switches off is refused', () => {
    const { errorMessage } = parseForm({ useDistance: false, useTime: false });

    expect(errorMessage).toBe('Switch on distance, time or both');
  });

  test('a limit that is switched off keeps its value', () => {
    const { request } = parseForm({ useTime: false, days: '45' });

    expect(request).toMatchObject({ useTime: false, days: 45 });
  });

  test('an invalid value that is switched off is omitted', () => {
    const { request } = parseForm({ useDistance: false, distanceM: 'abc' });

    expect(request).toMatchObject({ useDistance: false, distanceM: undefined });
  });

  test.each([' 60 ', '60 days', '60 Days ', '60d'])('"%s" is 60 days', (days) => {
    expect(parseForm({ days }).request.days).toBe(60);
  });

  test.each(['0', '-5', '1.5', '3651', '3 months'])('a time limit of %s is refused', (days) => {
    expect(parseForm({ days }).errorMessage).toBe('Enter a whole number of days from 1 to 3,650');
  });

  test('an unedited distance in miles keeps its stored metres', () => {
    const { request } = parseForm({}, { reminder: buildReminder(), unit: 'mi' });

    expect(request.distanceM).toBe(500_000);
  });
});

test('a blank label is sent as null', () => {
  expect(parseForm({ label: '  ' }).request.label).toBeNull();
});

describe('lastDoneAt', () => {
  test('is omitted for a new reminder that starts now', () => {
    expect(parseForm({}).request.lastDoneAt).toBeUndefined();
  });

  test('is omitted when unedited', () => {
    expect(parseForm({}, { reminder: buildReminder() }).request.lastDoneAt).toBeUndefined();
  });

  test('is sent when another day is picked', () => {
    const { request } = parseForm({ lastDoneAt: new Date(getDaysAgo(3)) });

    expect(request.lastDoneAt).toBe(getDaysAgo(3));
  });

  test('is sent when an existing reminder is moved to today', () => {
    const { request } = parseForm({ lastDoneAt: null }, { reminder: buildReminder() });

    expect(request.lastDoneAt).toBe(NOW.toISOString());
  });

  test('is sent when a degrease reminder gets another type', () => {
    const reminder = buildReminder({ type: 'degrease' });

    expect(parseForm({ type: 'tires' }, { reminder }).request.lastDoneAt).toBe(reminder.lastDoneAt);
  });

  test('is omitted for a paused degrease reminder', () => {
    const { request } = parseForm({ type: 'degrease', lastDoneAt: new Date(getDaysAgo(3)) });

    expect(request.lastDoneAt).toBeUndefined();
  });

  test('is refused when it precedes the latest check', () => {
    const reminder = buildReminder({ lastDoneAt: getDaysAgo(3) });
    const check = buildEvent({ kind: 'check', reminderId: reminder.id, at: reminder.lastDoneAt });
    const bike = buildBike({ events: [check] });

    const { errorMessage } = parseForm({ lastDoneAt: new Date(getDaysAgo(5)) }, { bike, reminder });

    expect(errorMessage).toMatch(/^This was ticked off on 5 Jan/);
  });
});

describe('distanceSinceDoneM', () => {
  const reminder = buildReminder({ lastDoneAt: BEFORE_RIDE_HISTORY, distanceSinceDoneM: 410_049 });

  test('is sent for a date before the ride history', () => {
    const edits = { lastDoneAt: new Date(BEFORE_RIDE_HISTORY), distanceSinceDoneM: '1200' };

    expect(parseForm(edits).request.distanceSinceDoneM).toBe(1_200_000);
  });

  test('is omitted for a date within the ride history', () => {
    const edits = { lastDoneAt: new Date(getDaysAgo(3)), distanceSinceDoneM: 'abc' };

    expect(parseForm(edits).request.distanceSinceDoneM).toBeUndefined();
  });

  test('is omitted when unedited', () => {
    expect(parseForm({}, { reminder }).request.distanceSinceDoneM).toBeUndefined();
  });

  test('is sent unedited with a new date, which would otherwise discard it', () => {
    const { request } = parseForm({ lastDoneAt: new Date(getDaysAgo(125)) }, { reminder });

    expect(request.distanceSinceDoneM).toBe(410_049);
  });
});
