import { DarkTheme, type Theme } from '@react-navigation/native';

import { colors } from '.';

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
