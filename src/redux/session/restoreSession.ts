import type { AppThunk } from '../types'
import { selectUser, signedOut, tokenRestored } from './slice'

/** At launch. Whatever is saved of a rider whose token has gone is wiped. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const token = await services.tokenStore.read().catch((error: unknown) => {
      services.crashReports.record(error)
      return null
    })
    if (token) dispatch(tokenRestored(token))
    else if (selectUser(getState())) dispatch(signedOut())
  }
}
