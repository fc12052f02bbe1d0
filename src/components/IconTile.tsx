import { StyleSheet, View } from 'react-native';

import { getToneBackground, radii, toneColors, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'brand' }: { icon: IconName; tone?: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: getToneBackground(tone) }]}>
      <Icon name={icon} color={toneColors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
