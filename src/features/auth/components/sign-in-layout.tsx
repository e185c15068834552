import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FadeInView } from '@/components/fade-in-view';
import { LogoMark } from '@/components/logo-mark';
import { Screen } from '@/components/screen';
import { Spacing } from '@/constants/design';
import { useIsCompact } from '@/hooks/use-is-compact';

interface SignInLayoutProps {
  title: string;
  description: ReactNode;
  children: ReactNode;
}

export function SignInLayout({ title, description, children }: SignInLayoutProps): ReactElement {
  // On a compact screen, the logo would push the field and its button under the keyboard.
  const isCompact = useIsCompact();

  return (
    <Screen>
      <FadeInView style={[styles.content, isCompact && styles.compactContent]}>
        {!isCompact && (
          <View style={styles.brand}>
            <LogoMark size={48} />
            <AppText variant="title">Curbsight</AppText>
          </View>
        )}
        <View style={styles.heading}>
          {isCompact && (
            <AppText color="accent" variant="eyebrow">
              Curbsight
            </AppText>
          )}
          <AppText role="heading" variant={isCompact ? 'headline' : 'display'}>
            {title}
          </AppText>
          <AppText color="neutral">{description}</AppText>
        </View>
        <View style={styles.form}>{children}</View>
      </FadeInView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: Spacing.lg, paddingHorizontal: Spacing.xs, paddingTop: Spacing.lg },
  compactContent: { gap: Spacing.md, paddingHorizontal: 0, paddingTop: Spacing.xs },
  brand: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  heading: { gap: Spacing.xs },
  form: { flexGrow: 1, gap: Spacing.md },
});
