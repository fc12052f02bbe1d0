export const strava = {
  status: {
    rate_limited: 'Strava busy, retrying',
    unavailable: 'Strava isn’t answering, retrying',
  },
  catchUp: 'No ride is lost.',
  catchUpAt: 'Next try at {{time}}. No ride is lost.',
  catchUpTomorrowAt: 'Next try tomorrow at {{time}}. No ride is lost.',
  reconnect: 'Reconnect',
  askAgain: 'Ask again',
  accessDenied: 'Access wasn’t given on Strava, so nothing has changed.',
  accessProblem: {
    withdrawn: {
      title: 'Strava access was withdrawn',
      consequence: 'New rides aren’t counted until you reconnect.',
    },
    bike_list: {
      title: 'No permission to see your Strava profile',
      consequence: 'Your bike list is part of it, so no bike can be imported.',
    },
    rides: {
      title: 'No permission to see your Strava rides',
      consequence: 'Your rides aren’t counted.',
    },
    private_rides: {
      title: 'No permission to see private rides',
      consequence: 'Rides set to “Only You” aren’t counted.',
    },
  },
  bikeList: {
    failed: 'Couldn’t load your Strava bikes',
    busy: {
      title: 'Strava is busy',
      message: 'It has asked Quietlink to wait. Try again in a few minutes.',
    },
    offline: 'Your Strava bikes will appear here as soon as you’re back online.',
    empty: {
      title: 'No bikes on Strava',
      message: 'Add your bike under Gear in your Strava profile, then check again.',
      reload: 'Check again',
    },
    imported: 'Imported',
  },
  import: {
    title: 'Import bikes',
    subtitle: 'From Strava',
    skip: 'Skip',
    target: 'Add as',
    newBike: 'A new bike',
    linkTo: 'Link to {{name}}',
    selectionRequired: 'Tick the bikes you want to track',
    allImported: 'All your Strava bikes are in your garage',
    kindRequired: 'Choose waxed or oiled for {{name}}',
    save_zero: 'Add bikes',
    save_one: 'Add {{count}} bike',
    save_other: 'Add {{count}} bikes',
    saved_one: 'Imported {{count}} bike',
    saved_other: 'Imported {{count}} bikes',
    failed: 'Couldn’t add {{name}}',
  },
  link: {
    title: 'Link to Strava',
    description: 'Rides then count themselves',
    effect:
      'It keeps its chains and history. Strava rides after its latest distance entry are counted, and you no longer type distance in.',
    options: 'Your Strava bikes',
    save: 'Link bike',
    saved: 'Linked {{name}} to Strava',
  },
} as const;
