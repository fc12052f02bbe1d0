import { StyleSheet, View } from 'react-native';

import { colors, getToneBorder } from '@/theme';

import { Text } from './Text';

export function Avatar({ name }: { name: string }) {
  const initials = name.split(/\s+/, 2).map(([firstCharacter]) => firstCharacter);
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="tag" color="brandText" allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 38,
    height: 38,
    borderRadius: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: getToneBorder('brand'),
    backgroundColor: colors.brandBackground,
  },
});
