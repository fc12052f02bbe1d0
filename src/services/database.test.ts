import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('the database file keeps the name under which installed apps store their queue', async () => {
  await openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('quietlink.db');
});
