/** Runs Notifee's own JavaScript, with its validators, over a mock of the native module. */
import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import Storage from 'expo-sqlite/kv-store';
import { NativeModules, Platform } from 'react-native';

import { notifeeNotifications } from './notifeeNotifications';

jest.mock('@notifee/react-native', () => {
  const methodNames = [
    'addListener',
    'cancelAllNotificationsWithIds',
    'cancelDisplayedNotification',
    'cancelTriggerNotificationsWithIds',
    'createChannels',
    'createTriggerNotification',
    'displayNotification',
    'getInitialNotification',
    'getNotificationSettings',
    'getTriggerNotifications',
    'removeListeners',
    'requestPermission',
    'setNotificationCategories',
  ];
  require('react-native').NativeModules.NotifeeApiModule = Object.fromEntries(
    methodNames.map((name) => [name, jest.fn(async () => null)]),
  );
  return jest.requireActual('@notifee/react-native');
});

jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();

  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    clearAsync: async () => values.clear(),
  };
});

const nativeModule = NativeModules.NotifeeApiModule;
const isAndroid = Platform.OS === 'android';

const WATER_NOTIFICATION = {
  id: 'water:1',
  kind: 'water',
  title: 'Time for some water',
  body: 'A glass now keeps you on track.',
  route: { name: 'Today' },
  fireAt: '2027-03-10T12:00:00.000Z',
};

const scheduleNotification = async (fields, options = { isExact: true }) => {
  await notifeeNotifications.schedule({ ...WATER_NOTIFICATION, ...fields }, options);

  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
};

const listActions = (notification) => {
  if (isAndroid) return notification.android.actions;

  const [categories] = nativeModule.setNotificationCategories.mock.lastCall;
  return categories.find(({ id }) => id === notification.ios.categoryId).actions;
};

const registerEventHandler = () => {
  const handleEvent = jest.fn();
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

  notifeeNotifications.setEventHandler(handleEvent);
  return { handleEvent, emitEvent: onBackgroundEvent.mock.lastCall[0] };
};

const denyPermission = ({ apiLevel }) => {
  const settings = { authorizationStatus: 0, android: {} };

  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  nativeModule.getNotificationSettings.mockResolvedValue(settings);
  nativeModule.requestPermission.mockResolvedValue(settings);
};

const getPermission = async () => (await notifeeNotifications.getSettings()).permission;

beforeEach(async () => {
  await Storage.clearAsync();
  jest.useFakeTimers({ now: new Date('2027-03-10T10:00:00.000Z') });
});

test('a notification is triggered at fireAt', async () => {
  const { trigger } = await scheduleNotification();

  expect(trigger.timestamp).toBe(Date.parse(WATER_NOTIFICATION.fireAt));
});

test('a time that has just passed is moved into the future', async () => {
  const { trigger } = await scheduleNotification({ fireAt: '2027-03-10T09:59:59.000Z' });

  expect(trigger.timestamp).toBeGreaterThan(Date.now());
});

test('without the alarm permission the trigger is inexact', async () => {
  const { trigger } = await scheduleNotification({}, { isExact: false });

  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test('the water notification offers +250 ml', async () => {
  const { notification } = await scheduleNotification();

  expect(listActions(notification)).toMatchObject([{ title: '+250 ml' }]);
});

test('+250 ml does not open the app', async () => {
  const { notification } = await scheduleNotification();

  const [action] = listActions(notification);
  if (isAndroid) expect(action.pressAction).toEqual({ id: 'logWater' });
  else expect(action).toMatchObject({ foreground: false, authenticationRequired: true });
});

test('markup in a title stays text', async () => {
  const { notification } = await scheduleNotification({ title: 'R&D <b>' });

  expect(notification.title).toBe(isAndroid ? 'R&amp;D &lt;b>' : 'R&D <b>');
});

test('pending notifications are listed with their fire time', async () => {
  nativeModule.getTriggerNotifications.mockResolvedValue([await scheduleNotification()]);

  expect(await notifeeNotifications.listPending()).toEqual([
    { id: WATER_NOTIFICATION.id, fireAt: WATER_NOTIFICATION.fireAt },
  ]);
});

test("the settings follow the system's", async () => {
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: 0,
    android: { alarm: AndroidNotificationSetting.DISABLED },
  });

  expect(await notifeeNotifications.getSettings()).toEqual({
    permission: 'denied',
    canUseExactAlarms: !isAndroid,
  });
});

test('on Android 13 a permission that was never requested is undetermined', async () => {
  denyPermission({ apiLevel: 33 });

  expect(await getPermission()).toBe(isAndroid ? 'undetermined' : 'denied');
});

test('a refused request leaves the permission denied', async () => {
  denyPermission({ apiLevel: 33 });

  await notifeeNotifications.requestPermission();

  expect(await getPermission()).toBe('denied');
});

test('before Android 13 disabled notifications are denied without a request', async () => {
  denyPermission({ apiLevel: 32 });

  expect(await getPermission()).toBe('denied');
});

test('an action press reaches the handler with its id', async () => {
  const { notification } = await scheduleNotification();
  const { handleEvent, emitEvent } = registerEventHandler();

  await emitEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id: 'logWater' } },
  });

  expect(handleEvent).toHaveBeenCalledWith({ route: { name: 'Today' }, actionId: 'logWater' });
});

test('a press that is reported twice is handled once', async () => {
  const { notification } = await scheduleNotification();
  const { handleEvent, emitEvent } = registerEventHandler();

  await emitEvent({ type: EventType.PRESS, detail: { notification } });
  await emitEvent({ type: EventType.PRESS, detail: { notification } });

  expect(handleEvent).toHaveBeenCalledTimes(1);
});
