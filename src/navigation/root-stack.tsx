import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AnalyzingPage } from '@/features/scan/pages/analyzing-page';
import { RetakePage } from '@/features/scan/pages/retake-page';
import type { RootStackParamList } from '@/navigation/routes';
import { Tabs } from '@/navigation/tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen uses `presentation: 'modal'`, because on iOS it would cover the toast. */
export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen component={Tabs} name="Tabs" />
      <Stack.Screen component={AnalyzingPage} name="Analyzing" options={{ animation: 'fade' }} />
      <Stack.Screen component={RetakePage} name="Retake" />
    </Stack.Navigator>
  );
}
