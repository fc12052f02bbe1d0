import type { AppServices } from './appServices';
import { appState } from './appState';
import { browser } from './browser';
import { crashReporter } from './crashReporter';
import { crypto } from './crypto';
import { openDatabase } from './database';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { preferences, secureStore } from './keyValueStores';
import { network } from './network';
import { sharing } from './sharing';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    appState,
    browser,
    crashReporter,
    crypto,
    DateTimePicker,
    fetch: (request) => fetch(request),
    haptics,
    network,
    openDatabase,
    preferences,
    secureStore,
    sharing,
  };
}
