import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Motion, Opacity } from '@/constants/design';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** Shrinks and dims while pressed. With Reduce Motion it only dims. */
export function PressableScale({
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const pressedScale = useReducedMotion() ? 1 : Motion.pressScale;
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? Opacity.disabled
      : interpolate(pressProgress.get(), [0, 1], [1, Opacity.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: Motion.pressMs }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: Motion.pressMs }))}
      role={role}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
