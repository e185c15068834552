import { locale } from '@/services/device/locale';

jest.mock('expo-localization');

const localizationMock = jest.requireMock('expo-localization');

test('the time zone follows a change while the app runs', () => {
  localizationMock.getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  locale.getTimeZone();

  localizationMock.getCalendars.mockReturnValue([{ timeZone: 'America/Chicago' }]);

  expect(locale.getTimeZone()).toBe('America/Chicago');
});

test('an unknown time zone is an error', () => {
  localizationMock.getCalendars.mockReturnValue([{ timeZone: null }]);

  expect(() => locale.getTimeZone()).toThrow('timeZone');
});

test.each([
  ['metric', true],
  ['us', false],
  ['uk', false],
])('for measurement system %s, usesMetricSystem is %s', (measurementSystem, expected) => {
  localizationMock.getLocales.mockReturnValue([{ measurementSystem }]);

  expect(locale.usesMetricSystem()).toBe(expected);
});
