import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DeleteAccountPage } from '@/features/account/pages/delete-account-page';
import { PermitsPage } from '@/features/account/pages/permits-page';
import { PaywallPage } from '@/features/paywall/pages/paywall-page';
import { ReminderPage } from '@/features/reminder/pages/reminder-page';
import { AnalyzingPage } from '@/features/scan/pages/analyzing-page';
import { RetakePage } from '@/features/scan/pages/retake-page';
import { PhotoPage } from '@/features/verdict/pages/photo-page';
import { VerdictPage } from '@/features/verdict/pages/verdict-page';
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
      <Stack.Screen component={VerdictPage} name="Verdict" options={{ animation: 'fade' }} />
      <Stack.Screen
        component={PhotoPage}
        name="Photo"
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen component={PermitsPage} name="Permits" />
      <Stack.Screen component={DeleteAccountPage} name="DeleteAccount" />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen component={ReminderPage} name="Reminder" />
        <Stack.Screen component={PaywallPage} name="Paywall" />
      </Stack.Group>
    </Stack.Navigator>
  );
}
