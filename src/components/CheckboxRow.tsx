import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  /** Moves below the label when both do not fit. */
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
      <Row fill wrap gap="tiny" justify="space-between">
        <Column style={styles.text}>
          <Text variant="cardTitle">{label}</Text>
          {description && <Text variant="secondary">{description}</Text>}
        </Column>
        {trailing}
      </Row>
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
  text: { maxWidth: '100%' },
});
