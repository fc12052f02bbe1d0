import { buildEvent } from '@test/factories';

import { compareNewestFirst } from './eventOrder';

test('events a microsecond apart are ordered by time, not by id', () => {
  const events = [
    buildEvent({ id: 'event-b', kind: 'change_kind', at: '2027-01-07T10:00:00.123Z' }),
    buildEvent({ id: 'event-a', kind: 'set_preset', at: '2027-01-07T10:00:00.123001Z' }),
  ];

  events.sort(compareNewestFirst);

  expect(events.map(({ kind }) => kind)).toEqual(['set_preset', 'change_kind']);
});
