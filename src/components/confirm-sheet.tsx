import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Button, type ButtonProps } from '@/components/button';
import { type Palette, Radius, Size, Spacing } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmAction: ButtonProps;
  /** Defaults to a Cancel button that calls `onDismiss`. */
  secondaryAction?: ButtonProps;
  /** Called for a press on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmAction,
  secondaryAction,
  onDismiss,
}: ConfirmSheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <Modal
      animationType="fade"
      navigationBarTranslucent
      onRequestClose={onDismiss}
      statusBarTranslucent
      transparent
    >
      <View style={styles.overlay}>
        <Pressable
          aria-hidden
          onPress={onDismiss}
          style={[styles.backdrop, { minHeight: insets.top }]}
          tabIndex={-1}
        />
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, { marginBottom: insets.bottom + Spacing.xs }]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View style={styles.stack}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              <AppText color="neutral">{message}</AppText>
            </View>
            <View style={styles.stack}>
              <Button {...confirmAction} />
              <Button label="Cancel" onPress={onDismiss} variant="secondary" {...secondaryAction} />
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    overlay: { flex: 1, backgroundColor: colors.scrim },
    backdrop: { flexGrow: 1 },
    sheet: {
      flexShrink: 1,
      marginHorizontal: Spacing.xs,
      overflow: 'hidden',
      backgroundColor: colors.card,
      borderColor: colors.borderStrong,
      borderRadius: Radius.hero,
      borderWidth: Size.border,
    },
    content: { gap: Spacing.lg, padding: Spacing.md, paddingTop: Spacing.lg },
    stack: { gap: Spacing.xs },
  });
