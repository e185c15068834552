import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticFeedback, Haptics } from '../system';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  impact: impactAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playFeedback: (feedback) => void PLAYERS[feedback](),
};
