import { StyleSheet } from 'react-native';

import { getToneBackground, radii, spacing, toneColors, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const color = tone === 'brand' ? 'brandText' : toneColors[tone];
  return (
    <Row gap="tiny" style={[styles.tag, { backgroundColor: getToneBackground(tone) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="tag" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.small,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
});
