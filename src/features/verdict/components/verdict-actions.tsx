import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScanDetail } from '@/api/types';
import { Button } from '@/components/button';
import { Spacing } from '@/constants/design';
import { useReminder } from '@/features/reminder/reminder-store';
import { useChosenSide } from '@/hooks/use-chosen-side';
import { useNow } from '@/hooks/use-now';
import { findNextDeadline } from '@/lib/deadlines';
import { useRootNavigation } from '@/navigation/routes';

export function VerdictActions({ scan }: { scan: ScanDetail }): ReactElement {
  const navigation = useRootNavigation();
  const now = useNow();
  const side = useChosenSide(scan);
  const reminder = useReminder(scan.id);
  const hasDeadline = findNextDeadline(scan, side, now) !== null;

  return (
    <View style={styles.actions}>
      <Button
        icon={hasDeadline ? undefined : 'scan'}
        label="Scan again"
        onPress={() => navigation.popTo('Tabs', { screen: 'Scan' })}
        style={styles.action}
        variant={hasDeadline ? 'secondary' : 'primary'}
      />
      {hasDeadline && (
        <Button
          icon="alarm"
          label={reminder?.side === side ? 'Edit reminder' : 'Set reminder'}
          onPress={() => navigation.navigate('Reminder', { scanId: scan.id })}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
