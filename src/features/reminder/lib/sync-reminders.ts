import type { StoreApi } from 'zustand';

import type { ApiConnection } from '@/api/client';
import { deleteReminder, putReminder } from '@/api/endpoints';
import { type ApiErrorCode, getErrorCode } from '@/api/errors';
import type { Reminder, ReminderState } from '@/features/reminder/reminder-store';

const PERMANENT_ERROR_CODES: (ApiErrorCode | null)[] = [
  'not_found',
  'invalid_request',
  'reminder_too_late',
];

/** Copies each changed reminder to the server. A copy that can succeed later stays unsynced. */
export async function syncReminders(
  api: ApiConnection,
  store: StoreApi<ReminderState>,
): Promise<void> {
  const { unsyncedScanIds, findReminder, markSynced } = store.getState();
  for (const scanId of unsyncedScanIds) {
    const reminder = findReminder(scanId);
    try {
      await copyReminder(api, scanId, reminder);
    } catch (error) {
      if (!PERMANENT_ERROR_CODES.includes(getErrorCode(error))) {
        return;
      }
    }
    if (findReminder(scanId) === reminder) {
      markSynced(scanId);
    }
  }
}

function copyReminder(api: ApiConnection, scanId: string, reminder?: Reminder): Promise<void> {
  if (!reminder) {
    return deleteReminder(api, scanId);
  }
  return putReminder(api, scanId, {
    deadline: reminder.deadline.timestamp,
    leadMinutes: reminder.leadTime.minutes,
    localNotificationId: reminder.notificationId,
  });
}
