export { expect } from '@playwright/test';

export { getPastTimestamp } from '../../../dev/sample-data/dates';
export * from './chains';
export * from './check-screen';
export * from './controls';
export * from './fixtures';
export * from './garage';
export * from './long-names';
export * from './notifications';
export * from './qr-code';
export * from './reminders';
export * from './rider';
export * from './sharing';
export * from './sign-in';
export * from './timeline';
