import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

const ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

interface CheckboxRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  role?: keyof typeof ICONS;
  isDisabled?: boolean;
  /** Below the label on a narrow screen. */
  trailing?: ReactNode;
}

export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
  role = 'checkbox',
  isDisabled,
  trailing,
}: CheckboxRowProps) {
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={24}
        color={isChecked ? 'brand' : 'textSecondary'}
      />
      <Column fill align="flex-start">
        <Text variant="cardTitle">{label}</Text>
        {description && <Text variant="secondary">{description}</Text>}
        {isNarrow && trailing}
      </Column>
      {!isNarrow && trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
  },
});
