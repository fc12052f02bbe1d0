import { registerRootComponent } from 'expo';
import { Fragment } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { getApiUrl } from '@/services/apiUrl';
import { defineBackgroundTask } from '@/services/backgroundTask';
import { createDeviceServices } from '@/services/deviceServices';
import { syncAndScheduleAlerts } from '@/sync/syncAndScheduleAlerts';

import { BrowserFrame } from './stand-ins/BrowserFrame';
import { createBrowserServices, prepareBrowser } from './stand-ins/browserServices';

const isBrowser = Platform.OS === 'web';
const deviceServices = createDeviceServices(getApiUrl());
const services = isBrowser ? createBrowserServices(deviceServices) : deviceServices;
const Frame = isBrowser ? BrowserFrame : Fragment;
// The sign-in popup only hands its URL to the opener; SQLite cannot be opened in a second window.
const isSignInPopup = isBrowser && window.location.pathname === '/auth';

defineBackgroundTask(() => syncAndScheduleAlerts(services));
if (isBrowser) prepareBrowser();
if (!isSignInPopup) {
  registerRootComponent(() => (
    <Frame>
      <App services={services} />
    </Frame>
  ));
}
