import type { LinksService } from '@/services/links';

/** The address `/#join/K7M4QX` stands in for the link `quietlink://join/K7M4QX`. */
export const browserLinks: LinksService = {
  onOpen(listener) {
    function reportHash() {
      const { hash, pathname } = window.location;
      if (hash === '') return;
      window.history.replaceState(null, '', pathname);
      listener(`quietlink://${hash.slice(1)}`);
    }
    reportHash();
    window.addEventListener('hashchange', reportHash);
    return { remove: () => window.removeEventListener('hashchange', reportHash) };
  },
};
