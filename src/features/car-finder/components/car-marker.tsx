import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Opacity, type Palette, Radius, Spacing } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';
import { applyOpacity } from '@/lib/color';

export function CarMarker(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.halo}>
      <View style={styles.marker}>
        <Icon color="onFill" name="car" size={24} />
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    halo: {
      padding: Spacing.xs,
      backgroundColor: applyOpacity(colors.accentFill, Opacity.tintBorder),
      borderRadius: Radius.pill,
    },
    marker: {
      width: 50,
      height: 50,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.accentFill,
      borderColor: colors.onFill,
      borderRadius: Radius.pill,
      borderWidth: 3,
    },
  });
