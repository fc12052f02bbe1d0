export const reminders = {
  type: {
    brake_pads: 'Brake pads',
    tires: 'Tire wear',
    sealant: 'Tubeless sealant',
    battery: 'Battery',
    degrease: 'Degrease',
  },
  shortType: {
    brake_pads: 'Brake pads',
    tires: 'Tire wear',
    sealant: 'Sealant',
    battery: 'Battery',
    degrease: 'Degrease',
  },
  labelledName: '{{type}} · {{label}}',
  typeDue: '{{type}} due',
  dueCount_one: '{{count, number}} reminder due',
  dueCount_other: '{{count, number}} reminders due',
} as const;
