import type { ReactElement } from 'react';

import type { Side } from '@/api/types';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { useReminder } from '@/features/reminder/reminder-store';
import { formatDeadline } from '@/features/verdict/lib/deadlines';
import { formatTimeAndDay, hasPassed } from '@/lib/time';
import { useRootNavigation } from '@/navigation/routes';
import { useServices } from '@/services';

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
  if (!reminder) {
    return null;
  }
  const { fireAt } = reminder.leadTime;
  const alertTime = formatTimeAndDay(fireAt, now, uses24HourClock);
  const isForOtherSide = reminder.side !== side;

  return (
    <ListGroup>
      <ListRow
        icon={isForOtherSide ? 'warning' : 'alarm'}
        onPress={isReadOnly ? undefined : () => navigation.navigate('Reminder', { scanId })}
        subtitle={
          isForOtherSide
            ? `Set for the ${reminder.side} side, not this one`
            : formatDeadline(reminder.deadline, now, uses24HourClock)
        }
        title={`${hasPassed(fireAt, now) ? 'Reminded' : 'Reminder'} at ${alertTime}`}
        tone={isForOtherSide ? 'danger' : 'accent'}
      />
    </ListGroup>
  );
}
