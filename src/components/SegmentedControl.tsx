import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: Option<Value>[];
  /** An array makes the options checkboxes instead of radio buttons. */
  selection: Value | Value[] | null;
  onSelect: (value: Value) => void;
  /** `chips` are separate and wrap onto more lines. */
  variant?: 'segments' | 'chips';
  /** Sizes each segment by its label instead of equally. */
  isProportional?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  selection,
  onSelect,
  variant = 'segments',
  isProportional,
}: SegmentedControlProps<Value>) {
  const isMultiple = Array.isArray(selection);
  const selectedFlags = options.map(({ value }) =>
    isMultiple ? selection.includes(value) : selection === value,
  );
  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={accessibilityLabel}
      style={styles[variant]}
    >
      {options.map(({ value, label, icon }, index) => {
        const isSelected = selectedFlags[index];
        const hasDivider =
          variant === 'segments' && index > 0 && !isSelected && !selectedFlags[index - 1];
        const color = isSelected ? 'brandText' : 'textPrimary';
        return (
          <Touchable
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[
              styles.option,
              variant === 'chips' ? styles.chip : styles.segment,
              isProportional && styles.proportional,
              isSelected && styles.selected,
            ]}
          >
            {hasDivider && <View style={styles.divider} />}
            {icon && <Icon name={icon} size={17} color={color} />}
            <Text color={color} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  // The negative margin puts a selected segment's border on top of the group's.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    margin: -1,
    paddingHorizontal: spacing.tiny,
    borderColor: 'transparent',
  },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 1,
    backgroundColor: colors.divider,
  },
  proportional: { flexBasis: 'auto' },
  chip: { maxWidth: '100%', paddingHorizontal: 10, borderColor: colors.controlBorder },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandBackground },
  label: { textAlign: 'center' },
});
