import type { ReactElement } from 'react';

import { useUsage } from '@/api/queries';
import { Button } from '@/components/button';
import { RetakeButton } from '@/features/scan/components/retake-button';
import { useDiscardScan } from '@/features/scan/hooks/use-discard-scan';
import { useSendScan } from '@/features/scan/hooks/use-send-scan';
import { isQuotaExhausted } from '@/features/scan/lib/quota';
import type { UploadFailure } from '@/features/scan/lib/upload-failure';
import { useNow } from '@/hooks/use-now';
import { useRootNavigation } from '@/navigation/routes';

interface FailureActionsProps {
  scanId: string;
  failure: UploadFailure;
}

export function FailureActions({ scanId, failure }: FailureActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const now = useNow();
  const { data: usage } = useUsage();
  const discardScan = useDiscardScan();
  const sendScan = useSendScan();

  const retryAction = { label: 'Retry', onPress: () => void sendScan(scanId) };
  // The scan is already stored, so keeping it only closes the screen.
  const keepAction = { label: 'Keep and send later', onPress: () => navigation.goBack() };

  switch (failure) {
    case 'unsent':
      return (
        <>
          <Button {...keepAction} icon="cloud-upload" />
          <Button {...retryAction} variant="secondary" />
        </>
      );
    case 'timeout':
    case 'server_error':
    case 'rate_limited':
      return (
        <>
          <Button {...retryAction} icon="refresh" />
          <Button {...keepAction} variant="secondary" />
        </>
      );
    case 'quota_exceeded':
      return (
        <>
          {isQuotaExhausted(usage, now) ? (
            <Button
              label="See Premium"
              onPress={() => navigation.navigate('Paywall', { reason: 'quota' })}
            />
          ) : (
            <Button {...retryAction} label="Send now" />
          )}
          <Button {...keepAction} variant="secondary" />
        </>
      );
    case 'invalid_photo':
    case 'invalid_time':
      return <RetakeButton onPress={() => discardScan(scanId)} />;
  }
}
