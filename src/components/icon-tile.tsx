import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Opacity, Radius, type Tone } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';
import { applyOpacity } from '@/lib/color';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ name, tone = 'accent', isLarge = false }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(colors[tone], Opacity.tint);
  return (
    <View style={[styles.tile, isLarge && styles.largeTile, { backgroundColor }]}>
      <Icon color={tone} name={name} size={isLarge ? 34 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.control,
  },
  largeTile: { width: 72, height: 72, borderRadius: Radius.hero },
});
