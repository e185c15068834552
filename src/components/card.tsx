import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type Palette, Radius, Size, Spacing } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: {
      padding: Spacing.md,
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderRadius: Radius.card,
      borderWidth: Size.border,
    },
  });
