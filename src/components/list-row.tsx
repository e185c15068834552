import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge, type BadgeProps } from '@/components/badge';
import { Icon, type IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { type ColorName, type Palette, Spacing, type Tone } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  titleColor?: ColorName;
  /** Rendered beside the title, or below it if both do not fit. */
  badge?: BadgeProps;
  subtitle?: string;
  /** Defaults to a chevron if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityHint?: string;
  /** Rendered below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  tone,
  title,
  titleColor,
  badge,
  subtitle,
  trailing,
  onPress,
  accessibilityHint,
  children,
}: ListRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const content = (
    <>
      <IconTile name={icon} tone={tone} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText color={titleColor} style={styles.title} variant="label">
            {title}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        {subtitle !== undefined && (
          <AppText color="neutral" variant="caption">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      role="button"
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
      {trailing ?? <Icon color="neutral" name="chevron-forward" size={18} />}
    </Pressable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: Spacing.sm,
      paddingHorizontal: Spacing.md,
      paddingVertical: Spacing.sm,
    },
    pressed: { backgroundColor: colors.raised },
    text: { flex: 1, gap: 2 },
    titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: Spacing.xxs },
    title: { maxWidth: '100%', flexGrow: 1 },
  });
