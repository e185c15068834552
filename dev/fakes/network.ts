import type { ApiTransport, Network, Socket } from '@/services';

import type { FakeDevice } from './device';

const DISCONNECTED_SOCKET: Socket = { send: () => undefined, close: () => undefined };

export function createFakeNetwork(device: FakeDevice): Network {
  return {
    subscribeToConnectivity: (listener) => {
      listener(device.getState().isOnline);
      return device.subscribe((state, previousState) => {
        if (state.isOnline !== previousState.isOnline) {
          listener(state.isOnline);
        }
      });
    },
  };
}

/** Returns a transport that fails while `device` is offline, and otherwise calls `transport`. */
export function addOfflineSwitch(device: FakeDevice, transport: ApiTransport): ApiTransport {
  return {
    baseUrl: transport.baseUrl,
    fetch: (request) =>
      device.getState().isOnline
        ? transport.fetch(request)
        : Promise.reject(new Error('fetch failed: isOnline is false.')),
    openSocket: (path, listeners) =>
      device.getState().isOnline ? transport.openSocket(path, listeners) : DISCONNECTED_SOCKET,
  };
}
