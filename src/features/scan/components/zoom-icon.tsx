import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

/** A magnifier with a plus or a minus, which Ionicons lacks. */
export function ZoomIcon({ isZoomedIn }: { isZoomedIn: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg height={22} viewBox="0 0 24 24" width={22}>
      <G fill="none" stroke={colors.text} strokeLinecap="round" strokeWidth={1.8}>
        <Circle cx={10.5} cy={10.5} r={7} />
        <Path d="M15.7 15.7l5 5M7.5 10.5h6" />
        {!isZoomedIn && <Path d="M10.5 7.5v6" />}
      </G>
    </Svg>
  );
}
