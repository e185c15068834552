import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { Palettes } from '@/constants/design';
import { useAppearance } from '@/hooks/use-appearance';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { useServices } from '@/services';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { lifecycle } = useServices();
  const { appearance } = useAppearance();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // The keyboard and Android's navigation bar follow the native setting.
  useEffect(() => lifecycle.setColorScheme(appearance), [appearance, lifecycle]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={[styles.root, { backgroundColor: Palettes[scheme].background }]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
