import account from './account'
import bookings from './bookings'
import classes from './classes'
import common from './common'
import friends from './friends'
import imports from './imports'
import instructors from './instructors'
import notices from './notices'
import passkeys from './passkeys'
import reports from './reports'
import riders from './riders'
import rooms from './rooms'
import roster from './roster'
import sales from './sales'
import schedule from './schedule'
import settings from './settings'
import signIn from './signIn'
import studio from './studio'
import wallet from './wallet'

export default {
  account,
  bookings,
  classes,
  common,
  friends,
  imports,
  instructors,
  notices,
  passkeys,
  reports,
  riders,
  rooms,
  roster,
  sales,
  schedule,
  settings,
  signIn,
  studio,
  wallet,
}
