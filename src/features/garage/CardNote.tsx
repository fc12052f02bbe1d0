import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';

export function CardNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} size={16} color="statusDue" />
      <Text variant="secondary" color="statusDue">
        {text}
      </Text>
    </Row>
  );
}
