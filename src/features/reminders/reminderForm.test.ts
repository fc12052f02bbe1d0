import { buildBike, buildChain, buildReminder, getDaysAgo } from '@test/factories';

import {
  changeReminderType,
  getInitialValues,
  isBeforeRideHistory,
  isLastDoneEditable,
} from './reminderForm';

const context = { bike: buildBike(), reminder: undefined, unit: 'km' };

describe('changing the type', () => {
  test('replaces unedited limits with the new type’s defaults', () => {
    const values = getInitialValues('tires', context);

    expect(changeReminderType(values, 'sealant', context)).toMatchObject({
      useDistance: false,
      useTime: true,
      days: '90',
    });
  });

  test('keeps edited limits', () => {
    const values = { ...getInitialValues('tires', context), distanceM: '750' };

    expect(changeReminderType(values, 'sealant', context)).toEqual({ ...values, type: 'sealant' });
  });

  test('keeps the limits of an existing reminder', () => {
    const editContext = { ...context, reminder: buildReminder() };
    const values = getInitialValues('brake_pads', editContext);

    expect(changeReminderType(values, 'tires', editContext)).toEqual({ ...values, type: 'tires' });
  });

  test('keeps a picked date', () => {
    const lastDoneAt = new Date(getDaysAgo(3));
    const values = { ...getInitialValues('tires', context), lastDoneAt };

    expect(changeReminderType(values, 'sealant', context).lastDoneAt).toEqual(lastDoneAt);
  });

  test('to degrease shows the date of the fitted oiled chain', () => {
    const chain = buildChain({ kind: 'oil', createdAt: getDaysAgo(30) });
    const oiledContext = { ...context, bike: buildBike({ chains: [chain] }) };
    const values = getInitialValues('tires', oiledContext);

    const { lastDoneAt } = changeReminderType(values, 'degrease', oiledContext);

    expect(lastDoneAt).toEqual(new Date(chain.createdAt));
  });
});

test.each([
  ['an oiled chain that was never degreased', true, { kind: 'oil' }],
  ['a degreased chain', false, { kind: 'oil', lastDegreasedAt: getDaysAgo(3) }],
  ['a waxed chain', false, { kind: 'wax' }],
])('with %s fitted, a degrease reminder’s date is editable: %p', (_, expected, chainFields) => {
  const bike = buildBike({ chains: [buildChain(chainFields)] });

  expect(isLastDoneEditable(bike, 'degrease')).toBe(expected);
});

test('a degrease reminder’s ride history starts when its chain was added', () => {
  const bike = buildBike({ chains: [buildChain({ kind: 'oil', createdAt: getDaysAgo(10) })] });

  expect(isBeforeRideHistory(bike, 'degrease', new Date(getDaysAgo(20)))).toBe(true);
});
