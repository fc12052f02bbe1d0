export { expect } from '@playwright/test';

export { getPastTimestamp } from '../../../dev/sample-data/dates';
export { checkScreen } from './check-screen';
export { endRateLimitPause, environment, test } from './fixtures';
export { getBikeCard, pressSyncButton } from './garage';
export {
  expectDeliveredTitles,
  launchFromNotification,
  listDeliveredNotifications,
  listScheduledNotifications,
  setNotificationPermission,
  tapNotification,
} from './notifications';
export type { Rider } from './rider';
export { approveConsent, openConsentPage, signIn } from './sign-in';
export { getReminderCard, openReminder, openReminders, pickDate } from './reminders';
