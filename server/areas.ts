import { accountArea } from './account/routes'
import type { Job } from './area'
import { authArea } from './auth/routes'
import { bookingArea } from './bookings/routes'
import { classArea } from './classes/routes'
import { creditArea } from './credits/jobs'
import { friendArea } from './friends/routes'
import { healthArea } from './health/routes'
import { noticeArea } from './notices/routes'
import { passkeyArea } from './passkeys/routes'
import { importArea } from './studio/imports/routes'
import { instructorArea } from './studio/instructors/routes'
import { reportArea } from './studio/reports/routes'
import { riderArea } from './studio/riders/routes'
import { roomArea } from './studio/rooms/routes'
import { rosterArea } from './studio/roster/routes'
import { saleArea } from './studio/sales/routes'
import { scheduleArea } from './studio/schedule/routes'
import { settingsArea } from './studio/settings/routes'
import { waitlistArea } from './waitlist/routes'
import { walletArea } from './wallet/routes'

export const areas = [
  healthArea,
  authArea,
  passkeyArea,
  accountArea,
  classArea,
  bookingArea,
  waitlistArea,
  creditArea,
  walletArea,
  friendArea,
  noticeArea,
  scheduleArea,
  roomArea,
  instructorArea,
  rosterArea,
  riderArea,
  saleArea,
  settingsArea,
  reportArea,
  importArea,
]

export const jobs: Record<string, Job> = Object.fromEntries(
  areas.flatMap((area) => Object.entries(area.jobs ?? {})),
)
