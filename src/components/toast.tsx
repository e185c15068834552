import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, FontScaleLimit } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { TextButton, type TextButtonProps } from '@/components/text-button';
import { Motion, type Palette, Radius, Size, Spacing, type Tone } from '@/constants/design';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRequiredContext } from '@/hooks/use-required-context';
import { ColorSchemeContext, useStyles, useTheme } from '@/hooks/use-theme';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export interface Toast {
  message: string;
  tone: Tone;
  action?: TextButtonProps;
}

export type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** The returned function has a stable identity. A new toast replaces the visible one. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  // The opposite scheme distinguishes a toast from the cards beneath it.
  const toastScheme = useTheme().scheme === 'dark' ? 'light' : 'dark';
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <ColorSchemeContext value={toastScheme}>
          <FontScaleLimit>
            <ToastView onDismiss={() => setToast(null)} toast={toast} />
          </FontScaleLimit>
        </ColorSchemeContext>
      )}
    </ToastContext>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const { message, tone, action } = toast;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeInUp.duration(Motion.fadeMs)}
      exiting={FadeOut.duration(Motion.pressMs)}
      style={[styles.toast, { top: insets.top + Size.header }]}
    >
      <Pressable onPress={onDismiss} role="alert" style={styles.body}>
        <Icon color={tone} name={TONE_ICONS[tone]} size={22} />
        <AppText style={styles.message} variant="label">
          {message}
        </AppText>
      </Pressable>
      {action && (
        <View style={styles.action}>
          <TextButton
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        </View>
      )}
    </Animated.View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: Spacing.md,
      right: Spacing.md,
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: colors.card,
      borderColor: colors.borderStrong,
      borderRadius: Radius.card,
      borderWidth: Size.border,
      boxShadow: `0 12px 28px -10px ${colors.scrim}`,
    },
    body: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: Spacing.sm,
      padding: Spacing.md,
    },
    message: { flex: 1 },
    action: { paddingRight: Spacing.md },
  });
