import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareCsv(content) {
  await sharing.shareFile({ name: 'a.csv', mimeType: 'text/csv', content, encoding: 'utf8' });
  const [uri, options] = shareAsync.mock.lastCall;
  return { file: new File(uri), options };
}

test('text is shared as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('K7M4QX');

  expect(Share.share).toHaveBeenCalledWith({ message: 'K7M4QX' });
});

test('a file is shared with its type', async () => {
  const { options } = await shareCsv('first');

  expect(options).toEqual({ mimeType: 'text/csv' });
});

test('sharing the same name again replaces the content', async () => {
  await shareCsv('first');

  const { file } = await shareCsv('second');

  expect(await file.text()).toBe('second');
});

test('deleteSharedFiles removes a shared file', async () => {
  const { file } = await shareCsv('first');

  sharing.deleteSharedFiles();

  expect(file.exists).toBe(false);
});
