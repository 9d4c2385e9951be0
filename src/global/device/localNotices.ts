import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native'
import { Linking, Platform } from 'react-native'
import type { LocalNotice, LocalNotices } from '../services/phone'
import { createTapRelay } from './tapRelay'

/** Call it while the bundle loads: Android reports a tap to a closed app before anything renders. */
export function createLocalNotices(): LocalNotices {
  const taps = createTapRelay()

  function relay(notification?: Notification): void {
    if (notification) taps.send((notification.data ?? {}) as LocalNotice['data'])
  }

  function relayPress({ type, detail }: Event): void {
    if (type === EventType.PRESS) relay(detail.notification)
  }

  notifee.onForegroundEvent(relayPress)
  notifee.onBackgroundEvent(async (event) => relayPress(event))
  // iOS reports the tap that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((launch) => relay(launch?.notification))
  }

  return {
    isAllowed: async () => allows(await notifee.getNotificationSettings()),
    requestPermission: async () => allows(await notifee.requestPermission()),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    async show(notice, channelName) {
      await notifee.displayNotification(await toNotification(notice, channelName))
    },
    async schedule(notice, at, channelName) {
      await notifee.createTriggerNotification(await toNotification(notice, channelName), {
        type: TriggerType.TIMESTAMP,
        timestamp: at.getTime(),
        // Android drops an exact alarm unless she grants a special permission. This kind may be late.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      })
    },
    scheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onTap: taps.listen,
  }
}

function allows({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED
}

async function toNotification(notice: LocalNotice, channelName: string): Promise<Notification> {
  // Creating a channel again only renames it, so its name follows her language.
  const channelId = await notifee.createChannel({
    id: 'notices',
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  })
  return {
    ...notice,
    android: {
      channelId,
      smallIcon: 'ic_notice',
      // Without it a tap does not open the app.
      pressAction: { id: 'default' },
      ...(notice.body && { style: { type: AndroidStyle.BIGTEXT, text: notice.body } }),
    },
    ios: { sound: 'default' },
  }
}
