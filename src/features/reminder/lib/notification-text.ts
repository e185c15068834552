import { type Deadline, formatDeadline } from '@/lib/deadlines';
import { MOVE_REASON_TEXT } from '@/lib/move-reasons';
import type { NotificationText } from '@/services';

/** The text is read at `fireAt`, so "tomorrow" is relative to that time. */
export function createNotificationText(
  deadline: Deadline,
  fireAt: string,
  address: string | null,
  uses24HourClock: boolean,
): NotificationText {
  const outcome = `Then ${MOVE_REASON_TEXT[deadline.reason].outcome}.`;
  return {
    title: formatDeadline(deadline, new Date(fireAt), uses24HourClock),
    body: address ? `${outcome} Your car is at ${address}.` : outcome,
  };
}
