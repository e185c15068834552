import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScanSummary } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Spacing } from '@/constants/design';
import { useReminderFireAt } from '@/features/reminder/reminder-store';
import { formatTimeAndDay } from '@/lib/time';
import { useServices } from '@/services';

export function ReminderTime({ scan, now }: { scan: ScanSummary; now: Date }): ReactElement | null {
  const { locale } = useServices();
  const fireAt = useReminderFireAt(scan);
  if (fireAt === null) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon color="neutral" name="alarm-outline" size={14} />
      <AppText color="neutral" style={styles.text} variant="caption">
        Reminder {formatTimeAndDay(fireAt, now, locale.uses24HourClock())}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: Spacing.xxs },
  text: { flexShrink: 1 },
});
