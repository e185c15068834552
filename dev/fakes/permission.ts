import type { PermissionStatus } from '@/services';

import type { FakeDevice, PermissionKey } from './device';

interface FakePermission {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export function createFakePermission(device: FakeDevice, key: PermissionKey): FakePermission {
  const getPermission = (): Promise<PermissionStatus> => Promise.resolve(device.getState()[key]);
  return {
    getPermission,
    requestPermission: () => {
      const state = device.getState();
      if (state[key] === 'undetermined') {
        device.setState({ [key]: state.promptAnswer });
      }
      return getPermission();
    },
  };
}
