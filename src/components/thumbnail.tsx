import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Motion, type Palette, Radius } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

export const THUMBNAIL_SIZE = { width: 52, height: 64 };

/** The icon stays visible until `source` loads, and if it cannot load. */
export function Thumbnail({ source }: { source: ImageSource }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.frame}>
      <Icon color="neutral" name="image-outline" />
      <Image source={source} style={StyleSheet.absoluteFill} transition={Motion.pressMs} />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    frame: {
      ...THUMBNAIL_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.raised,
      borderRadius: Radius.thumbnail,
    },
  });
