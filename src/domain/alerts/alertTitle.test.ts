import { buildAccount, buildSharedBike, SAM } from '@test/factories';

import { formatAlertTitle } from './alertTitle';

test('the title for another person’s bike ends with its owner’s nickname and name', () => {
  const bike = buildSharedBike({ name: 'Road Bike' });
  const account = buildAccount({
    nicknames: [{ targetType: 'user', targetId: SAM.id, text: 'Dentist' }],
  });

  const title = formatAlertTitle('Wax due', bike, { account });

  expect(title).toBe('Wax due: Road Bike · Dentist (Sam Okafor)');
});
