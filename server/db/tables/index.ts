import type { Kysely } from 'kysely'
import type { AccountTables } from './accounts'
import type { BookingTables } from './bookings'
import type { FriendTables } from './friends'
import type { ImportTables } from './imports'
import type { NoticeTables } from './notices'
import type { PasskeyTables } from './passkeys'
import type { ScheduleTables } from './schedule'
import type { ShopTables } from './shop'
import type { StudioTables } from './studio'

export type Tables = AccountTables &
  BookingTables &
  FriendTables &
  ImportTables &
  NoticeTables &
  PasskeyTables &
  ScheduleTables &
  ShopTables &
  StudioTables

/** The pool, or one transaction on it. */
export type Db = Kysely<Tables>
