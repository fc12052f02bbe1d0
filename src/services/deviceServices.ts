import type { AppServices } from './appServices';
import { appState } from './appState';
import { backgroundTask } from './backgroundTask';
import { browser } from './browser';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { crashReporter } from './crashReporter';
import { crypto } from './crypto';
import { openDatabase } from './database';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { preferences, secureStore } from './keyValueStores';
import { links } from './links';
import { network } from './network';
import { notifications } from './notifications';
import { createSocketPushChannel } from './pushChannel';
import { QrScanner } from './QrScanner';
import { sharing } from './sharing';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    appState,
    backgroundTask,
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
    notifications,
    openDatabase,
    preferences,
    pushChannel: createSocketPushChannel({ apiUrl, appState, network }),
    QrScanner,
    secureStore,
    sharing,
  };
}
