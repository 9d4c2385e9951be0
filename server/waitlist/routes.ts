import type { waitlistRoutes } from '@nabda/core/contract/waitlist'
import { type Area, EVERY_MINUTE } from '../area'
import { joinWaitlist, leaveWaitlist } from './entries'
import { closeWaitlists } from './close'

export const waitlistArea: Area<typeof waitlistRoutes> = {
  handlers: { joinWaitlist, leaveWaitlist },
  jobs: { closeWaitlists: { schedule: EVERY_MINUTE, run: closeWaitlists } },
}
