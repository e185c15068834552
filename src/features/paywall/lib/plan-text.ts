import type { Plan, PlanId } from '@/services';

const MONTHS_PER_YEAR = 12;

export const PLAN_NAMES: Record<PlanId, string> = { yearly: 'Yearly', monthly: 'Monthly' };

export function formatPrice(price: number, currencyCode: string): string {
  return price.toLocaleString(undefined, { style: 'currency', currency: currencyCode });
}

/** "$3.99 a month" or "$23.99 a year · $2.00 a month". */
export function describePlanPrice({ id, price, currencyCode }: Plan): string {
  const fullPrice = formatPrice(price, currencyCode);
  return id === 'monthly'
    ? `${fullPrice} a month`
    : `${fullPrice} a year · ${formatPrice(price / MONTHS_PER_YEAR, currencyCode)} a month`;
}

/** Returns how much less the yearly plan costs than twelve monthly payments, or 0. */
export function getYearlySavingPercent(plans: Plan[]): number {
  const yearlyPlan = plans.find(({ id }) => id === 'yearly');
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  if (!yearlyPlan || !monthlyPlan) {
    return 0;
  }
  const saving = 1 - yearlyPlan.price / (monthlyPlan.price * MONTHS_PER_YEAR);
  return Math.max(0, Math.round(saving * 100));
}
