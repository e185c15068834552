import type { Notifier } from '@/services';

import type { FakeDevice } from './device';
import { recordOpenedLink } from './links';
import { createFakePermission } from './permission';

/** Records scheduled notifications. `FakeDevice.fireDueNotifications` fires them. */
export function createFakeNotifier(device: FakeDevice): Notifier {
  const { getPermission, requestPermission } = createFakePermission(
    device,
    'notificationPermission',
  );

  return {
    permission: getPermission,
    requestPermission,
    schedule: (fireAt, text, scanId) => {
      const id = crypto.randomUUID();
      device.setState(({ scheduledNotifications }) => ({
        scheduledNotifications: [...scheduledNotifications, { id, fireAt, text, scanId }],
      }));
      return Promise.resolve(id);
    },
    cancel: (canceledId) => {
      device.setState(({ scheduledNotifications }) => ({
        scheduledNotifications: scheduledNotifications.filter(({ id }) => id !== canceledId),
      }));
      return Promise.resolve();
    },
    subscribeToTaps: (listener) => {
      function deliverTap(): void {
        const { unhandledTap } = device.getState();
        if (unhandledTap !== null) {
          device.setState({ unhandledTap: null });
          listener(unhandledTap.scanId);
        }
      }
      deliverTap();
      return device.subscribe(deliverTap);
    },
    requiresExactAlarmAccess: device.getState().requiresExactAlarmAccess,
    openExactAlarmSettings: () => recordOpenedLink(device, { target: 'exactAlarmSettings' }),
  };
}
