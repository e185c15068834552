import { notificationAsync } from 'expo-haptics';

import { haptics } from '@/services/device/haptics';

jest.mock('expo-haptics');

test.each(['success', 'warning', 'error'] as const)('%s plays the system pattern', (feedback) => {
  haptics.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenCalledWith(feedback);
});
