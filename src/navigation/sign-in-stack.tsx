import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CodePage } from '@/features/auth/pages/code-page';
import { EmailPage } from '@/features/auth/pages/email-page';
import type { SignInStackParamList } from '@/navigation/routes';

const Stack = createNativeStackNavigator<SignInStackParamList>();

export function SignInStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen component={EmailPage} name="Email" />
      <Stack.Screen component={CodePage} name="Code" />
    </Stack.Navigator>
  );
}
