import * as Notifications from 'expo-notifications';

import { setPlatform } from '../../../test/nativeModules';

import { createReminderScheduler } from './expoReminderScheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REFUSED = { status: 'denied', granted: false, canAskAgain: false };
const FRESH_IOS = { status: 'undetermined', granted: false, canAskAgain: true };
const FRESH_ANDROID = { status: 'denied', granted: false, canAskAgain: true };
const DISABLED_ANDROID = { status: 'denied', granted: true, canAskAgain: true };
const FIRE_AT = new Date('2027-02-01T09:00');

const responseListeners = new Set();
let lastResponse;
let scheduler;

function tapNotification(data) {
  lastResponse = { notification: { request: { content: { data } } } };
  for (const listener of responseListeners) listener(lastResponse);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  responseListeners.clear();
  lastResponse = null;
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.scheduleNotificationAsync.mockResolvedValue('request-1');
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });
  scheduler = createReminderScheduler();
});

describe('permission', () => {
  test.each([
    ['ios', GRANTED, 'granted'],
    ['ios', FRESH_IOS, 'askable'],
    ['ios', REFUSED, 'blocked'],
    ['android', GRANTED, 'granted'],
    ['android', FRESH_ANDROID, 'askable'],
    ['android', REFUSED, 'blocked'],
    ['android', DISABLED_ANDROID, 'blocked'],
  ])('%s: %j is %s', async (os, response, expected) => {
    setPlatform(os);
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await scheduler.getPermission()).toBe(expected);
  });

  test('android: is blocked when the user has turned the channel off', async () => {
    Notifications.setNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await scheduler.getPermission()).toBe('blocked');
  });

  test('android: creates the channel before it asks', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(FRESH_ANDROID);

    await scheduler.requestPermission();

    const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [requestOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(requestOrder);
  });

  test('ios: creates no channel', async () => {
    setPlatform('ios');

    await scheduler.requestPermission();

    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test('returns the answer to the prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(FRESH_ANDROID);
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    });

    expect(await scheduler.requestPermission()).toBe('granted');
  });

  test('does not ask when blocked', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(REFUSED);

    await scheduler.requestPermission();

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('scheduling', () => {
  test('schedules a date trigger on the channel, with the inspection id', async () => {
    const id = await scheduler.schedule('inspection-1', FIRE_AT, 'Title', 'Body');

    expect(id).toBe('request-1');
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: {
        title: 'Title',
        body: 'Body',
        sound: true,
        data: { inspectionId: 'inspection-1' },
      },
      trigger: { type: 'date', date: FIRE_AT, channelId: 'expiry-reminders' },
    });
  });

  test('schedules nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(REFUSED);

    expect(await scheduler.schedule('inspection-1', FIRE_AT, 'Title', 'Body')).toBeNull();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('cancels one reminder by id', async () => {
    await scheduler.cancel('request-1');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('request-1');
  });

  test('cancels all reminders', async () => {
    await scheduler.cancelAll();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('shows a reminder that fires while the app is open', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });
});

describe('taps', () => {
  const listener = jest.fn();

  test('delivers the tap that launched the app to the first subscriber only', () => {
    tapNotification({ inspectionId: 'inspection-1' });

    scheduler.subscribeToTaps(listener)();
    scheduler.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['inspection-1']]);
  });

  test('delivers a later tap once, also across a new subscription', () => {
    const unsubscribe = scheduler.subscribeToTaps(listener);

    tapNotification({ inspectionId: 'inspection-2' });
    unsubscribe();
    scheduler.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['inspection-2']]);
  });

  test('delivers nothing after unsubscribing', () => {
    scheduler.subscribeToTaps(listener)();

    tapNotification({ inspectionId: 'inspection-1' });

    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores a notification without an inspection id', () => {
    scheduler.subscribeToTaps(listener);

    tapNotification(undefined);

    expect(listener).not.toHaveBeenCalled();
  });
});
