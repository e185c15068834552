import type { FakeDevice, FakeDeviceState } from '../fakes/device';

const STORAGE_KEY = 'curbsight-preview-device';

function reviveDates(key: string, value: string): Date | string {
  return key === 'fireAt' ? new Date(value) : value;
}

/** Makes a page reload act like a restart of the app on the same phone. */
export function persistDevice(device: FakeDevice): void {
  const storedState = localStorage.getItem(STORAGE_KEY) ?? '{}';
  device.setState(JSON.parse(storedState, reviveDates) as Partial<FakeDeviceState>);
  device.subscribe((state) => {
    const durableState: Partial<FakeDeviceState> = {
      isOnline: state.isOnline,
      cameraPermission: state.cameraPermission,
      locationPermission: state.locationPermission,
      notificationPermission: state.notificationPermission,
      token: state.token,
      storedItems: state.storedItems,
      photoUris: state.photoUris,
      ownedPurchase: state.ownedPurchase,
      scheduledNotifications: state.scheduledNotifications,
    };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(durableState));
  });
}
