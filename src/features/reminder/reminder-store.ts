import { useState } from 'react';
import { useStore } from 'zustand';

import type { ScanSummary, Side } from '@/api/types';
import type { LeadTime } from '@/features/reminder/lib/lead-times';
import type { Deadline } from '@/lib/deadlines';
import { definePersistedStore } from '@/lib/persisted-store';
import type { NotificationText } from '@/services';

/** The phone's record is the source of truth. The server only holds a copy, for History. */
export interface Reminder {
  scanId: string;
  side: Side;
  deadline: Deadline;
  leadTime: LeadTime;
  text: NotificationText;
  notificationId: string;
}

export interface ReminderState {
  /** Reminders outlive an expired session, so they record the account that set them. */
  ownerEmail: string | null;
  /** At most one per scan. */
  reminders: Reminder[];
  /** The scans whose server copy is out of date. */
  unsyncedScanIds: string[];
  hasSeenExactAlarmPrompt: boolean;
  dismissExactAlarmPrompt: () => void;
  findReminder: (scanId: string) => Reminder | undefined;
  /** Replaces the scan's reminder, or removes it if `reminder` is null. */
  setReminder: (scanId: string, reminder: Reminder | null) => void;
  markSynced: (scanId: string) => void;
}

export const [ReminderProvider, useReminderStore] = definePersistedStore<ReminderState>(
  { name: 'reminders', version: 1 },
  (set, get) => ({
    ownerEmail: null,
    reminders: [],
    unsyncedScanIds: [],
    hasSeenExactAlarmPrompt: false,
    dismissExactAlarmPrompt: () => set({ hasSeenExactAlarmPrompt: true }),
    findReminder: (scanId) => get().reminders.find((reminder) => reminder.scanId === scanId),
    setReminder: (scanId, reminder) =>
      set({
        reminders: get()
          .reminders.filter((other) => other.scanId !== scanId)
          .concat(reminder ?? []),
        unsyncedScanIds: [...new Set([...get().unsyncedScanIds, scanId])],
      }),
    markSynced: (scanId) =>
      set({ unsyncedScanIds: get().unsyncedScanIds.filter((id) => id !== scanId) }),
  }),
);

export function useReminders(): Reminder[] {
  return useStore(useReminderStore(), (state) => state.reminders);
}

export function useReminder(scanId: string): Reminder | undefined {
  return useStore(useReminderStore(), (state) => state.findReminder(scanId));
}

/** Returns the reminder as it was on mount, so that its editor does not change while it closes. */
export function useInitialReminder(scanId: string): Reminder | undefined {
  const [reminder] = useState(useReminder(scanId));
  return reminder;
}

/** Returns the alert time from the phone's record or, without one, from a current server copy. */
export function useReminderFireAt({ id, reminder: serverCopy }: ScanSummary): string | null {
  const reminder = useReminder(id);
  const isUnsynced = useStore(useReminderStore(), (state) => state.unsyncedScanIds.includes(id));
  if (reminder) {
    return reminder.leadTime.fireAt;
  }
  return serverCopy && serverCopy.state !== 'canceled' && !isUnsynced ? serverCopy.fireAt : null;
}
