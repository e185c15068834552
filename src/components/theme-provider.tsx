import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { Palettes } from '@/constants/design';
import { useAppearance } from '@/hooks/use-appearance';
import { ColorSchemeContext } from '@/hooks/use-theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance } = useAppearance();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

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
