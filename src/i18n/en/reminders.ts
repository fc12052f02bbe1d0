export const reminders = {
  type: {
    brake_pads: 'Brake pads',
    tires: 'Tire wear',
    sealant: 'Tubeless sealant',
    battery: 'Battery',
    degrease: 'Degrease',
  },
  labelledName: '{{type}} · {{label}}',
} as const;
