import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { deleteScan } from '@/api/endpoints';
import { refreshAfterUpload } from '@/api/scan-cache';
import { useApi } from '@/api/use-api';
import { usePendingScanStore } from '@/features/scan/pending-scan-store';
import { useServices } from '@/services';

/** Returns a function that removes a pending scan and its photo from the phone. */
export function useRemovePendingScan(): (scanId: string) => void {
  const store = usePendingScanStore();
  const { photoFiles } = useServices();
  return useCallback(
    (scanId) => {
      store.getState().removeScan(scanId);
      photoFiles.deletePhoto(scanId);
    },
    [store, photoFiles],
  );
}

/** Returns a function that removes a pending scan from the phone and, if it arrived, the server. */
export function useDiscardScan(): (scanId: string) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const removePendingScan = useRemovePendingScan();
  // A failure is not shown: usually the server has no copy, and one that remains is in History.
  const { mutate: deleteServerCopy } = useMutation({
    mutationFn: (scanId: string) => deleteScan(api, scanId),
    onSuccess: () => refreshAfterUpload(queryClient),
  });

  return useCallback(
    (scanId) => {
      removePendingScan(scanId);
      deleteServerCopy(scanId);
    },
    [removePendingScan, deleteServerCopy],
  );
}
