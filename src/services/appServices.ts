import type { ComponentType } from 'react';

import type { AppStateService } from './appState';
import type { BackgroundTaskService } from './backgroundTask';
import type { BrowserService } from './browser';
import type { CameraService } from './camera';
import type { ClipboardService } from './clipboard';
import type { CrashReporter } from './crashReporter';
import type { CryptoService } from './crypto';
import type { Database } from './database';
import type { DateTimePickerProps } from './DateTimePicker';
import type { HapticsService } from './haptics';
import type { KeyValueStore } from './keyValueStores';
import type { LinksService } from './links';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { PushChannel } from './pushChannel';
import type { QrScannerProps } from './QrScanner';
import type { SharingService } from './sharing';

/** Every device capability that the app uses. The entry point chooses the implementations. */
export interface AppServices {
  apiUrl: string;
  appState: AppStateService;
  backgroundTask: BackgroundTaskService;
  browser: BrowserService;
  camera: CameraService;
  clipboard: ClipboardService;
  crashReporter: CrashReporter;
  crypto: CryptoService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  fetch: (request: Request) => Promise<Response>;
  haptics: HapticsService;
  links: LinksService;
  network: NetworkService;
  notifications: NotificationService;
  openDatabase: () => Promise<Database>;
  preferences: KeyValueStore;
  pushChannel: PushChannel;
  QrScanner: ComponentType<QrScannerProps>;
  secureStore: KeyValueStore;
  sharing: SharingService;
}
