import { useMutation } from '@tanstack/react-query';

import { revokeSession } from '@/api/endpoints';
import { isConnectionError } from '@/api/errors';
import { useApi } from '@/api/use-api';
import { useSessionStore } from '@/features/auth/session-store';
import { useReminderActions } from '@/features/reminder/hooks/use-reminder-actions';
import { syncReminders } from '@/features/reminder/lib/sync-reminders';
import { useReminderStore } from '@/features/reminder/reminder-store';

export function useSignOut(): () => void {
  const api = useApi();
  const reminderStore = useReminderStore();
  const { cancelAllReminders } = useReminderActions();
  const endSession = useSessionStore((state) => state.endSession);
  // The token is no longer stored, so the retries end when the app is closed.
  const { mutate: revokeToken } = useMutation({
    mutationFn: () => revokeSession(api),
    retry: (_, error) => isConnectionError(error),
  });

  // The phone signs out first, so that it works offline. A failure of the requests is not shown.
  return useMutation({
    mutationFn: async () => {
      cancelAllReminders();
      await endSession('signed_out');
      await syncReminders(api, reminderStore);
      revokeToken();
    },
  }).mutate;
}
