import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { Subscription } from './subscription';

export interface LinksService {
  /** Reports each URL that opens the app once, starting with the one that launched it. */
  onOpen(listener: (url: string) => void): Subscription;
}

export const links: LinksService = {
  onOpen(listener) {
    function reportUrl(url: string) {
      // The native module keeps its latest URL, and would return it after Android recreates the activity.
      clearInitialURL();
      listener(url);
    }
    const launchUrl = getLinkingURL();
    if (launchUrl) reportUrl(launchUrl);
    return addEventListener('url', ({ url }) => reportUrl(url));
  },
};
