import { type AccountParams, accountScreens } from './areas/account'
import { type BookingsParams, bookingsScreens } from './areas/bookings'
import { type ClassesParams, classesScreens } from './areas/classes'
import { type FriendsParams, friendsScreens } from './areas/friends'
import { type ImportsParams, importsScreens } from './areas/imports'
import { type InstructorsParams, instructorsScreens } from './areas/instructors'
import { type NoticesParams, noticesScreens } from './areas/notices'
import { type PasskeysParams, passkeysScreens } from './areas/passkeys'
import { type ReportsParams, reportsScreens } from './areas/reports'
import { type RidersParams, ridersScreens } from './areas/riders'
import { type RoomsParams, roomsScreens } from './areas/rooms'
import { type RosterParams, rosterScreens } from './areas/roster'
import { type SalesParams, salesScreens } from './areas/sales'
import { type ScheduleParams, scheduleScreens } from './areas/schedule'
import { type SettingsParams, settingsScreens } from './areas/settings'
import { type WalletParams, walletScreens } from './areas/wallet'

export type AreaParams = AccountParams &
  BookingsParams &
  ClassesParams &
  FriendsParams &
  ImportsParams &
  InstructorsParams &
  NoticesParams &
  PasskeysParams &
  ReportsParams &
  RidersParams &
  RoomsParams &
  RosterParams &
  SalesParams &
  ScheduleParams &
  SettingsParams &
  WalletParams

/** Every screen that opens over the tabs. */
export const areaScreens = {
  ...accountScreens,
  ...bookingsScreens,
  ...classesScreens,
  ...friendsScreens,
  ...importsScreens,
  ...instructorsScreens,
  ...noticesScreens,
  ...passkeysScreens,
  ...reportsScreens,
  ...ridersScreens,
  ...roomsScreens,
  ...rosterScreens,
  ...salesScreens,
  ...scheduleScreens,
  ...settingsScreens,
  ...walletScreens,
}
