import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test.each([
  ['from 275 km to 0 km', 'from 275\u00a0km to 0\u00a0km'],
  ['10.0 mi left', '10.0\u00a0mi left'],
  ['Synced 2 min ago', 'Synced 2 min ago'],
])('"%s" has a no-break space only before a distance unit', (text, expectedText) => {
  render(<Text>{text}</Text>);

  expect(screen.root.children).toEqual([expectedText]);
});
