import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** The control still gets `label` for screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above it, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <Column style={fieldStyles.field}>
      {!isLabelHidden && <Text variant="secondary">{label}</Text>}
      {children}
      {error && (
        <Text variant="secondary" color="statusCritical" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!error && hint && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.insetBackground,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.statusCritical },
});
