import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Appearance {
  text: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const APPEARANCES = {
  /** The one main action of a screen or sheet. */
  filled: { text: 'textOnBrand', background: 'brand' },
  tinted: { text: 'brandText', background: 'brandBackground', border: 'brand' },
  outlined: { text: 'textPrimary', border: 'controlBorder' },
  text: { text: 'brand' },
  critical: { text: 'statusCritical', border: 'controlBorder' },
  filledCritical: { text: 'textOnBrand', background: 'statusCritical' },
  strava: { text: 'white', background: 'strava' },
} satisfies Record<string, Appearance>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  /** 44 high instead of 48, for a button inside a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers when several buttons share one. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'outlined',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { text, background, border }: Appearance = APPEARANCES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'text' && styles.textOnly,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[text]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={text} />}
      <Text
        variant={background && !border ? 'bodySemibold' : 'bodyMedium'}
        color={text}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: sizes.touchTarget },
  textOnly: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  label: { textAlign: 'center' },
});
