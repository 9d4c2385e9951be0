import type { Screens } from '../../global/routes'
import Roster from '../../screens/roster/Roster'

export type RosterParams = {
  Roster: { classId: string }
}

export const rosterScreens: Screens<RosterParams> = { Roster }
