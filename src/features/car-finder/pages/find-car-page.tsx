import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '@/components/list-skeleton';
import { RequestErrorView } from '@/components/request-error-view';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton } from '@/components/skeleton';
import { StateView } from '@/components/state-view';
import { Radius } from '@/constants/design';
import { FindCarHeader } from '@/features/car-finder/components/find-car-header';
import { SpotScreen } from '@/features/car-finder/components/spot-screen';
import { useAllowLocation } from '@/features/car-finder/hooks/use-allow-location';
import { useCarFinder } from '@/features/car-finder/hooks/use-car-finder';
import { PaywallScreen } from '@/features/paywall/components/paywall-screen';
import { useScanAction } from '@/hooks/use-scan-action';

export function FindCarPage(): ReactElement {
  const { isLocked, spotQuery } = useCarFinder();
  const { data, error, refetch } = spotQuery;

  if (isLocked) {
    return <PaywallScreen header={<ScreenHeader isLarge title="Find Car" />} reason="car_finder" />;
  }
  if (data?.spot) {
    return <SpotScreen spot={data.spot} />;
  }
  return (
    <Screen header={<FindCarHeader />}>
      {data && <NoSpotView />}
      {!data && error && <RequestErrorView error={error} onRetry={() => void refetch()} />}
      {spotQuery.isPending && (
        <>
          <View style={styles.mapSkeleton}>
            <Skeleton borderRadius={Radius.card} height="100%" />
          </View>
          <ListSkeleton rowCount={1} />
        </>
      )}
    </Screen>
  );
}

function NoSpotView(): ReactElement {
  const scanAction = useScanAction();
  const allowLocation = useAllowLocation();

  return allowLocation ? (
    <StateView
      action={{ label: 'Allow location', onPress: allowLocation }}
      icon="car"
      message="Location is off, so your scans can’t remember where you parked."
      title="No saved spot"
    />
  ) : (
    <StateView
      action={scanAction}
      icon="car"
      message="Scan the sign where you park, and we’ll walk you back to your car."
      title="No saved spot"
    />
  );
}

const styles = StyleSheet.create({
  mapSkeleton: { flex: 1 },
});
