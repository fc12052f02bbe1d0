export const alerts = {
  title: '{{headline}}: {{bike}}',
  sharedBikeTitle: '{{headline}}: {{bike}} · {{owner}}',
  chain: {
    headline: {
      next_ride_forecast: { wax: 'Wax may be due soon', oil: 'Oil may be due soon' },
      forecast: { wax: 'Wax is probably due', oil: 'Oil is probably due' },
      next_ride: { wax: 'Wax before a long ride', oil: 'Oil before a long ride' },
      due: { wax: 'Wax due', oil: 'Oil due' },
      overdue: { wax: 'Wax overdue', oil: 'Oil overdue' },
    },
    body: {
      next_ride_forecast:
        'Going by recent riding, one long ride could take {{chain}} past {{interval}}. Open Quietlink to check.',
      forecast: 'Going by recent riding, {{chain}} is at about {{dueDistance}} of {{interval}}.',
      next_ride:
        '{{chain}} has {{remaining}} left, and a recent day’s riding was about {{longestDay}}.',
      due: '{{chain}} is at {{distance}} of {{interval}}, with {{remaining}} left.',
      overdue: '{{chain}} is at {{distance}} of {{interval}}.',
    },
    withReadyChain: '{{body}} {{readyChain}} is ready on the shelf.',
  },
  reminder: {
    forecastHeadline: '{{reminder}} probably due',
    forecastBody:
      'Going by recent riding, it has been about {{distance}} since this was last done.',
    dueHeadline: '{{reminder}} due',
    distanceBody: 'It has been {{distance}} since this was last done.',
    timeBody_one: 'It has been {{count, number}} day since this was last done.',
    timeBody_other: 'It has been {{count, number}} days since this was last done.',
  },
  missingDistance: {
    headline: 'Add your latest rides',
    body: {
      wax: 'No distance has been added for {{dayCount, number}} days. Add it so the wax warning comes in time.',
      oil: 'No distance has been added for {{dayCount, number}} days. Add it so the oil warning comes in time.',
    },
  },
  flag: { headline: 'Problem flagged', body: '{{person}}: {{text}}' },
  channels: {
    chains: { name: 'Wax and oil', description: 'Warnings before a chain is due' },
    reminders: {
      name: 'Service reminders',
      description: 'Brake pads, tires, sealant, batteries and degreasing',
    },
    flags: { name: 'Flagged problems', description: 'Problems that others flag on a shared bike' },
  },
  prompt: {
    title: 'Get warned in time',
    message:
      'Quietlink can tell you before the ride that makes a chain overdue, even with the app closed.',
    confirm: 'Turn on alerts',
    cancel: 'Not now',
  },
  off: {
    denied: 'Alerts are off in system settings',
    requestable: 'Alerts are off',
    open: 'Open',
    turnOn: 'Turn on',
  },
} as const;
