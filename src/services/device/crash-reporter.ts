import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../system';

/** Starts Sentry, which sends nothing without a `dsn`. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    // Screenshots, view text and breadcrumbs can contain photos, addresses and coordinates.
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      maxBreadcrumbs: 0,
    });
  }
  return { reportError: (error) => Sentry.captureException(error) };
}
