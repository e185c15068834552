import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button, type ButtonProps } from '@/components/button';
import { FadeInView } from '@/components/fade-in-view';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Spacing, type Tone } from '@/constants/design';
import { useIsCompact } from '@/hooks/use-is-compact';

export interface StateViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Rendered at full width below the message. */
  children?: ReactNode;
}

/** The layout of every empty, denied, offline and error state. */
export function StateView({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: StateViewProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <FadeInView style={[styles.container, isCompact && styles.compactContainer]}>
      <IconTile isLarge name={icon} tone={tone} />
      <View style={styles.text}>
        <AppText align="center" role="heading" variant="title">
          {title}
        </AppText>
        <AppText align="center" color="neutral" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.details}>{children}</View> : null}
      {action && <Button {...action} style={styles.action} />}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.lg,
    paddingVertical: Spacing.md,
  },
  compactContainer: { gap: Spacing.md, paddingVertical: 0 },
  text: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.xs,
  },
  message: { maxWidth: 310 },
  details: { alignSelf: 'stretch' },
  action: { minWidth: 200, paddingHorizontal: Spacing.lg },
});
