import type { Coordinates, LocationService } from '@/services';

import type { FakeDevice } from './device';
import { createFakePermission } from './permission';

export function createFakeLocation(device: FakeDevice): LocationService {
  function getPermittedPosition(): Coordinates | null {
    const { locationPermission, position } = device.getState();
    return locationPermission === 'granted' ? position : null;
  }

  return {
    ...createFakePermission(device, 'locationPermission'),
    getPosition: () => Promise.resolve(getPermittedPosition()),
    watchPosition: (listener) => {
      function reportPosition(): void {
        const position = getPermittedPosition();
        if (position !== null) {
          listener(position);
        }
      }
      reportPosition();
      return device.subscribe((state, previousState) => {
        if (state.position !== previousState.position) {
          reportPosition();
        }
      });
    },
    getAddress: () => Promise.resolve(device.getState().address),
  };
}
