import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { FailureActions } from '@/features/scan/components/failure-actions';
import { PendingScanCard } from '@/features/scan/components/pending-scan-card';
import { UploadProgress } from '@/features/scan/components/upload-progress';
import { useDiscardScan } from '@/features/scan/hooks/use-discard-scan';
import { UPLOAD_FAILURES } from '@/features/scan/lib/upload-failure';
import { type PendingScan, usePendingScanStore } from '@/features/scan/pending-scan-store';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { RootScreenProps } from '@/navigation/routes';

const PROGRESS_TITLE = 'Reading the signs';

/** Displays a pending scan. `useSendScan` replaces this screen when the result arrives. */
export function AnalyzingPage({ navigation, route }: RootScreenProps<'Analyzing'>): ReactElement {
  const { scanId } = route.params;
  const { metadata, status } = useRetainedScan(scanId);
  const discardScan = useDiscardScan();
  useAnnouncement(status === 'sending' ? PROGRESS_TITLE : UPLOAD_FAILURES[status].title);

  function cancelScan(): void {
    discardScan(scanId);
    navigation.goBack();
  }

  if (status === 'sending') {
    const cancelAction = { label: 'Cancel', onPress: cancelScan };
    return (
      <Screen header={<ScreenHeader action={cancelAction} title={PROGRESS_TITLE} />}>
        <UploadProgress scanId={scanId} />
      </Screen>
    );
  }

  const { icon, tone, title, message } = UPLOAD_FAILURES[status];
  const discardAction = { label: 'Discard', onPress: cancelScan };
  return (
    <Screen
      footer={<FailureActions failure={status} scanId={scanId} />}
      header={<ScreenHeader action={discardAction} title="No verdict yet" />}
    >
      <StateView icon={icon} message={message} title={title} tone={tone}>
        <PendingScanCard metadata={metadata} />
      </StateView>
    </Screen>
  );
}

/** Retains the scan after it leaves the store, while the screen is still animating out. */
function useRetainedScan(scanId: string): PendingScan {
  const scan = useStore(usePendingScanStore(), (state) => state.findScan(scanId));
  const [retainedScan, setRetainedScan] = useState(scan);
  if (scan && scan !== retainedScan) {
    setRetainedScan(scan);
  }
  if (!retainedScan) {
    throw new Error(`Analyzing was opened with scanId ${scanId}, which is not pending`);
  }
  return retainedScan;
}
