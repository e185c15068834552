import { PermissionStatus } from 'expo';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { createNotifier } from '@/services/device/notifier';

jest.mock('expo-application', () => ({ applicationId: 'com.curbsight.app' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notificationsMock = jest.requireMock('expo-notifications');
const describeOnAndroid = Platform.OS === 'android' ? describe : () => {};

const FIRE_AT = new Date('2027-01-12T16:45:00-05:00');
const TEXT = { title: 'Move your car', body: 'Time is up at 17:00.' };
const TAP_RESPONSE = { notification: { request: { content: { data: { scanId: 'scan-1' } } } } };

beforeEach(() => {
  notificationsMock.getLastNotificationResponse.mockReturnValue(null);
  notificationsMock.clearLastNotificationResponse.mockImplementation(() =>
    notificationsMock.getLastNotificationResponse.mockReturnValue(null),
  );
  notificationsMock.setNotificationChannelAsync.mockResolvedValue({
    importance: notificationsMock.AndroidImportance.HIGH,
  });
  notificationsMock.getPermissionsAsync.mockResolvedValue({ status: PermissionStatus.GRANTED });
});

test('schedule sets an audible, time-sensitive notification for the given instant', async () => {
  await createNotifier().schedule(FIRE_AT, TEXT, 'scan-1');

  expect(notificationsMock.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: {
      ...TEXT,
      data: { scanId: 'scan-1' },
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { type: 'date', date: FIRE_AT, channelId: 'reminders' },
  });
});

test('cancel accepts the id that schedule returned', async () => {
  notificationsMock.scheduleNotificationAsync.mockResolvedValue('notification-1');
  const notifier = createNotifier();

  await notifier.cancel(await notifier.schedule(FIRE_AT, TEXT, 'scan-1'));

  expect(notificationsMock.cancelScheduledNotificationAsync).toHaveBeenCalledWith('notification-1');
});

test('a notification is shown while the app is in the foreground', async () => {
  createNotifier();

  const [handler] = notificationsMock.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('permission reads the status without prompting', async () => {
  expect(await createNotifier().permission()).toBe('granted');
  expect(notificationsMock.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a tap reports the scan id', () => {
  const listener = jest.fn();
  createNotifier().subscribeToTaps(listener);

  const [emitResponse] = notificationsMock.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(TAP_RESPONSE);

  expect(listener).toHaveBeenCalledWith('scan-1');
});

test('the tap that launched the app is reported once', () => {
  notificationsMock.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  const notifier = createNotifier();
  const listener = jest.fn();

  notifier.subscribeToTaps(listener);
  notifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['scan-1']]);
});

describeOnAndroid('on Android', () => {
  test('a blocked channel counts as denied permission', async () => {
    notificationsMock.setNotificationChannelAsync.mockResolvedValue({
      importance: notificationsMock.AndroidImportance.NONE,
    });

    expect(await createNotifier().permission()).toBe('denied');
  });

  test.each([
    [33, false],
    [34, true],
  ])('at API level %d, requiresExactAlarmAccess is %s', (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    expect(createNotifier().requiresExactAlarmAccess).toBe(expected);
  });

  test('openExactAlarmSettings opens the setting of this app', async () => {
    await createNotifier().openExactAlarmSettings();

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      {
        data: 'package:com.curbsight.app',
      },
    );
  });
});
