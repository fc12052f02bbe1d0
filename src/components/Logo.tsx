import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, glow } from '@/theme';

import { createPlatePath } from './chainGeometry';

const PLATE_WIDTH = 31;
const PLATE_HEIGHT = 14;

export function Logo() {
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.plate}>
        <Svg width={PLATE_WIDTH} height={PLATE_HEIGHT}>
          <Path
            d={createPlatePath(0, PLATE_WIDTH, PLATE_HEIGHT)}
            fill={colors.brand}
            fillRule="evenodd"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...glow,
    width: 46,
    height: 46,
    borderRadius: 12,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plate: { transform: [{ rotate: '-35deg' }] },
});
