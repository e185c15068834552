import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { Opacity, type Palette } from '@/constants/design';
import type { ScheduleSegment } from '@/features/verdict/lib/week-schedule';
import { useStyles, useTheme } from '@/hooks/use-theme';
import { applyOpacity } from '@/lib/color';

const HATCH_SIZE = 6;
const HATCH_PATH = 'M-1 1L1 -1M0 6L6 0M5 7L7 5';

export function ScheduleBar({ segments }: { segments: ScheduleSegment[] }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.bar}>
      {segments.map(({ restriction, start, end }, index) => (
        <View key={index} style={[styles[restriction], { width: `${(end - start) * 100}%` }]}>
          {restriction === 'prohibited' && <Hatching />}
        </View>
      ))}
    </View>
  );
}

/** Tells a prohibition from the other restrictions without colour. */
function Hatching(): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <Svg height="100%" width="100%">
      <Defs>
        <Pattern
          height={HATCH_SIZE}
          id={patternId}
          patternUnits="userSpaceOnUse"
          width={HATCH_SIZE}
        >
          <Path d={HATCH_PATH} stroke={colors.scrim} strokeWidth={1.5} />
        </Pattern>
      </Defs>
      <Rect fill={`url(#${patternId})`} height="100%" width="100%" />
    </Svg>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    bar: { height: 12, flexDirection: 'row', overflow: 'hidden', borderRadius: 3 },
    free: { backgroundColor: applyOpacity(colors.successFill, Opacity.tintBorder) },
    limited: { backgroundColor: colors.warningFill },
    paid: { backgroundColor: colors.accentFill },
    prohibited: { backgroundColor: colors.dangerFill },
  });
