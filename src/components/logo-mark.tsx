import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

const SCAN_CORNERS_PATH =
  'M14 23v-4a5 5 0 0 1 5-5h4M41 14h4a5 5 0 0 1 5 5v4M50 41v4a5 5 0 0 1-5 5h-4M23 50h-4a5 5 0 0 1-5-5v-4';
const LETTER_PATH = 'M27 41V23h6.5a5.5 5.5 0 0 1 0 11H27';

export function LogoMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg height={size} viewBox="0 0 64 64" width={size}>
      <Rect fill={colors.accentFill} height={64} rx={16} width={64} />
      <G fill="none" stroke={colors.onFill} strokeLinecap="round" strokeLinejoin="round">
        <Path d={SCAN_CORNERS_PATH} strokeWidth={3} />
        <Path d={LETTER_PATH} strokeWidth={4} />
      </G>
    </Svg>
  );
}
