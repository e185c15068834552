import { describeSubscription } from '@/features/account/lib/subscription-text';

// Local noon, so that the dates are the same in every time zone.
const DATES = {
  currentPeriodEnd: new Date(2027, 1, 9, 12).toISOString(),
  premiumUntil: new Date(2027, 1, 12, 12).toISOString(),
};

it.each([
  ['premium', 'active', 'Renews 9 February 2027'],
  ['premium', 'canceled', 'Canceled. Premium until 12 February 2027'],
  ['premium', 'past_due', 'Premium ends 12 February 2027'],
  ['free', 'past_due', 'Premium ended 12 February 2027'],
  ['free', 'expired', '3 scans a day'],
])('words a %s user whose subscription is %s as "%s"', (tier, status, expected) => {
  expect(describeSubscription({ tier, subscription: { status, ...DATES } })).toBe(expected);
});
