import { impactAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

test('playLightImpact requests the light style', async () => {
  await haptics.playLightImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});
