/**
 * The `notifications` service on a phone. A notification is
 * `{ id, kind, title, body, route, fireAt }`; `kind` selects its Android channel.
 */
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import Storage from 'expo-sqlite/kv-store';
import { Linking, Platform } from 'react-native';

import { LOG_WATER_ACTION_ID, NOTIFICATION_KINDS } from '../constants/notifications';
import { GLASS_ML } from '../domain/hydration';
import i18n from '../locales';

/** Notifee throws on a timestamp that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 1000;

/** Android 13, the first version that asks for the permission. */
const PERMISSION_PROMPT_API_LEVEL = 33;
const PERMISSION_REQUESTED_KEY = 'hasRequestedNotificationPermission';

const getLogWaterTitle = () => i18n.t('water.addGlass', { amount: GLASS_ML });

let registration = null;

/** Each call is a no-op on the other platform. */
const registerChannelsAndCategories = () => {
  registration ??= Promise.all([
    notifee.createChannels(
      NOTIFICATION_KINDS.map((kind) => ({
        id: kind,
        name: i18n.t(`reminders.channels.${kind}`),
        importance: kind === 'water' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
        sound: 'default',
      })),
    ),
    // `authenticationRequired`: the keychain and the database are unreadable before the first
    // unlock after a restart, so a press would be lost.
    notifee.setNotificationCategories([
      {
        id: 'water',
        actions: [
          {
            id: LOG_WATER_ACTION_ID,
            title: getLogWaterTitle(),
            foreground: false,
            authenticationRequired: true,
          },
        ],
      },
    ]),
  ]);
  return registration;
};

/** Notifee renders titles and bodies as HTML on Android, and they hold the user's text. */
const escapeOnAndroid = (text) =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

const toNotifeeNotification = ({ id, kind, title, body, route, fireAt }) => {
  const logWaterAction = { title: getLogWaterTitle(), pressAction: { id: LOG_WATER_ACTION_ID } };

  return {
    id,
    title: escapeOnAndroid(title),
    body: escapeOnAndroid(body),
    data: { route: JSON.stringify(route), fireAt },
    android: {
      channelId: kind,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: kind === 'water' ? [logWaterAction] : [],
    },
    ios: { categoryId: kind, sound: 'default' },
  };
};

/** Android reports a permission that was never requested as denied. */
const isAndroidPromptPending = async () =>
  Platform.OS === 'android' &&
  Platform.Version >= PERMISSION_PROMPT_API_LEVEL &&
  (await Storage.getItemAsync(PERMISSION_REQUESTED_KEY)) === null;

const requestPermission = async () => {
  await notifee.requestPermission();
  if (Platform.OS === 'android') await Storage.setItemAsync(PERMISSION_REQUESTED_KEY, 'true');
};

const toPermission = async (authorizationStatus) => {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';

  return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
};

const getSettings = async () => {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();

  return {
    permission: await toPermission(authorizationStatus),
    canUseExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
};

/** Android silently drops an exact alarm without its permission, so `isExact` must follow it. */
const schedule = async (notification, { isExact }) => {
  await registerChannelsAndCategories();
  await notifee.createTriggerNotification(toNotifeeNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(Date.parse(notification.fireAt), Date.now() + MIN_TRIGGER_DELAY_MS),
    alarmManager: {
      type: isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  });
};

const display = async (notification) => {
  await registerChannelsAndCategories();
  await notifee.displayNotification(toNotifeeNotification(notification));
};

const listPending = async () => {
  const triggers = await notifee.getTriggerNotifications();

  return triggers.map(({ notification: { id, data } }) => ({ id, fireAt: data.fireAt }));
};

/** Notifee reads an absent list as "cancel everything", so an empty one never reaches it. */
const cancel = async (ids) => {
  if (ids.length > 0) await notifee.cancelTriggerNotifications(ids);
};

/** `handleEvent({ route, actionId })` must be set at module scope: it can run with no UI. */
const setEventHandler = (handleEvent) => {
  let lastPressedId = null;

  const handlePress = async ({ notification, pressAction }) => {
    // Android reports the press that launched the app both as an event and as the initial one.
    const pressedId = `${notification.id}:${notification.data.fireAt}`;
    if (pressedId === lastPressedId) return;
    lastPressedId = pressedId;

    const actionId = pressAction?.id === LOG_WATER_ACTION_ID ? pressAction.id : null;
    if (actionId !== null) await notifee.cancelDisplayedNotification(notification.id);
    await handleEvent({ route: JSON.parse(notification.data.route), actionId });
  };

  const handleNotifeeEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) await handlePress(detail);
  };

  notifee.onForegroundEvent(handleNotifeeEvent);
  notifee.onBackgroundEvent(handleNotifeeEvent);
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then((press) => press && handlePress(press));
  }
};

export const notifeeNotifications = {
  getSettings,
  requestPermission,
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  listPending,
  schedule,
  cancel,
  cancelAll: () => notifee.cancelAllNotifications(),
  display,
  setEventHandler,
};
