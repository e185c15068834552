import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FontScaleLimit } from '@/components/app-text';
import { type Palette, Radius, Spacing } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

const CORNER_STROKE_WIDTH = 3;
const CORNER_OFFSET = -CORNER_STROKE_WIDTH;
const CORNER_PLACEMENTS = [
  { top: CORNER_OFFSET, left: CORNER_OFFSET },
  { top: CORNER_OFFSET, right: CORNER_OFFSET, transform: [{ rotate: '90deg' }] },
  { bottom: CORNER_OFFSET, right: CORNER_OFFSET, transform: [{ rotate: '180deg' }] },
  { bottom: CORNER_OFFSET, left: CORNER_OFFSET, transform: [{ rotate: '270deg' }] },
];

interface ViewfinderProps {
  header: ReactNode;
  footer: ReactNode;
}

/** Dims the preview around a frame that takes the height left between `header` and `footer`. */
export function Viewfinder({ header, footer }: ViewfinderProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <FontScaleLimit>
      <View style={[styles.header, { paddingTop: insets.top + Spacing.xs }]}>{header}</View>
      <View style={styles.frameRow}>
        <View style={styles.margin} />
        <View style={styles.frame}>
          {CORNER_PLACEMENTS.map((placement, index) => (
            <View key={index} style={[styles.corner, placement]} />
          ))}
        </View>
        <View style={styles.margin} />
      </View>
      <View style={styles.footer}>{footer}</View>
    </FontScaleLimit>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    header: { gap: Spacing.xs, padding: Spacing.md, backgroundColor: colors.scrim },
    frameRow: { flex: 1, flexDirection: 'row', zIndex: 1, pointerEvents: 'none' },
    margin: { width: Spacing.xxl, backgroundColor: colors.scrim },
    frame: { flex: 1, zIndex: 1 },
    corner: {
      position: 'absolute',
      width: 30,
      height: 30,
      borderColor: colors.onFill,
      borderLeftWidth: CORNER_STROKE_WIDTH,
      borderTopWidth: CORNER_STROKE_WIDTH,
      borderTopLeftRadius: Radius.thumbnail,
    },
    footer: {
      alignItems: 'center',
      gap: Spacing.sm,
      paddingHorizontal: Spacing.xxs,
      paddingTop: Spacing.md,
      paddingBottom: Spacing.sm,
      backgroundColor: colors.scrim,
    },
  });
