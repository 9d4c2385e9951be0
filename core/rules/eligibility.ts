import { type Instant, type StudioDate, studioDateOf } from './time'

export const MINIMUM_AGE = 16

type Profile = {
  firstName: string | null
  lastName: string | null
  phone: string | null
  dob: StudioDate | null
  emergencyContact: string | null
  womanConfirmed: boolean
}

export type RiderStanding = Profile & { deactivated: boolean; waiverCurrent: boolean }

export type RiderObstacle =
  'account_deactivated' | 'profile_incomplete' | 'under_age' | 'waiver_required'

export function ageAt(dob: StudioDate, now: Instant): number {
  const today = studioDateOf(now)
  const years = Number(today.slice(0, 4)) - Number(dob.slice(0, 4))
  return today.slice(5) < dob.slice(5) ? years - 1 : years
}

export function isProfileComplete(profile: Profile): boolean {
  const { firstName, lastName, phone, dob, emergencyContact, womanConfirmed } = profile
  return [firstName, lastName, phone, dob, emergencyContact, womanConfirmed].every(Boolean)
}

/** What keeps her from booking any class at all. */
export function riderObstacle(rider: RiderStanding, now: Instant): RiderObstacle | null {
  if (rider.deactivated) return 'account_deactivated'
  if (!rider.dob || !isProfileComplete(rider)) return 'profile_incomplete'
  if (ageAt(rider.dob, now) < MINIMUM_AGE) return 'under_age'
  return rider.waiverCurrent ? null : 'waiver_required'
}
