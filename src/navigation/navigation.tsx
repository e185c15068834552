import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { useTheme } from '@/hooks/use-theme';
import { navigationRef } from '@/navigation/navigation-ref';
import { RootStack } from '@/navigation/root-stack';
import { SignInStack } from '@/navigation/sign-in-stack';
import { SignedInEffects } from '@/navigation/signed-in-effects';
import { useServices } from '@/services';

export function Navigation({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { lifecycle } = useServices();
  const { scheme, colors } = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: { ...colors, primary: colors.accent, notification: colors.destructiveFill },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer
      onReady={() => lifecycle.hideSplashScreen()}
      ref={navigationRef}
      theme={theme}
    >
      {isSignedIn ? (
        <>
          <RootStack />
          <SignedInEffects />
        </>
      ) : (
        <SignInStack />
      )}
    </NavigationContainer>
  );
}
