export const strava = {
  status: {
    rate_limited: 'Strava busy, retrying',
    unavailable: 'Strava isn’t answering, retrying',
  },
  catchUp: 'New rides will be counted by themselves.',
  catchUpAt: 'Next try at {{time}}. No ride is lost.',
  reconnect: 'Reconnect',
  askAgain: 'Ask again',
  accessDenied: 'Access wasn’t given on Strava, so nothing has changed.',
  accessProblem: {
    withdrawn: {
      title: 'Strava access was withdrawn',
      cost: 'New rides aren’t counted until you reconnect.',
    },
    bike_list: {
      title: 'No permission to see your Strava profile',
      cost: 'Your bike list is part of it, so no bike can be imported.',
    },
    rides: {
      title: 'No permission to see your Strava rides',
      cost: 'None of your rides is counted.',
    },
    private_rides: {
      title: 'No permission to see private rides',
      cost: 'Rides set to “Only You” aren’t counted.',
    },
  },
} as const;
