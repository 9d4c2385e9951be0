import type { Attendance, RosterEntry } from '@nabda/core/contract/studio/roster'

export type EntrySheet = 'details' | 'bike' | 'cancel'

/** What the desk can do from the list, the room and a rider's sheet. */
export type DeskActions = {
  open: (sheet: EntrySheet, entry: RosterEntry) => void
  mark: (entry: RosterEntry, status: Attendance) => unknown
  returnForfeit: (entry: RosterEntry) => unknown
  bookWalkIn: (known: { riderId?: string; bikeId?: string }) => void
  openProfile: (riderId: string) => void
}
