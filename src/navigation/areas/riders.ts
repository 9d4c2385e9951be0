import type { Screens } from '../../global/routes'
import RiderLookup from '../../screens/riders/RiderLookup'
import RiderProfile from '../../screens/riders/RiderProfile'

export type RidersParams = {
  RiderLookup: undefined
  RiderProfile: { riderId: string }
}

export const ridersScreens: Screens<RidersParams> = { RiderLookup, RiderProfile }
