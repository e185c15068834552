import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Not `fakeTimers.enableGlobally`: React's scheduler has to load while the timers are real.
beforeEach(() => {
  jest.useFakeTimers();
});
