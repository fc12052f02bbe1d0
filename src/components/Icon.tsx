import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { colors, type ColorName } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
