import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { Restriction } from '@/api/types';
import { Opacity } from '@/constants/design';
import type { ScheduleSegment } from '@/features/verdict/lib/week-schedule';
import { useTheme } from '@/hooks/use-theme';
import { applyOpacity } from '@/lib/color';

const BAR_HEIGHT = 12;
const HATCH_SIZE = 6;
const HATCH_PATH = 'M-1 1L1 -1M0 6L6 0M5 7L7 5';

/** A prohibition is hatched, so that it differs from the other restrictions without colour. */
export function ScheduleBar({ segments }: { segments: ScheduleSegment[] }): ReactElement {
  const { colors } = useTheme();
  const hatchId = useId();
  const fills: Record<Restriction, string> = {
    free: applyOpacity(colors.successFill, Opacity.tintBorder),
    limited: colors.warningFill,
    paid: colors.accentFill,
    prohibited: `url(#${hatchId})`,
  };

  return (
    <View style={styles.bar}>
      <Svg height={BAR_HEIGHT} width="100%">
        <Defs>
          <Pattern
            height={HATCH_SIZE}
            id={hatchId}
            patternUnits="userSpaceOnUse"
            width={HATCH_SIZE}
          >
            <Rect fill={colors.dangerFill} height={HATCH_SIZE} width={HATCH_SIZE} />
            <Path d={HATCH_PATH} stroke={colors.scrim} strokeWidth={1.5} />
          </Pattern>
        </Defs>
        {segments.map(({ restriction, start, end }) => (
          <Rect
            fill={fills[restriction]}
            height={BAR_HEIGHT}
            key={start}
            width={`${(end - start) * 100}%`}
            x={`${start * 100}%`}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: 3 },
});
