import { memo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors, toneColors, type Tone } from '@/theme';

import { createChainPaths } from './chainGeometry';

const CHAIN_HEIGHTS = { hero: 30, large: 22, medium: 16, small: 10 } as const;
const FILL_DURATION_MS = 450;

interface ProgressBarProps {
  /** From 0; values above 1 fill the bar. */
  ratio: number;
  tone: Tone;
  accessibilityLabel: string;
}

export function ProgressBar({ ratio, tone, accessibilityLabel }: ProgressBarProps) {
  return (
    <View {...getAccessibilityProps(ratio, accessibilityLabel)} style={styles.track}>
      <Fill ratio={ratio}>
        <View style={[styles.track, { backgroundColor: colors[toneColors[tone]] }]} />
      </Fill>
    </View>
  );
}

export function ChainProgressBar({
  ratio,
  tone,
  accessibilityLabel,
  size,
}: ProgressBarProps & { size: keyof typeof CHAIN_HEIGHTS }) {
  const [width, setWidth] = useState(0);
  const height = CHAIN_HEIGHTS[size];
  return (
    <View
      {...getAccessibilityProps(ratio, accessibilityLabel)}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <ChainDrawing width={width} height={height} color={colors.progressTrack} />
      <Fill ratio={ratio}>
        <ChainDrawing width={width} height={height} color={colors[toneColors[tone]]} />
      </Fill>
    </View>
  );
}

/** Clips its children to `ratio`. Reanimated skips the animation under reduced motion. */
function Fill({ ratio, children }: PropsWithChildren<{ ratio: number }>) {
  const percent = toPercent(ratio);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: FILL_DURATION_MS }),
  }));
  return <Animated.View style={[styles.fill, widthStyle]}>{children}</Animated.View>;
}

const ChainDrawing = memo(function ChainDrawing({
  width,
  height,
  color,
}: {
  width: number;
  height: number;
  color: string;
}) {
  if (width === 0) return null;
  const { outerPlates, innerPlates } = createChainPaths(width, height);
  return (
    <Svg width={width} height={height} style={styles.drawing}>
      <Path d={innerPlates} fill={color} opacity={0.55} />
      <Path d={outerPlates} fill={color} fillRule="evenodd" />
    </Svg>
  );
});

function toPercent(ratio: number): number {
  return Math.min(ratio, 1) * 100;
}

function getAccessibilityProps(ratio: number, label: string): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(toPercent(ratio)),
  };
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.progressTrack },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  drawing: { position: 'absolute' },
});
