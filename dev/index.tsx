import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { getApiUrl } from '@/services/apiUrl';
import { createDeviceServices } from '@/services/deviceServices';

import { createBrowserServices, prepareBrowser } from './stand-ins/browserServices';

const isBrowser = Platform.OS === 'web';
const deviceServices = createDeviceServices(getApiUrl());
const services = isBrowser ? createBrowserServices(deviceServices) : deviceServices;
// The sign-in popup only hands its URL to the opener; SQLite cannot be opened in a second window.
const isSignInPopup = isBrowser && window.location.pathname === '/auth';

if (isBrowser) prepareBrowser();
if (!isSignInPopup) registerRootComponent(() => <App services={services} />);
