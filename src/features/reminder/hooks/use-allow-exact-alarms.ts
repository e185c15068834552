import { useReminderActions } from '@/features/reminder/hooks/use-reminder-actions';
import { useOpenSettings } from '@/hooks/use-open-settings';
import { useServices } from '@/services';

/** Returns a function that opens Android's exact alarm setting and resolves on the user's return. */
export function useAllowExactAlarms(): () => Promise<void> {
  const { notifier } = useServices();
  const { rescheduleReminders } = useReminderActions();
  const openSettings = useOpenSettings();

  return () => notifier.openExactAlarmSettings().then(rescheduleReminders, openSettings);
}
