/** Part of every grant; the athlete cannot deselect it. */
export const REQUIRED_SCOPE = 'read';

export const SCOPE_DESCRIPTIONS = new Map([
  [REQUIRED_SCOPE, 'See your public profile'],
  ['read_all', 'See your private routes and segments'],
  ['profile:read_all', 'See your full profile and bikes'],
  ['profile:write', 'Change your profile'],
  ['activity:read', 'See your public activities'],
  ['activity:read_all', 'See your activities, private ones too'],
  ['activity:write', 'Upload and change activities'],
]);
