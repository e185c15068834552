import { createNetwork } from '@/services/device/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfoMock = jest.requireMock('@react-native-community/netinfo');

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork().subscribeToConnectivity(listener);

  const [emitState] = netInfoMock.addEventListener.mock.lastCall;
  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the reachability check against a third-party server is off', () => {
  createNetwork();

  const [configuration] = netInfoMock.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
