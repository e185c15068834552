import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';

import { refreshHistory } from '@/api/scan-cache';
import { useApi } from '@/api/use-api';
import { useSession } from '@/features/auth/session-store';
import { useReminderActions } from '@/features/reminder/hooks/use-reminder-actions';
import { syncReminders } from '@/features/reminder/lib/sync-reminders';
import { useReminders, useReminderStore } from '@/features/reminder/reminder-store';
import { useSync } from '@/hooks/use-sync';
import { useServices } from '@/services';

/** Keeps the stored reminders consistent with the session, the alarm setting and the server. */
export function useReminderSync(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const store = useReminderStore();
  const reminders = useReminders();
  const { email } = useSession();
  const { lifecycle, notifier } = useServices();
  const { assignOwner, rescheduleReminders } = useReminderActions();

  // A layout effect, so that another account's reminder is never drawn.
  useLayoutEffect(() => assignOwner(email), [assignOwner, email]);

  useEffect(() => {
    // Android removes an app's alarms at a force stop, and nothing restores them before a reboot.
    void rescheduleReminders();
    if (notifier.requiresExactAlarmAccess) {
      return lifecycle.subscribeToForeground(() => void rescheduleReminders());
    }
  }, [lifecycle, notifier, rescheduleReminders]);

  const { mutate: copyToServer } = useMutation({
    mutationFn: () => syncReminders(api, store),
    // Runs in sequence, so that an older copy cannot overwrite a newer one.
    scope: { id: 'reminder-sync' },
    onSuccess: () => void refreshHistory(queryClient),
  });

  useSync(() => {
    if (store.getState().unsyncedScanIds.length > 0) {
      copyToServer();
    }
  }, reminders);
}
