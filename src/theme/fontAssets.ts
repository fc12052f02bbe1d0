import { fonts } from '.';

export const ICON_FONT_FAMILY = 'material-community';

// `npm run generate:fonts` writes these files.
export const fontAssets = {
  [fonts.regular]: require('../../assets/generated/Inter_400Regular.ttf'),
  [fonts.medium]: require('../../assets/generated/Inter_500Medium.ttf'),
  [fonts.semibold]: require('../../assets/generated/Inter_600SemiBold.ttf'),
  [ICON_FONT_FAMILY]: require('../../assets/generated/MaterialCommunityIcons.ttf'),
};
