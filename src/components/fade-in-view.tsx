import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Motion } from '@/constants/design';

interface FadeInViewProps extends ViewProps {
  /** The position among siblings that fade in one after another. */
  index?: number;
}

/** Reanimated skips entering animations when Reduce Motion is on. */
export function FadeInView({ index = 0, ...viewProps }: FadeInViewProps): ReactElement {
  return (
    <Animated.View
      entering={FadeIn.duration(Motion.fadeMs).delay(index * Motion.staggerMs)}
      {...viewProps}
    />
  );
}
