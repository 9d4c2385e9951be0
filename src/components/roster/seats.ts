import type { Roster, RosterEntry } from '@nabda/core/contract/studio/roster'
import { isActiveStatus } from '@nabda/core/rules/booking'
import { type Instant, isBefore } from '@nabda/core/rules/time'

export type FloorBike = Roster['bikes'][number]

export function ridingIn(roster: Roster): RosterEntry[] {
  return roster.entries.filter((entry) => isActiveStatus(entry.status))
}

export function holderOf(roster: Roster, bikeId: string): RosterEntry | undefined {
  return ridingIn(roster).find((entry) => entry.bikeId === bikeId)
}

export function freeBikesIn(roster: Roster): FloorBike[] {
  return roster.bikes.filter((bike) => bike.inService && !holderOf(roster, bike.id))
}

export function takesWalkIns(roster: Roster, now: Instant): boolean {
  const { status, startsAt } = roster.class
  return status === 'scheduled' && isBefore(now, startsAt) && freeBikesIn(roster).length > 0
}
