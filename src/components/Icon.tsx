import createIconSet from '@expo/vector-icons/createIconSet';

import { colors, type ColorName } from '@/theme';
import { fontAssets, ICON_FONT_FAMILY } from '@/theme/fontAssets';

import glyphMap from '../../assets/generated/glyphMap.json';

/** The Material Community icons in use. After naming a new one, run `npm run generate:fonts`. */
export type IconName = keyof typeof glyphMap;

const Glyph = createIconSet(glyphMap, ICON_FONT_FAMILY, fontAssets[ICON_FONT_FAMILY]);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  return <Glyph aria-hidden name={name} size={size} color={colors[color]} />;
}
