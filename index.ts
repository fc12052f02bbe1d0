import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { getApiUrl } from '@/services/apiUrl';
import { startCrashReporting } from '@/services/crashReporter';
import { createDeviceServices } from '@/services/deviceServices';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

const services = createDeviceServices(getApiUrl());

registerRootComponent(() => createElement(App, { services }));
