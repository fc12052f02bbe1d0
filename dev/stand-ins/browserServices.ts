import { maybeCompleteAuthSession } from 'expo-web-browser';
import { BackHandler, Dimensions, TextInput } from 'react-native';

import type { AppServices } from '@/services/appServices';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserLinks } from './browserLinks';
import { browserCamera, BrowserQrScanner } from './BrowserQrScanner';
import { browserSharing } from './browserSharing';
import { getBrowserNotifications } from './notifications/BrowserNotifications';
import { createRecordingPushChannel } from './recordingPushChannel';

const DEFAULT_FONT_SIZE_PX = 16;

/** Replaces the services that a browser cannot provide. */
export function createBrowserServices(deviceServices: AppServices): AppServices {
  return {
    ...deviceServices,
    // A browser is a system that never runs the task.
    backgroundTask: { registerTask: async () => {}, unregisterTask: async () => {} },
    camera: browserCamera,
    // Raises a caught render error as an uncaught one, which fails an end-to-end test.
    crashReporter: { reportError: (error) => window.reportError(error) },
    DateTimePicker: BrowserDateTimePicker,
    links: browserLinks,
    notifications: getBrowserNotifications(),
    pushChannel: createRecordingPushChannel(deviceServices.pushChannel),
    QrScanner: BrowserQrScanner,
    secureStore: deviceServices.preferences,
    sharing: browserSharing,
  };
}

export function prepareBrowser(): void {
  maybeCompleteAuthSession();
  // react-native-web lacks this function, and the bottom sheet's input calls it on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  // The root font size stands in for the system font scale, for the large-text screenshots.
  Dimensions.addEventListener('change', (dimensions) => {
    const { fontSize } = getComputedStyle(document.documentElement);
    dimensions.window.fontScale = parseFloat(fontSize) / DEFAULT_FONT_SIZE_PX;
  });
  // Escape stands in for Android's back button; the newest listener has priority.
  const backListeners: (() => unknown)[] = [];
  window.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') backListeners.findLast((listener) => listener());
  });
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: () => unknown) {
      backListeners.push(listener);
      return { remove: () => void backListeners.splice(backListeners.indexOf(listener), 1) };
    },
  });
}
