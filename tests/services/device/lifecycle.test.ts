import { Appearance, AppState } from 'react-native';

import { createLifecycle } from '@/services/device/lifecycle';

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)('app state %s causes %d foreground calls', (state, expectedCallCount) => {
  const listener = jest.fn();
  createLifecycle().subscribeToForeground(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('the system color scheme removes the override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createLifecycle().setColorScheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
