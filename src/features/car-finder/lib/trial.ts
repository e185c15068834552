import moment from 'moment';

import type { UserProfile } from '@/api/types';
import { hasPassed } from '@/lib/time';

/** Also compares the trial's end with `now`, because an offline phone has an old profile. */
export function isCarFinderLocked({ carFinder }: UserProfile, now: Date): boolean {
  const { isAvailable, trialEndsAt } = carFinder;
  return !isAvailable || (trialEndsAt !== null && hasPassed(trialEndsAt, now));
}

export function formatTrialTimeLeft(trialEndsAt: string, now: Date): string {
  // Whole hours, because `now` can lag the server's clock and would then add a day.
  const hourCount = moment(trialEndsAt).diff(now, 'hours');
  const dayCount = Math.ceil(moment.duration(hourCount, 'hours').asDays());
  return dayCount > 1 ? `Trial: ${dayCount} days left` : 'Trial: last day';
}
