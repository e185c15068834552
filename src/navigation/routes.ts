import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Box } from '@/api/types';

export type PaywallReason = 'quota' | 'car_finder' | 'history' | 'upgrade';

export type TabParamList = {
  Scan: undefined;
  FindCar: undefined;
  History: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Analyzing: { scanId: string };
  Retake: undefined;
  Verdict: { scanId: string; isReadOnly: boolean };
  Photo: { scanId: string; box: Box; title: string; signText: string | null };
  Reminder: { scanId: string };
  Paywall: { reason: PaywallReason };
  Permits: undefined;
  DeleteAccount: undefined;
};

export type SignInStackParamList = {
  Email: undefined;
  Code: { email: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type SignInScreenProps<Name extends keyof SignInStackParamList> = NativeStackScreenProps<
  SignInStackParamList,
  Name
>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
