import { Emitter } from '@/services/subscription';

export function createFakeLinks(launchUrl?: string) {
  const urls = new Emitter<string>();
  return {
    openUrl: (url: string) => urls.emit(url),
    onOpen(listener: (url: string) => void) {
      if (launchUrl) listener(launchUrl);
      return urls.subscribe(listener);
    },
  };
}
