import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  type EdgeInsets,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const NOTCHED_PHONE_MIN_HEIGHT = 740;
const NOTCHED_PHONE_INSETS: EdgeInsets = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_PHONE_INSETS: EdgeInsets = { top: 20, right: 0, bottom: 0, left: 0 };

/** Supplies the insets of a typical phone of the window's height. */
export function FakeSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets =
    height >= NOTCHED_PHONE_MIN_HEIGHT ? NOTCHED_PHONE_INSETS : HOME_BUTTON_PHONE_INSETS;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
