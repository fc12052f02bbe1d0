import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

const TRANSPARENT_WHITE = `${colors.white}00`;

export function Divider() {
  return <View style={[styles.line, styles.solid]} />;
}

export function FadingDivider() {
  return (
    <LinearGradient
      colors={[TRANSPARENT_WHITE, colors.controlBorder, colors.controlBorder, TRANSPARENT_WHITE]}
      locations={[0, 0.15, 0.85, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.line}
    />
  );
}

const styles = StyleSheet.create({
  line: { height: 1 },
  solid: { backgroundColor: colors.divider },
});
