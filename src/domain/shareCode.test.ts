import { t } from '@/i18n';

import { createJoinLink, findShareCode, parseCodeInput, parseJoinLink } from './shareCode';

const LINK = createJoinLink('K7M4QX');

test.each([
  ' k7m-4qx ',
  'K7M\u20134QX\n',
  LINK,
  'QUIETLINK://JOIN/k7m4qx/',
  'My code is K7M4QX, thanks!',
  t('sharing.share.invitation', { bike: 'CANYON', link: LINK, code: 'K7M4QX' }),
])('%j is read as K7M4QX', (text) => {
  expect(findShareCode(text)).toBe('K7M4QX');
});

test('0 is read as O and 1 as I', () => {
  expect(findShareCode('b01ler')).toBe('BOILER');
});

test.each(['', 'K7M4Q', 'K7M4QXZ', 'please change the pads', 'K7M4QX or P3W9HD'])(
  '%j holds no code',
  (text) => {
    expect(findShareCode(text)).toBeNull();
  },
);

test.each([
  'K7M4QX',
  'quietlink://join/K7M4QXZ',
  'quietlink://auth?code=K7M4QX',
  'other://join/K7M4QX',
])('%j is not a join link', (text) => {
  expect(parseJoinLink(text)).toBeNull();
});

test.each([
  ['typing adds a capital', 'K7', 'K7m', 'K7M'],
  ['a typed separator is ignored', 'K7M', 'K7M-', 'K7M'],
  ['deleting removes a character', 'K7M4QX', 'K7M4Q', 'K7M4Q'],
  ['a seventh character is ignored', 'K7M4QX', 'K7M4QXz', 'K7M4QX'],
  ['a pasted code replaces what was typed', 'P3', 'P3 k7m-4qx', 'K7M4QX'],
  ['a pasted link replaces a complete code', 'P3W9HD', `P3W9HD${LINK}`, 'K7M4QX'],
  ['a paste without a code is rejected', 'P3', 'P3see you on Sunday', null],
])('%s', (_title, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
