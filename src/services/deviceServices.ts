import type { AppServices } from './appServices';
import { appState } from './appState';
import { browser } from './browser';
import { clipboard } from './clipboard';
import { crashReporter } from './crashReporter';
import { crypto } from './crypto';
import { openDatabase } from './database';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { preferences, secureStore } from './keyValueStores';
import { links } from './links';
import { network } from './network';
import { createSocketPushChannel } from './pushChannel';
import { camera, QrScanner } from './QrScanner';
import { sharing } from './sharing';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    appState,
    browser,
    camera,
    clipboard,
    crashReporter,
    crypto,
    DateTimePicker,
    fetch: (request) => fetch(request),
    haptics,
    links,
    network,
    openDatabase,
    preferences,
    pushChannel: createSocketPushChannel({ apiUrl, appState, network }),
    QrScanner,
    secureStore,
    sharing,
  };
}
