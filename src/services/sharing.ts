import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

interface SharedFile {
  /** With its extension, from which iOS takes the type. It must not hold a path separator. */
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** Opens the system's share sheet. Closing it without a choice is not an error. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** `shareFile` leaves its file, because the receiving app can read it after the sheet closes. */
  deleteSharedFiles(): void;
}

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, content, encoding }) {
    const file = new File(getSharedDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}
