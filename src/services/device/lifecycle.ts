import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState } from 'react-native';

import type { Lifecycle } from '../system';

/** Keeps the splash screen visible until `hideSplashScreen`. Call it before the first render. */
export function createLifecycle(): Lifecycle {
  void SplashScreen.preventAutoHideAsync();
  return {
    subscribeToForeground: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
    hideSplashScreen: SplashScreen.hide,
    setColorScheme: (colorScheme) =>
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
  };
}
