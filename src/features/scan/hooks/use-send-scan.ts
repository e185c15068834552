import { useQueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import { queryKeys } from '@/api/query-keys';
import { refreshAfterUpload } from '@/api/scan-cache';
import { useApi } from '@/api/use-api';
import { useShowToast } from '@/components/toast';
import { useRemovePendingScan } from '@/features/scan/hooks/use-discard-scan';
import { presentFailure, presentResult } from '@/features/scan/lib/present-outcome';
import { classifyUploadError, type UploadFailure } from '@/features/scan/lib/upload-failure';
import { uploadScan } from '@/features/scan/lib/upload-scan';
import { usePendingScanStore } from '@/features/scan/pending-scan-store';
import { useServices } from '@/services';

/**
 * Returns a function that uploads a pending scan and presents its outcome. It never rejects. The
 * upload continues if its screen closes, and aborts if the scan is discarded.
 */
export function useSendScan(): (scanId: string) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const store = usePendingScanStore();
  const removePendingScan = useRemovePendingScan();
  const { clock, crashReporter, photoFiles } = useServices();

  function classifyError(error: unknown): UploadFailure {
    if (error instanceof ApiError) {
      return classifyUploadError(error);
    }
    crashReporter.reportError(error);
    return 'server_error';
  }

  return async function sendScan(scanId) {
    const { findScan, setStatus } = store.getState();
    const pendingScan = findScan(scanId);
    if (!pendingScan || pendingScan.status === 'sending') {
      return;
    }
    setStatus(scanId, 'sending');
    const cancellation = new AbortController();
    const unsubscribe = store.subscribe(() => {
      if (!findScan(scanId)) {
        cancellation.abort();
      }
    });

    try {
      const scan = await uploadScan(api, photoFiles, pendingScan.metadata, cancellation.signal);
      queryClient.setQueryData(queryKeys.scan(scanId), scan);
      presentResult(scan, clock.getNow(), showToast);
      removePendingScan(scanId);
    } catch (error) {
      const failure = classifyError(error);
      setStatus(scanId, failure);
      presentFailure(scanId, failure, showToast);
    } finally {
      unsubscribe();
      refreshAfterUpload(queryClient);
    }
  };
}
