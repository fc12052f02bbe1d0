export const garage = {
  empty: {
    title: 'No bikes yet',
    message:
      'Bring your bikes over from Strava and rides count themselves, or add one and type its distance in.',
  },
} as const;
