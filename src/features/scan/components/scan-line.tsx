import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Motion, Palettes } from '@/constants/design';

const TRAIL_HEIGHT = 72;
// The line is drawn over a photo, so it has the same colour in both themes.
const LINE_COLOR = Palettes.dark.accent;

/** Moves repeatedly from the top of its parent to the bottom. The parent must clip overflow. */
export function ScanLine(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const offsetPercent = useSharedValue(-100);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${offsetPercent.get()}%` }],
  }));

  useEffect(() => {
    offsetPercent.set(withRepeat(withTiming(0, { duration: Motion.scanLineMs }), -1));
  }, [offsetPercent]);

  if (isMotionReduced) {
    return null;
  }
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, animatedStyle]}>
      <Svg height={TRAIL_HEIGHT} width="100%">
        <Defs>
          <LinearGradient id="scan-line-trail" x1={0} x2={0} y1={0} y2={1}>
            <Stop offset={0} stopColor={LINE_COLOR} stopOpacity={0} />
            <Stop offset={1} stopColor={LINE_COLOR} stopOpacity={0.5} />
          </LinearGradient>
        </Defs>
        <Rect fill="url(#scan-line-trail)" height="100%" width="100%" />
      </Svg>
      <View style={styles.line} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end' },
  line: { height: 2, backgroundColor: Palettes.dark.text },
});
