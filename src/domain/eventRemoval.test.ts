import { buildEvent, getDaysAgo } from '@test/factories';

import { findBlockingEvent } from './eventRemoval';

const CHECK = { kind: 'check', chainId: null, reminderId: 'reminder-1' };

test.each([
  [{ kind: 'wax' }, { kind: 'wax' }, true],
  [{ kind: 'wax' }, { kind: 'oil' }, true],
  [{ kind: 'wax' }, { kind: 'wax', chainId: 'chain-b' }, false],
  [{ kind: 'oil' }, { kind: 'degrease' }, false],
  [{ kind: 'degrease' }, { kind: 'degrease', reminderId: 'reminder-1' }, true],
  [{ kind: 'degrease' }, { kind: 'change_kind', chainKind: 'oil' }, true],
  [{ kind: 'degrease' }, { kind: 'change_kind', chainKind: 'wax' }, false],
  [{ kind: 'change_kind', chainKind: 'oil' }, { kind: 'change_kind', chainKind: 'wax' }, true],
  [{ kind: 'replace_quick_link' }, { kind: 'replace_quick_link' }, true],
  [CHECK, CHECK, true],
  [CHECK, { ...CHECK, reminderId: 'reminder-2' }, false],
  [{ kind: 'fit' }, { kind: 'fit' }, false],
  [{ kind: 'ride', chainId: null }, { kind: 'ride', chainId: null }, false],
])('%j followed by %j is blocked: %s', (fields, laterFields, expectedIsBlocked) => {
  const event = buildEvent({ ...fields, at: getDaysAgo(2) });
  const laterEvent = buildEvent({ ...laterFields, id: 'later', at: getDaysAgo(1) });

  expect(findBlockingEvent([laterEvent, event], event) === laterEvent).toBe(expectedIsBlocked);
});

test('of several later resets, the latest is named', () => {
  const events = [1, 2, 3].map((age) => buildEvent({ id: `wax-${age}`, at: getDaysAgo(age) }));

  expect(findBlockingEvent(events, events[2])?.id).toBe('wax-1');
});
