import type { Screens } from '../../global/routes'
import Roster from '../../screens/roster/Roster'
import TaughtRoster from '../../screens/roster/TaughtRoster'
import WalkInBike from '../../screens/roster/WalkInBike'
import WalkInClass from '../../screens/roster/WalkInClass'
import WalkInRider from '../../screens/roster/WalkInRider'

export type RosterParams = {
  Roster: { classId: string }
  TaughtRoster: { classId: string }
  WalkInRider: { classId: string; bikeId?: string }
  WalkInClass: { riderId: string; riderName: string }
  /** Returns to the roster after booking, or to the rider's profile if `fromProfile` is set. */
  WalkInBike: { classId: string; riderId: string; bikeId?: string; fromProfile?: boolean }
}

export const rosterScreens: Screens<RosterParams> = {
  Roster,
  TaughtRoster,
  WalkInRider,
  WalkInClass,
  WalkInBike,
}
