import { isProfileComplete } from '@nabda/core/rules/eligibility'
import type { RootState } from '../redux/rootReducer'

/** How far she is on the way in. */
export type Stage = 'signedOut' | 'loading' | 'profile' | 'waiver' | 'ready'

export function selectStage({ session: { token, user, waiverPutOff } }: RootState): Stage {
  if (!token) return 'signedOut'
  if (!user) return 'loading'
  if (!isProfileComplete(user)) return 'profile'
  // A later version of the waiver waits for her next booking.
  return user.waiverAcceptedAt || waiverPutOff ? 'ready' : 'waiver'
}
