import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption', 'sectionLabel'];
/** Already large, so they grow less with the system font scale. */
const DISPLAY_VARIANTS: TextVariant[] = ['counter', 'headline', 'cardCounter', 'title'];

export function Text({ variant = 'body', color, style, children, ...props }: TextProps) {
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.5 : 2}
      style={[typography[variant], { color: colors[color ?? defaultColor], flexShrink: 1 }, style]}
      {...props}
    >
      {typeof children === 'string' ? attachDistanceUnits(children) : children}
    </NativeText>
  );
}

/** Puts a no-break space in "275 km", so that a line never ends between a number and its unit. */
function attachDistanceUnits(text: string): string {
  return text.replace(/(\d) (km|mi)\b/g, '$1\u00a0$2');
}
