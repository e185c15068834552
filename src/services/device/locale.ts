import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '../system';

export const locale: Locale = {
  getTimeZone: () => {
    const { timeZone } = getCalendars()[0];
    if (timeZone === null) {
      // A default zone would shift every sign's hours and give wrong verdicts.
      throw new Error('The device calendar has no timeZone.');
    }
    return timeZone;
  },
  uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
  usesMetricSystem: () => getLocales()[0].measurementSystem === 'metric',
};
