import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '@/services/device/crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

test('Sentry does not start without a DSN', () => {
  createCrashReporter('');

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('reports have no personal data, screenshots or breadcrumbs', () => {
  createCrashReporter(DSN);

  expect(Sentry.init).toHaveBeenCalledWith({
    dsn: DSN,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    maxBreadcrumbs: 0,
  });
});

test('reportError passes the error to Sentry', () => {
  const error = new Error('Render failed');

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
