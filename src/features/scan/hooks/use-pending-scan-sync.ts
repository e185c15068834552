import { useUser } from '@/api/queries';
import { useSendScan } from '@/features/scan/hooks/use-send-scan';
import { UPLOAD_FAILURES } from '@/features/scan/lib/upload-failure';
import { type PendingScan, usePendingScans } from '@/features/scan/pending-scan-store';
import { useSync } from '@/hooks/use-sync';

/** Resends pending scans one at a time, at each sync and after an upgrade. */
export function usePendingScanSync(): void {
  const isPremium = useUser().data?.tier === 'premium';
  const pendingScans = usePendingScans();
  const sendScan = useSendScan();

  useSync(async () => {
    for (const scan of pendingScans) {
      if (shouldResendScan(scan, isPremium)) {
        await sendScan(scan.metadata.id);
      }
    }
  }, isPremium);
}

function shouldResendScan({ status }: PendingScan, isPremium: boolean): boolean {
  // On the free tier, an automatic resend would consume a later day's quota.
  if (status === 'quota_exceeded') {
    return isPremium;
  }
  return status !== 'sending' && UPLOAD_FAILURES[status].isTransient;
}
