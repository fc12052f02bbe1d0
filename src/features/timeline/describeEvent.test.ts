import { formatEventTitle } from '@/domain/eventTitles';
import { buildBike, buildChain, buildEvent } from '@test/factories';

import { formatEventByline, getEventAppearance } from './describeEvent';

const BIKE = buildBike({ chains: [buildChain(), buildChain({ id: 'chain-b', label: 'Chain B' })] });
const PREVIOUS_COUNTERS = {
  distanceSinceApplyM: 288_000,
  distanceSinceDegreaseM: 510_000,
  quickLinkSplits: 5,
  fittedChainId: 'chain-b',
};
const EXAMPLES = [
  [{ kind: 'wax', quickLinkSplit: true }, 'Waxed Chain A', 'Alex · after 288 km · link split'],
  [{ kind: 'oil', presetName: 'Wet lube' }, 'Oiled Chain A', 'Alex · Wet lube · after 288 km'],
  [{ kind: 'degrease' }, 'Degreased Chain A', 'Alex · after 510 km'],
  [{ kind: 'fit' }, 'Fitted Chain A', 'Alex · Chain B to shelf'],
  [{ kind: 'shelve' }, 'Shelved Chain A', 'Alex'],
  [{ kind: 'retire' }, 'Retired Chain A', 'Alex'],
  [{ kind: 'replace_quick_link' }, 'New quick link on Chain A', 'Alex · after 5 splits'],
  [{ kind: 'measure_wear', wearPercent: 0.25 }, 'Measured Chain A', 'Alex · 0.25% wear'],
  [{ kind: 'set_preset', presetName: 'Hot wax' }, 'Preset set on Chain A', 'Alex · Hot wax'],
  [{ kind: 'change_kind', chainKind: 'oil' }, 'Switched Chain A to oil', 'Alex'],
  [{ kind: 'ride', distanceM: 12_500 }, 'Rode 12.5 km', 'Alex · on Chain B'],
  [{ kind: 'flag', note: 'Loose headset' }, 'Loose headset', 'Flagged by Alex'],
  [{ kind: 'resolve', note: 'Loose headset' }, 'Resolved: Loose headset', 'Alex'],
  [
    { kind: 'check', reminderType: 'brake_pads', reminderLabel: 'Front' },
    'Checked brake pads',
    'Alex · Front',
  ],
];

function formatByline(fields, nicknames = []) {
  const event = buildEvent({ actorName: 'Alex', prevCounters: PREVIOUS_COUNTERS, ...fields });
  return formatEventByline(event, BIKE, 'km', nicknames).replaceAll('\u00a0', ' ');
}

test.each(EXAMPLES)('%j reads "%s"', (fields, expectedTitle, expectedByline) => {
  expect(formatEventTitle(buildEvent(fields), BIKE, 'km')).toBe(expectedTitle);
  expect(formatByline(fields)).toBe(expectedByline);
});

test('each kind has its own icon', () => {
  const icons = EXAMPLES.map(([fields]) => getEventAppearance(buildEvent(fields)).icon);

  expect(new Set(icons).size).toBe(EXAMPLES.length);
});

test('an actor without an account reads "Deleted user"', () => {
  expect(formatByline({ kind: 'shelve', actorId: null, actorName: null })).toBe('Deleted user');
});

test('a nicknamed actor keeps their real name', () => {
  const nicknames = [{ targetType: 'user', targetId: 'user-alex', text: 'Boss' }];

  expect(formatByline({ kind: 'shelve' }, nicknames)).toBe('Boss (Alex)');
});
