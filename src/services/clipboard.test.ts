import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

test('text is read from the system clipboard', async () => {
  getStringAsync.mockResolvedValue('K7M4QX');

  expect(await clipboard.readText()).toBe('K7M4QX');
});

test('text is written to the system clipboard', async () => {
  await clipboard.writeText('K7M4QX');

  expect(setStringAsync).toHaveBeenCalledWith('K7M4QX');
});
