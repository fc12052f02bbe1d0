export const flags = {
  sheet: {
    title: 'Flag a problem',
    field: 'What’s wrong?',
    placeholder: 'Rear brake rubs',
    required: 'Say what’s wrong',
    privateHint: 'It stays on the bike until it’s resolved',
    sharedHint: 'Everyone with access will see it',
    save: 'Raise flag',
  },
  raised: 'Flag raised',
  byline: '{{name}} · {{day}}',
  resolve: 'Resolve',
  resolveNamed: 'Resolve: {{text}}',
  resolved: 'Flag resolved',
  showMore_one: 'Show {{count, number}} more flag',
  showMore_other: 'Show {{count, number}} more flags',
  showFewer: 'Show fewer flags',
} as const;
