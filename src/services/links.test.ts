import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { links } from './links';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const JOIN_LINK = 'quietlink://join/K7M4QX';

test('the launch URL is reported only to the first subscription', () => {
  getLinkingURL.mockReturnValue(JOIN_LINK);
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
  const listener = jest.fn();

  links.onOpen(listener);
  links.onOpen(listener);

  expect(listener.mock.calls).toEqual([[JOIN_LINK]]);
});

test('a URL that arrives while the app runs is reported', () => {
  getLinkingURL.mockReturnValue(null);
  const listener = jest.fn();
  links.onOpen(listener);

  const [, emitUrl] = addEventListener.mock.lastCall;
  emitUrl({ url: JOIN_LINK });

  expect(listener.mock.calls).toEqual([[JOIN_LINK]]);
});
