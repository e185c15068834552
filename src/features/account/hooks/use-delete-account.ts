import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteUser } from '@/api/endpoints';
import { useApi } from '@/api/use-api';
import { useSession, useSessionStore } from '@/features/auth/session-store';
import { usePendingPurchaseStore } from '@/features/paywall/pending-purchase-store';
import { useReminderActions } from '@/features/reminder/hooks/use-reminder-actions';
import { useRemovePendingScan } from '@/features/scan/hooks/use-discard-scan';
import { usePendingScans } from '@/features/scan/pending-scan-store';

/** Deletes the account on the server and then, only if that succeeded, its data on the phone. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { email } = useSession();
  const endSession = useSessionStore((state) => state.endSession);
  const { assignOwner } = useReminderActions();
  const pendingScans = usePendingScans();
  const removePendingScan = useRemovePendingScan();
  const { setPurchase } = usePendingPurchaseStore().getState();

  return useMutation({
    mutationFn: () => deleteUser(api),
    onSuccess: () => {
      assignOwner(null);
      pendingScans.forEach(({ metadata }) => removePendingScan(metadata.id));
      setPurchase(email, undefined);
      return endSession('account_deleted');
    },
  });
}
