import type { PermissionStatus, Unsubscribe } from './types';

export interface NotificationText {
  title: string;
  body: string;
}

/** Local notifications, which fire without a network connection. */
export interface Notifier {
  /** Returns the notification id. Tap listeners receive `scanId`. */
  schedule(fireAt: Date, text: NotificationText, scanId: string): Promise<string>;
  /** Does nothing if the notification has already fired or is unknown. */
  cancel(id: string): Promise<void>;
  /** Returns the current status without prompting. */
  permission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: (scanId: string) => void): Unsubscribe;
  /**
   * True where notifications can fire up to an hour late until the user allows "Alarms & reminders"
   * (Android 14 and later). The setting cannot be read, and applies only to notifications that are
   * scheduled after it changes.
   */
  requiresExactAlarmAccess: boolean;
  /** Resolves when the user returns from the setting. */
  openExactAlarmSettings(): Promise<void>;
}
