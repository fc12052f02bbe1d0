import { Text as NativeText, StyleSheet } from 'react-native';

import type { DisplayName } from '@/domain/displayNames';
import { colors, fonts } from '@/theme';

import { Text, type TextProps } from './Text';

/** "Nickname (Real name)". It wraps and never truncates, so the real name stays visible. */
export function NameText({
  name,
  ...props
}: { name: DisplayName } & Omit<TextProps, 'numberOfLines'>) {
  return (
    <Text variant="cardTitle" {...props}>
      {name.nickname ?? name.realName}
      {/* Inherits the size and `maxFontSizeMultiplier`, which a nested `Text` would reset. */}
      {name.nickname !== null && (
        <NativeText style={styles.realName}>{` (${name.realName})`}</NativeText>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  realName: { fontFamily: fonts.regular, color: colors.textSecondary },
});
