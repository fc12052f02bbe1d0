import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { getApiUrl } from '@/services/apiUrl';
import { defineBackgroundTask } from '@/services/backgroundTask';
import { startCrashReporting } from '@/services/crashReporter';
import { createDeviceServices } from '@/services/deviceServices';
import { syncAndScheduleAlerts } from '@/sync/syncAndScheduleAlerts';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

const services = createDeviceServices(getApiUrl());

defineBackgroundTask(() => syncAndScheduleAlerts(services));
registerRootComponent(() => createElement(App, { services }));
