import type { Screens } from '../../global/routes'
import Inbox from '../../screens/notices/Inbox'
import NoticeSettings from '../../screens/notices/NoticeSettings'

export type NoticesParams = {
  Inbox: undefined
  NoticeSettings: undefined
}

export const noticesScreens: Screens<NoticesParams> = { Inbox, NoticeSettings }
