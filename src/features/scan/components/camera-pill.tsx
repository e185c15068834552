import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { PressableScale } from '@/components/pressable-scale';
import { type ColorName, type Palette, Radius, Size, Spacing } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

interface CameraPillProps {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  hasChevron?: boolean;
  onPress?: () => void;
}

/** A label that stays legible over the camera preview. */
export function CameraPill({
  label,
  icon,
  iconColor,
  hasChevron = false,
  onPress,
}: CameraPillProps): ReactElement {
  const styles = useStyles(createStyles);
  const content = (
    <>
      {icon && <Icon color={iconColor} name={icon} size={18} />}
      <AppText style={styles.label} variant="label">
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  return onPress ? (
    <PressableScale onPress={onPress} style={styles.pill}>
      {content}
    </PressableScale>
  ) : (
    <View style={styles.pill}>{content}</View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    pill: {
      minHeight: Size.touchTarget,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: Spacing.xs,
      paddingHorizontal: Spacing.sm,
      paddingVertical: Spacing.xxs,
      backgroundColor: colors.cameraControl,
      borderRadius: Radius.hero,
    },
    label: { flexGrow: 1, flexShrink: 1 },
  });
