import type { noticeRoutes } from '@nabda/core/contract/notices'
import { type Area, EVERY_MINUTE, HOURLY } from '../area'
import { serveLive } from '../live/serve'
import { sendMail } from '../mail/send'
import { deliverNotices } from './deliver'
import { listNotices, markNoticesRead } from './inbox'
import { readNoticeSettings, updateNoticeSettings } from './settings'
import { pruneNotices, sendReminders, warnOfExpiry } from './sweeps'

// From 09:00 to 20:00 in Doha.
const HOURLY_BY_DAY = '0 6-17 * * *'

export const noticeArea: Area<typeof noticeRoutes> = {
  handlers: {
    listNotices: (call, { query }) => listNotices(call, query.after),
    markNoticesRead,
    readNoticeSettings: ({ db, actor }) => readNoticeSettings(db, actor.id),
    updateNoticeSettings: (call, { body }) => updateNoticeSettings(call, body),
  },
  jobs: {
    // These two are also queued with each notice and mail. The schedule picks up what was left.
    deliverNotices: { schedule: EVERY_MINUTE, run: deliverNotices },
    sendMail: { schedule: EVERY_MINUTE, run: sendMail },
    sendReminders: { schedule: EVERY_MINUTE, run: sendReminders },
    warnOfExpiry: { schedule: HOURLY_BY_DAY, run: warnOfExpiry },
    pruneNotices: { schedule: HOURLY, run: pruneNotices },
  },
  plugin: serveLive,
}
