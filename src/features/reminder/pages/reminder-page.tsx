import { type ReactElement, useState } from 'react';

import { useScan } from '@/api/queries';
import type { ScanDetail } from '@/api/types';
import { ScanPlaceholder } from '@/components/scan-placeholder';
import { StateView, type StateViewProps } from '@/components/state-view';
import { FollowUpSheet } from '@/features/reminder/components/follow-up-sheet';
import { ReminderForm } from '@/features/reminder/components/reminder-form';
import { ReminderLayout } from '@/features/reminder/components/reminder-layout';
import { useChosenSide } from '@/hooks/use-chosen-side';
import { useNow } from '@/hooks/use-now';
import { useOpenSettings } from '@/hooks/use-open-settings';
import { usePermission } from '@/hooks/use-permission';
import { findNextDeadline } from '@/lib/deadlines';
import { findSideVerdict } from '@/lib/sides';
import { SECOND_MS } from '@/lib/time';
import { type RootScreenProps, useRootNavigation } from '@/navigation/routes';

const PASSED_DEADLINE_STATE: StateViewProps = {
  icon: 'alarm',
  tone: 'danger',
  title: 'Your time is up',
  message: 'The deadline has passed. Move your car, or scan again.',
};

// Also shown for a NO and for an unsigned side, so it must not read as permission.
const NO_DEADLINE_STATE: StateViewProps = {
  icon: 'alarm',
  tone: 'warning',
  title: 'No reminder for this side',
  message: 'Check the verdict before you leave your car here.',
};

export function ReminderPage({ route }: RootScreenProps<'Reminder'>): ReactElement {
  const { scanId } = route.params;
  const scanQuery = useScan(scanId);

  return scanQuery.data ? (
    <ScanReminder scan={scanQuery.data} />
  ) : (
    <ReminderLayout scanId={scanId}>
      <ScanPlaceholder query={scanQuery} />
    </ReminderLayout>
  );
}

function ScanReminder({ scan }: { scan: ScanDetail }): ReactElement {
  const navigation = useRootNavigation();
  const now = useNow(SECOND_MS);
  const permission = usePermission('notifier');
  const openSettings = useOpenSettings();
  const [isSaved, setIsSaved] = useState(false);
  const side = useChosenSide(scan);
  const sideVerdict = findSideVerdict(scan, side);
  const nextDeadline = findNextDeadline(scan, side, now);

  if (!sideVerdict || !nextDeadline) {
    return (
      <ReminderLayout scanId={scan.id}>
        <StateView
          {...(sideVerdict?.parkUntil ? PASSED_DEADLINE_STATE : NO_DEADLINE_STATE)}
          action={{
            label: 'Scan again',
            icon: 'scan',
            onPress: () => navigation.popTo('Tabs', { screen: 'Scan' }),
          }}
        />
      </ReminderLayout>
    );
  }
  if (permission.status === 'denied') {
    return (
      <ReminderLayout scanId={scan.id}>
        <StateView
          action={{ label: 'Open Settings', onPress: openSettings }}
          icon="notifications-off"
          message="Allow them in Settings to be warned before your time runs out."
          title="Notifications are off"
          tone="warning"
        />
      </ReminderLayout>
    );
  }
  return (
    <>
      <ReminderForm
        nextDeadline={nextDeadline}
        now={now}
        onSaved={() => setIsSaved(true)}
        scan={scan}
        sideVerdict={sideVerdict}
      />
      {isSaved && <FollowUpSheet now={now} scanId={scan.id} />}
    </>
  );
}
