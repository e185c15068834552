import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Spacing } from '@/constants/design';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText color="neutral" role="heading" variant="eyebrow">
      {title}
    </AppText>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Spacing.xs, marginTop: Spacing.xs },
});
