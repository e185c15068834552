import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { FailureActions } from '@/features/scan/components/failure-actions';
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
  const status = useLastStatus(scanId);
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
      <StateView icon={icon} message={message} title={title} tone={tone} />
    </Screen>
  );
}

/** Retains the status after the scan leaves the store, while the screen is still animating out. */
function useLastStatus(scanId: string): PendingScan['status'] {
  const status = useStore(usePendingScanStore(), (state) => state.findScan(scanId)?.status);
  const [lastStatus, setLastStatus] = useState(status ?? 'invalid_photo');
  if (status !== undefined && status !== lastStatus) {
    setLastStatus(status);
  }
  return lastStatus;
}
