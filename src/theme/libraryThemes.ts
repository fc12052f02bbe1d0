import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts } from '.';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.brand,
    background: colors.screenBackground,
    surface: colors.cardBackground,
    onSurface: colors.textPrimary,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.brand,
    background: colors.screenBackground,
    card: colors.screenBackground,
    text: colors.textPrimary,
    border: colors.divider,
    notification: colors.statusDue,
  },
};
