import type { Reminder } from '@/features/reminder/reminder-store';
import { hasPassed } from '@/lib/time';

/** Returns the reminders whose deadline is ahead, fired or not, most urgent first. */
export function listActiveReminders(reminders: Reminder[], now: Date): Reminder[] {
  return reminders
    .filter(({ deadline }) => !hasPassed(deadline.timestamp, now))
    .sort(
      (first, second) =>
        Date.parse(first.deadline.timestamp) - Date.parse(second.deadline.timestamp),
    );
}
