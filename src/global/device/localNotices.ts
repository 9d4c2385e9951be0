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
import { escapeNotificationText } from './escapeNotificationText'
import { createTapRelay } from './tapRelay'

const CHANNEL_ID = 'notices'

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
    isAllowed: async () => canDisplayNotifications(await notifee.getNotificationSettings()),
    requestPermission: async () => canDisplayNotifications(await notifee.requestPermission()),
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

/** On Android the user can block the channel while the app itself stays authorized. */
async function canDisplayNotifications(settings: NotificationSettings): Promise<boolean> {
  const isAuthorized = settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID))
}

async function toNotification(notice: LocalNotice, channelName: string): Promise<Notification> {
  // Creating a channel again only renames it, so its name follows her language.
  const channelId = await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  })
  const encodeText = Platform.OS === 'android' ? escapeNotificationText : String
  const body = encodeText(notice.body)
  return {
    ...notice,
    title: encodeText(notice.title),
    body,
    android: {
      channelId,
      smallIcon: 'ic_notice',
      // Without it a tap does not open the app.
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { sound: 'default' },
  }
}
