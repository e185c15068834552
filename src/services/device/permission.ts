import { type PermissionResponse, PermissionStatus as ExpoPermissionStatus } from 'expo';

import type { PermissionStatus } from '../types';

/**
 * Uses `canAskAgain` because Android 13 reports notifications as denied before the first prompt.
 * Ignores `granted`, which can be true while notifications are turned off.
 */
export function getPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === ExpoPermissionStatus.GRANTED) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** A refused prompt is `denied`, even where Android would show the prompt once more. */
export function getPromptResult({ status }: PermissionResponse): PermissionStatus {
  return status === ExpoPermissionStatus.GRANTED ? 'granted' : 'denied';
}
