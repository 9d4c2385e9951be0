import { accountRoutes } from './account'
import { authRoutes } from './auth'
import { bookingRoutes } from './bookings'
import { classRoutes } from './classes'
import { friendRoutes } from './friends'
import { healthRoutes } from './health'
import { noticeRoutes } from './notices'
import { passkeyRoutes } from './passkeys'
import type { InputOf, ParsedInputOf, ReplyOf } from './route'
import { importRoutes } from './studio/imports'
import { instructorRoutes } from './studio/instructors'
import { reportRoutes } from './studio/reports'
import { riderRoutes } from './studio/riders'
import { roomRoutes } from './studio/rooms'
import { rosterRoutes } from './studio/roster'
import { saleRoutes } from './studio/sales'
import { scheduleRoutes } from './studio/schedule'
import { settingsRoutes } from './studio/settings'
import { waitlistRoutes } from './waitlist'
import { walletRoutes } from './wallet'

/** Every route, once. The server's checks, the app's types and the OpenAPI document come from it. */
export const contract = {
  ...healthRoutes,
  ...authRoutes,
  ...passkeyRoutes,
  ...accountRoutes,
  ...classRoutes,
  ...bookingRoutes,
  ...waitlistRoutes,
  ...walletRoutes,
  ...friendRoutes,
  ...noticeRoutes,
  ...scheduleRoutes,
  ...roomRoutes,
  ...instructorRoutes,
  ...rosterRoutes,
  ...riderRoutes,
  ...saleRoutes,
  ...settingsRoutes,
  ...reportRoutes,
  ...importRoutes,
}

export type Contract = typeof contract
export type RouteName = keyof Contract
export type Input<Name extends RouteName> = InputOf<Contract[Name]>
export type ParsedInput<Name extends RouteName> = ParsedInputOf<Contract[Name]>
export type Reply<Name extends RouteName> = ReplyOf<Contract[Name]>
