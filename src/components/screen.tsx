import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FontScaleLimit } from '@/components/app-text';
import { type Palette, Spacing } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

interface ScreenProps {
  header?: ReactNode;
  /** The main actions. They stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False if `children` scroll or fill the screen themselves; they then get no gutters. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const bottomInset = use(TabBarLayoutContext) === undefined ? insets.bottom : 0;
  // Without a footer, the content scrolls beneath the home indicator and ends above it.
  const contentInset = isScrollable && !footer ? bottomInset : 0;

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset - contentInset }]}
    >
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: Spacing.md + contentInset }]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <FontScaleLimit>{footer}</FontScaleLimit>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    content: {
      flexGrow: 1,
      gap: Spacing.sm,
      paddingHorizontal: Spacing.md,
      paddingTop: Spacing.xxs,
    },
    footer: { gap: Spacing.xs, paddingHorizontal: Spacing.md, paddingVertical: Spacing.sm },
  });
