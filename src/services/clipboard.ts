import { getStringAsync, setStringAsync } from 'expo-clipboard';

export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): Promise<unknown>;
}

export const clipboard: ClipboardService = {
  readText: () => getStringAsync(),
  writeText: (text) => setStringAsync(text),
};
