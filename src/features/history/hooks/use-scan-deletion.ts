import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { deleteScan } from '@/api/endpoints';
import { describeError, getErrorCode } from '@/api/errors';
import { removeCachedScan } from '@/api/scan-cache';
import { useApi } from '@/api/use-api';
import { useShowToast } from '@/components/toast';
import { useReminderActions } from '@/features/reminder/hooks/use-reminder-actions';

interface ScanDeletion {
  /** The scans to hide. An id is added before its request, and removed if the request fails. */
  deletedScanIds: string[];
  deleteSavedScan: (scanId: string) => void;
}

export function useScanDeletion(): ScanDeletion {
  const api = useApi();
  const queryClient = useQueryClient();
  const reminderActions = useReminderActions();
  const showToast = useShowToast();
  const [deletedScanIds, setDeletedScanIds] = useState<string[]>([]);

  const { mutate: deleteSavedScan } = useMutation({
    mutationFn: async (scanId: string) => {
      try {
        await deleteScan(api, scanId);
      } catch (error) {
        // The scan has expired, or another device has deleted it.
        if (getErrorCode(error) !== 'not_found') {
          throw error;
        }
      }
    },
    onMutate: (scanId) => setDeletedScanIds((scanIds) => [...scanIds, scanId]),
    onSuccess: (_, scanId) => {
      removeCachedScan(queryClient, scanId);
      reminderActions.cancelReminder(scanId);
    },
    onError: (error, scanId) => {
      setDeletedScanIds((scanIds) => scanIds.filter((id) => id !== scanId));
      showToast({ message: `Scan not deleted. ${describeError(error)}`, tone: 'danger' });
    },
  });

  return { deletedScanIds, deleteSavedScan };
}
