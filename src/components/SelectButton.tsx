import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { fieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectButtonProps {
  /** The field's name; screen readers announce it before the value. */
  label: string;
  value: string;
  detail?: string;
  icon?: IconName;
  isPlaceholder?: boolean;
  isExpanded?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a text field, and opens a picker. */
export function SelectButton({
  label,
  value,
  detail,
  icon = 'chevron-down',
  isPlaceholder,
  isExpanded,
  onPress,
  style,
}: SelectButtonProps) {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={[fieldStyles.box, styles.button, isExpanded && fieldStyles.focused, style]}
    >
      <Text color={isPlaceholder ? 'textSecondary' : 'textPrimary'} style={styles.value}>
        {value}
        {detail && <Text variant="secondary">{` · ${detail}`}</Text>}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // With `flexGrow` on the value, Yoga would give each button a whole line of a wrapping row.
  button: { justifyContent: 'space-between' },
  value: { paddingVertical: spacing.small },
});
