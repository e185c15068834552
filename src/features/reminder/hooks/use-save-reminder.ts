import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ScanDetail } from '@/api/types';
import { useShowToast } from '@/components/toast';
import { useReminderActions } from '@/features/reminder/hooks/use-reminder-actions';
import { isLeadTimeAvailable } from '@/features/reminder/lib/lead-times';
import { createNotificationText } from '@/features/reminder/lib/notification-text';
import type { Reminder } from '@/features/reminder/reminder-store';
import { usePermission } from '@/hooks/use-permission';
import { formatTimeAndDay } from '@/lib/time';
import { useServices } from '@/services';

type ReminderChoice = Pick<Reminder, 'side' | 'deadline' | 'leadTime'>;

export function useSaveReminder(
  scan: ScanDetail,
  onSaved: () => void,
): UseMutationResult<void, Error, ReminderChoice> {
  const { clock, crashReporter, haptics, locale } = useServices();
  const { requestPermission } = usePermission('notifier');
  const { saveReminder } = useReminderActions();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: async ({ side, deadline, leadTime }) => {
      if ((await requestPermission()) !== 'granted') {
        showToast({ message: 'No reminder set. Allow notifications first.', tone: 'warning' });
        return;
      }
      // The system prompt can stay open past the alert time.
      const now = clock.getNow();
      if (!isLeadTimeAvailable(leadTime, now)) {
        showToast({ message: 'No reminder set. That alert time has passed.', tone: 'warning' });
        return;
      }
      const uses24HourClock = locale.uses24HourClock();
      const text = createNotificationText(deadline, leadTime.fireAt, scan.address, uses24HourClock);
      await saveReminder({ scanId: scan.id, side, deadline, leadTime, text });
      haptics.playFeedback('success');
      showToast({
        message: `Reminder set for ${formatTimeAndDay(leadTime.fireAt, now, uses24HourClock)}`,
        tone: 'success',
      });
      onSaved();
    },
    onError: (error) => {
      crashReporter.reportError(error);
      showToast({ message: 'The reminder wasn’t saved. Try again.', tone: 'danger' });
    },
  });
}
