import type { Subscription, UserProfile } from '@/api/types';
import { createTimestamp, formatDate } from '@/lib/time';

/** True while the store will charge, or retry to charge, for the subscription. */
export function isBillingActive({ status }: Subscription): boolean {
  return status === 'active' || status === 'past_due';
}

export function describeSubscription({ tier, subscription }: UserProfile): string {
  if (subscription === null || (tier === 'free' && subscription.status !== 'past_due')) {
    return '3 scans a day';
  }
  if (subscription.status === 'active') {
    return `Renews ${formatLocalDate(subscription.currentPeriodEnd)}`;
  }
  const endDate = formatLocalDate(subscription.premiumUntil);
  if (subscription.status === 'past_due') {
    return `Premium ${tier === 'premium' ? 'ends' : 'ended'} ${endDate}`;
  }
  return `Canceled. Premium until ${endDate}`;
}

/** Billing dates are sent in UTC, and shown in the phone's time zone as the stores show them. */
function formatLocalDate(timestamp: string): string {
  return formatDate(createTimestamp(new Date(timestamp)));
}
