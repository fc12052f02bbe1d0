export const bikes = {
  distance: {
    title: 'Add distance',
    field: 'Distance',
    countsFor: 'Counts for {{chain}} and the odometer',
    countsForOdometer: 'No chain is fitted, so only the odometer grows',
    save: 'Save distance',
    saved: 'Added {{distance}}',
  },
} as const;
