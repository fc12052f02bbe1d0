import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, getToneBorder, glow, radii, spacing, type Tone } from '@/theme';

export interface CardProps extends ViewProps {
  /** At most one card of a screen glows: the one that most needs attention. */
  isGlowing?: boolean;
  /** Tints the outline. */
  tone?: Tone;
}

export function Card({ isGlowing, tone, style, ...props }: CardProps) {
  return (
    <View
      style={[styles.card, tone && { borderColor: getToneBorder(tone) }, isGlowing && glow, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.medium,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
});
