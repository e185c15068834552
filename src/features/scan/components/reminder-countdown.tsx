import type { ReactElement } from 'react';

import { listActiveReminders } from '@/features/reminder/lib/active-reminders';
import { useReminders } from '@/features/reminder/reminder-store';
import { CameraPill } from '@/features/scan/components/camera-pill';
import { useNow } from '@/hooks/use-now';
import { formatDeadline } from '@/lib/deadlines';
import { formatTimeLeft, hasPassed } from '@/lib/time';
import { useRootNavigation } from '@/navigation/routes';
import { useServices } from '@/services';

export function ReminderCountdown(): ReactElement | null {
  const navigation = useRootNavigation();
  const { locale } = useServices();
  const now = useNow();
  const [reminder] = listActiveReminders(useReminders(), now);
  if (!reminder) {
    return null;
  }
  const { scanId, deadline, leadTime } = reminder;
  const timeLeft = formatTimeLeft(deadline.timestamp, now);

  return (
    <CameraPill
      hasChevron
      icon="alarm"
      iconColor={hasPassed(leadTime.fireAt, now) ? 'danger' : 'warning'}
      label={`${formatDeadline(deadline, now, locale.uses24HourClock())} · ${timeLeft} left`}
      onPress={() => navigation.navigate('Verdict', { scanId, isReadOnly: false })}
    />
  );
}
