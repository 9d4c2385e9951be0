import type { RiderRecord } from '@nabda/core/contract/studio/riders'
import type { Screens } from '../../global/routes'
import RiderEditor from '../../screens/riders/RiderEditor'
import RiderLookup from '../../screens/riders/RiderLookup'
import RiderProfile from '../../screens/riders/RiderProfile'

export type RidersParams = {
  RiderLookup: { autoFocus: boolean } | undefined
  RiderProfile: { riderId: string }
  RiderEditor: { rider: RiderRecord }
}

export const ridersScreens: Screens<RidersParams> = { RiderLookup, RiderProfile, RiderEditor }
