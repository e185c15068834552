import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { queryKeys } from '@/api/query-keys';
import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { LegalLinks } from '@/components/legal-links';
import { Screen } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';
import { TextButton } from '@/components/text-button';
import { Radius } from '@/constants/design';
import { PaymentFailedBanner } from '@/features/paywall/components/payment-failed-banner';
import { PendingPurchaseView } from '@/features/paywall/components/pending-purchase-view';
import { PlanPicker } from '@/features/paywall/components/plan-picker';
import { PremiumOverview } from '@/features/paywall/components/premium-overview';
import { useCheckout } from '@/features/paywall/hooks/use-checkout';
import { formatPrice } from '@/features/paywall/lib/plan-text';
import { usePendingPurchase } from '@/features/paywall/pending-purchase-store';
import type { PaywallReason } from '@/navigation/routes';
import { type PlanId, useServices } from '@/services';

interface PaywallScreenProps {
  reason: PaywallReason;
  header: ReactElement;
}

export function PaywallScreen({ reason, header }: PaywallScreenProps): ReactElement {
  const { billing } = useServices();
  const pendingPurchase = usePendingPurchase();
  const { isBusy, buyPlan, restorePurchase } = useCheckout();
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const plansQuery = useQuery({ queryKey: queryKeys.plans, queryFn: () => billing.plans() });
  const plans = plansQuery.isSuccess ? plansQuery.data : [];
  const plan = plans.find(({ id }) => id === planId) ?? plans[0];

  if (pendingPurchase && !isBusy) {
    return (
      <Screen header={header}>
        <PendingPurchaseView purchase={pendingPurchase} />
      </Screen>
    );
  }
  if (plansQuery.isPending) {
    return (
      <Screen header={header}>
        <PremiumOverview reason={reason} />
        <Skeleton borderRadius={Radius.card} height={74} />
        <Skeleton borderRadius={Radius.card} height={74} />
      </Screen>
    );
  }
  if (!plan) {
    return (
      <Screen
        footer={
          <>
            <Banner
              icon="storefront"
              message="Premium can’t be bought right now."
              title="The store isn’t available"
              tone="warning"
            />
            <Button
              isBusy={plansQuery.isFetching}
              label="Try again"
              onPress={() => void plansQuery.refetch()}
              variant="secondary"
            />
          </>
        }
        header={header}
      >
        <PremiumOverview reason={reason} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <Button
            isBusy={isBusy}
            label={`Buy ${plan.id} · ${formatPrice(plan.price, plan.currencyCode)}`}
            onPress={() => buyPlan(plan.id)}
          />
          <AppText align="center" color="neutral" variant="footnote">
            Renews until you cancel
          </AppText>
        </>
      }
      header={header}
    >
      <PaymentFailedBanner />
      <PremiumOverview reason={reason} />
      <PlanPicker onSelect={setPlanId} plans={plans} selectedPlanId={plan.id} />
      <View>
        <TextButton isDisabled={isBusy} label="Restore purchases" onPress={restorePurchase} />
        <LegalLinks />
      </View>
    </Screen>
  );
}
