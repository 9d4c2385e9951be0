import type { noticeRoutes } from '@nabda/core/contract/notices'
import { type Area, EVERY_MINUTE } from '../area'
import { sendMail } from '../mail/send'

export const noticeArea: Area<typeof noticeRoutes> = {
  handlers: {},
  jobs: { sendMail: { schedule: EVERY_MINUTE, run: sendMail } },
}
