import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { OptionCard } from '@/components/option-card';
import { Spacing } from '@/constants/design';
import {
  describePlanPrice,
  getYearlySavingPercent,
  PLAN_NAMES,
} from '@/features/paywall/lib/plan-text';
import type { Plan, PlanId } from '@/services';

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedPlanId, onSelect }: PlanPickerProps): ReactElement {
  const savingPercent = getYearlySavingPercent(plans);

  return (
    <View aria-label="Plan" role="radiogroup" style={styles.plans}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedPlanId;
        return (
          <OptionCard
            isSelected={isSelected}
            key={plan.id}
            onPress={() => onSelect(plan.id)}
            style={styles.plan}
          >
            <Icon
              color={isSelected ? 'accent' : 'neutral'}
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
            />
            <View style={styles.text}>
              <View style={styles.name}>
                <AppText variant="button">{PLAN_NAMES[plan.id]}</AppText>
                {plan.id === 'yearly' && savingPercent > 0 && (
                  <Badge label={`Save ${savingPercent}%`} tone="success" />
                )}
              </View>
              <AppText color="neutral" variant="caption">
                {describePlanPrice(plan)}
              </AppText>
            </View>
          </OptionCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: Spacing.xs },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingVertical: Spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: Spacing.xs },
});
