import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface InlineWarningProps {
  icon: IconName;
  message: string;
  color?: ColorName;
}

/** A warning inside a card, without the frame of a `Banner`. */
export function InlineWarning({ icon, message, color = 'statusDue' }: InlineWarningProps) {
  return (
    <Row>
      <Icon name={icon} size={16} color={color} />
      <Text variant="secondary" color={color}>
        {message}
      </Text>
    </Row>
  );
}
