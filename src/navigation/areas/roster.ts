import type { Screens } from '../../global/routes'
import Roster from '../../screens/roster/Roster'
import TaughtRoster from '../../screens/roster/TaughtRoster'
import WalkInBike from '../../screens/roster/WalkInBike'
import WalkInRider from '../../screens/roster/WalkInRider'

export type RosterParams = {
  Roster: { classId: string }
  TaughtRoster: { classId: string }
  WalkInRider: { classId: string; bikeId?: string }
  WalkInBike: { classId: string; riderId: string; bikeId?: string }
}

export const rosterScreens: Screens<RosterParams> = {
  Roster,
  TaughtRoster,
  WalkInRider,
  WalkInBike,
}
