export const auth = {
  // The no-break space keeps the last word from standing alone on a narrow screen.
  headline: 'Know before\nyour chain runs\u00a0dry.',
  introduction: 'Your rides count themselves. You get a nudge when it’s time for wax or oil.',
  benefits: {
    chains: 'Every chain, fitted or on the shelf',
    reminders: 'Pads, tires, sealant and batteries too',
    sharing: 'Share a bike with whoever fixes it',
  },
  continueWithStrava: 'Continue with Strava',
  dataNotice: 'We keep ride dates and distances, never routes.',
  privacy: 'Privacy',
  sessionExpired: 'Your session has ended. Sign in again and anything you logged will be sent.',
  firstSyncFailed: 'Couldn’t load your garage',
  failure: {
    access_denied: 'Strava access is needed to sign in',
    athlete_limit: 'Strava isn’t letting more riders connect to Quietlink yet.',
    strava_unavailable: 'Strava isn’t answering right now.',
    other_athlete:
      'That’s a different Strava account. Sign in to Strava as yourself and try again.',
    unreachable: 'Can’t reach Quietlink. Check your connection.',
    unexpected: 'Sign-in didn’t finish.',
  },
} as const;
