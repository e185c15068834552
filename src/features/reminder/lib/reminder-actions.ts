import type { StoreApi } from 'zustand';

import { isLeadTimeAvailable } from '@/features/reminder/lib/lead-times';
import type { Reminder, ReminderState } from '@/features/reminder/reminder-store';
import { addMinutes, hasPassed, MINUTES_PER_DAY } from '@/lib/time';
import type { Services } from '@/services';

/** A record outlives its deadline, because it is the only record of the time paid at a meter. */
const RETENTION_MINUTES = 7 * MINUTES_PER_DAY;

export interface ReminderActions {
  /** Replaces the scan's reminder. If it rejects, the previous reminder is still scheduled. */
  saveReminder: (reminder: Omit<Reminder, 'notificationId'>) => Promise<void>;
  cancelReminder: (scanId: string) => void;
  cancelAllReminders: () => void;
  /** Schedules each upcoming notification again, so that it uses the current alarm setting. */
  rescheduleReminders: () => Promise<void>;
  /** Cancels and removes the reminders of any account other than `email`, and drops old records. */
  assignOwner: (email: string | null) => void;
}

/** Keeps the store and the phone's scheduled notifications consistent. */
export function createReminderActions(
  store: StoreApi<ReminderState>,
  { clock, crashReporter, notifier }: Services,
): ReminderActions {
  const { findReminder, setReminder } = store.getState();

  function cancelNotification(notificationId: string): void {
    notifier.cancel(notificationId).catch((error) => crashReporter.reportError(error));
  }

  function replaceReminder(scanId: string, reminder: Reminder | null): void {
    const previousReminder = findReminder(scanId);
    setReminder(scanId, reminder);
    if (previousReminder) {
      cancelNotification(previousReminder.notificationId);
    }
  }

  async function saveReminder(reminder: Omit<Reminder, 'notificationId'>): Promise<void> {
    const notificationId = await scheduleNotification(reminder);
    replaceReminder(reminder.scanId, { ...reminder, notificationId });
  }

  function scheduleNotification(reminder: Omit<Reminder, 'notificationId'>): Promise<string> {
    return notifier.schedule(new Date(reminder.leadTime.fireAt), reminder.text, reminder.scanId);
  }

  function cancelReminder(scanId: string): void {
    if (findReminder(scanId)) {
      replaceReminder(scanId, null);
    }
  }

  function cancelAllReminders(): void {
    store.getState().reminders.forEach(({ scanId }) => cancelReminder(scanId));
  }

  async function rescheduleReminder(reminder: Reminder): Promise<void> {
    const notificationId = await scheduleNotification(reminder);
    // The user can change or cancel the reminder while the notification is being scheduled.
    if (findReminder(reminder.scanId) === reminder) {
      replaceReminder(reminder.scanId, { ...reminder, notificationId });
    } else {
      cancelNotification(notificationId);
    }
  }

  async function rescheduleReminders(): Promise<void> {
    const upcomingReminders = store
      .getState()
      .reminders.filter(({ leadTime }) => isLeadTimeAvailable(leadTime, clock.getNow()));
    try {
      await Promise.all(upcomingReminders.map(rescheduleReminder));
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  function assignOwner(email: string | null): void {
    if (store.getState().ownerEmail !== email) {
      cancelAllReminders();
      store.setState({ ownerEmail: email, unsyncedScanIds: [] });
    }
    store.setState(({ reminders }) => ({
      reminders: reminders.filter(
        ({ deadline }) =>
          !hasPassed(addMinutes(deadline.timestamp, RETENTION_MINUTES), clock.getNow()),
      ),
    }));
  }

  return { saveReminder, cancelReminder, cancelAllReminders, rescheduleReminders, assignOwner };
}
