import { createHash, randomUUID } from 'node:crypto';

import { View } from 'react-native';

import type { AppServices } from '@/services/appServices';
import type { DateTimePickerProps } from '@/services/DateTimePicker';
import { Emitter } from '@/services/subscription';

import type { InMemoryServer } from '../InMemoryServer';

import { createFakeCamera, FakeQrScanner } from './camera';
import { createTestDatabase } from './database';
import { createMemoryStore } from './keyValueStore';
import { createFakeLinks } from './links';
import { FakeNotifications } from './notifications';
import { RecordingPushChannel } from './pushChannel';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** One phone. A copy, `{ ...services }`, is that phone after the app was restarted. */
export function createFakeServices(server: InMemoryServer) {
  const database = createTestDatabase();
  const activity = createObservableFlag();
  const connectivity = createObservableFlag();
  return {
    apiUrl: 'https://api.quietlink.test',
    appState: {
      isActive: activity.getValue,
      setActive: activity.setValue,
      onChange: activity.onChange,
    },
    backgroundTask: { registerTask: jest.fn(), unregisterTask: jest.fn() },
    browser: {
      getAuthRedirectUri: () => 'quietlink://auth',
      openAuthSession: jest.fn().mockResolvedValue('quietlink://auth?code=single-use-code'),
      openPage: jest.fn(),
    },
    camera: createFakeCamera(),
    clipboard: {
      readText: jest.fn().mockResolvedValue(''),
      writeText: jest.fn().mockResolvedValue(true),
    },
    crashReporter: { reportError: jest.fn() },
    crypto: {
      createUuid: randomUUID,
      hashSha256: async (text) => createHash('sha256').update(text).digest('base64'),
    },
    DateTimePicker: FakeDateTimePicker,
    fetch: server.fetch,
    haptics: { playLightImpact: jest.fn() },
    links: createFakeLinks(),
    network: {
      isConnected: async () => connectivity.getValue(),
      setConnected: connectivity.setValue,
      onChange: connectivity.onChange,
    },
    notifications: new FakeNotifications(),
    openDatabase: () => database,
    preferences: createMemoryStore(),
    pushChannel: new RecordingPushChannel(),
    QrScanner: FakeQrScanner,
    secureStore: createMemoryStore(),
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
      deleteSharedFiles: jest.fn(),
    },
  } satisfies AppServices;
}

/** Pick a value with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
function FakeDateTimePicker({ mode }: DateTimePickerProps) {
  return <View testID={`${mode}-picker`} />;
}

function createObservableFlag() {
  const changes = new Emitter<boolean>();
  let value = true;
  return {
    getValue: () => value,
    setValue(nextValue: boolean) {
      value = nextValue;
      changes.emit(value);
    },
    onChange: (listener: (value: boolean) => void) => changes.subscribe(listener),
  };
}
