import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Spacing } from '@/constants/design';
import { useAnnouncement } from '@/hooks/use-announcement';

export function InlineError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon color="danger" name="alert-circle" size={18} />
      <AppText color="danger" style={styles.message} variant="detail">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xs },
  message: { flex: 1 },
});
