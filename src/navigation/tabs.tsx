import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/icon';
import { Size, Typography } from '@/constants/design';
import { AccountPage } from '@/features/account/pages/account-page';
import { FindCarPage } from '@/features/car-finder/pages/find-car-page';
import { HistoryPage } from '@/features/history/pages/history-page';
import { ScanPage } from '@/features/scan/pages/scan-page';
import { useTheme } from '@/hooks/use-theme';
import type { TabParamList } from '@/navigation/routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.neutral,
        tabBarLabelStyle: { fontSize: Typography.footnote.fontSize },
        tabBarStyle: { height: Size.tabBar + insets.bottom },
        // The bar's height is fixed. On iOS, a long press shows the label enlarged.
        tabBarAllowFontScaling: false,
      }}
    >
      <Tab.Screen
        component={ScanPage}
        name="Scan"
        options={createTabOptions('Scan', 'scan', 'scan-outline')}
      />
      <Tab.Screen
        component={FindCarPage}
        name="FindCar"
        options={createTabOptions('Find Car', 'car', 'car-outline')}
      />
      <Tab.Screen
        component={HistoryPage}
        name="History"
        options={createTabOptions('History', 'time', 'time-outline')}
      />
      <Tab.Screen
        component={AccountPage}
        name="Account"
        options={createTabOptions('Account', 'person', 'person-outline')}
      />
    </Tab.Navigator>
  );
}

function createTabOptions(
  title: string,
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarButtonTestID: `${title} tab`,
    tabBarIcon: ({ focused }) => (
      <Icon color={focused ? 'accent' : 'neutral'} name={focused ? focusedIcon : icon} size={24} />
    ),
  };
}
