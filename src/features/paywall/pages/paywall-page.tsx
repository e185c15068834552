import type { ReactElement } from 'react';

import { useUser } from '@/api/queries';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { PaywallScreen } from '@/features/paywall/components/paywall-screen';
import type { RootScreenProps } from '@/navigation/routes';

export function PaywallPage({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const isPremium = useUser().data?.tier === 'premium';
  const header = <ScreenHeader action={{ label: 'Close', onPress: () => navigation.goBack() }} />;

  return isPremium ? (
    <Screen header={header}>
      <StateView
        action={{ label: 'Continue', onPress: () => navigation.goBack() }}
        icon="checkmark-circle"
        message="Your scans, history and car finder are unlimited, and your scans go first."
        title="You’re on Premium"
        tone="success"
      />
    </Screen>
  ) : (
    <PaywallScreen header={header} reason={route.params.reason} />
  );
}
