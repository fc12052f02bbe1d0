import { createURL } from 'expo-linking';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

export interface BrowserService {
  getAuthRedirectUri(): string;
  /** Resolves with the URL that the session redirected to, or null when the user closed it. */
  openAuthSession(url: string, redirectUri: string): Promise<string | null>;
  openPage(url: string): Promise<void>;
}

export const browser: BrowserService = {
  getAuthRedirectUri: () => createURL('auth'),
  async openAuthSession(url, redirectUri) {
    const result = await openAuthSessionAsync(url, redirectUri);
    return result.type === 'success' ? result.url : null;
  },
  async openPage(url) {
    await openBrowserAsync(url);
  },
};
