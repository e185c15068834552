import type { ReactElement } from 'react';

import type { Side } from '@/api/types';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { type Reminder, useReminder } from '@/features/reminder/reminder-store';
import { usePermission } from '@/hooks/use-permission';
import { formatDeadline } from '@/lib/deadlines';
import { formatTimeAndDay, hasPassed } from '@/lib/time';
import { useRootNavigation } from '@/navigation/routes';
import { type PermissionStatus, useServices } from '@/services';

interface ReminderRowProps {
  scanId: string;
  /** The side whose verdict is displayed. */
  side: Side;
  now: Date;
  isReadOnly: boolean;
}

export function ReminderRow({
  scanId,
  side,
  now,
  isReadOnly,
}: ReminderRowProps): ReactElement | null {
  const navigation = useRootNavigation();
  const uses24HourClock = useServices().locale.uses24HourClock();
  const reminder = useReminder(scanId);
  const permission = usePermission('notifier');
  if (!reminder) {
    return null;
  }
  const { fireAt } = reminder.leadTime;
  const alertTime = formatTimeAndDay(fireAt, now, uses24HourClock);
  const warning = findWarning(reminder, side, permission.status);

  return (
    <ListGroup>
      <ListRow
        icon={warning ? 'warning' : 'alarm'}
        onPress={isReadOnly ? undefined : () => navigation.navigate('Reminder', { scanId })}
        subtitle={warning ?? formatDeadline(reminder.deadline, now, uses24HourClock)}
        title={`${hasPassed(fireAt, now) ? 'Reminded' : 'Reminder'} at ${alertTime}`}
        tone={warning ? 'danger' : 'accent'}
      />
    </ListGroup>
  );
}

function findWarning(reminder: Reminder, side: Side, permission?: PermissionStatus): string | null {
  if (reminder.side !== side) {
    return `Set for the ${reminder.side} side, not this one`;
  }
  return permission && permission !== 'granted' ? 'Can’t alert you: notifications are off' : null;
}
