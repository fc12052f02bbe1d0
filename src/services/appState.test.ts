import { AppState } from 'react-native';

import { appState } from './appState';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('app state %s is reported as isActive %s', (state, expected) => {
  const listener = jest.fn();
  appState.onChange(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
