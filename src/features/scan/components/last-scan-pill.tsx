import type { ReactElement } from 'react';

import { useScan } from '@/api/queries';
import type { ScanSummary } from '@/api/types';
import { useHistory } from '@/api/use-history';
import { useReminder } from '@/features/reminder/reminder-store';
import { CameraPill } from '@/features/scan/components/camera-pill';
import { useChosenSide } from '@/hooks/use-chosen-side';
import { useNow } from '@/hooks/use-now';
import { findNextDeadline } from '@/lib/deadlines';
import { useRootNavigation } from '@/navigation/routes';

/** History is read-only, so this is the way to a reminder once a verdict has been closed. */
export function LastScanPill(): ReactElement | null {
  const lastScan = useHistory().data?.find(({ status }) => status === 'done');
  return lastScan ? <MissingReminderPill summary={lastScan} /> : null;
}

function MissingReminderPill({ summary }: { summary: ScanSummary }): ReactElement | null {
  const navigation = useRootNavigation();
  const now = useNow();
  const scan = useScan(summary.id, { isCacheOnly: true }).data;
  const side = useChosenSide(summary);
  const reminder = useReminder(summary.id);
  if (!scan || reminder?.side === side || findNextDeadline(scan, side, now) === null) {
    return null;
  }
  return (
    <CameraPill
      hasChevron
      icon="alarm-outline"
      label="Last scan · no reminder set"
      onPress={() => navigation.navigate('Verdict', { scanId: scan.id, isReadOnly: false })}
    />
  );
}
