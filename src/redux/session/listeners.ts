import { isAnyOf, isRejectedWithValue } from '@reduxjs/toolkit'
import { type ApiError, errorCode } from '../../global/apiError'
import { api } from '../api/api'
import type { Listen } from '../types'
import { sessionApi } from './endpoints'
import { signedIn, signedOut, userChanged } from './slice'

const { readMe, updateMe, acceptWaiver } = sessionApi.endpoints
const bringsUser = isAnyOf(
  readMe.matchFulfilled,
  updateMe.matchFulfilled,
  acceptWaiver.matchFulfilled,
)

/** Refusals which show that her role or standing is no longer what the app believes. */
const STALE_ACCOUNT: (ApiError['code'] | null)[] = ['forbidden', 'waiver_required']

export function listenForSession(listen: Listen): void {
  listen({
    actionCreator: signedIn,
    effect: ({ payload }, { extra }) => extra.services.tokenStore.write(payload.token),
  })
  listen({
    actionCreator: signedOut,
    effect: async (_, { dispatch, extra }) => {
      dispatch(api.util.resetApiState())
      extra.writeKeys.clear()
      await extra.services.tokenStore.clear()
    },
  })
  listen({
    predicate: bringsUser,
    effect: (action, { dispatch }) => {
      if (bringsUser(action)) dispatch(userChanged(action.payload))
    },
  })
  listen({
    predicate: (action) =>
      isRejectedWithValue(action) &&
      STALE_ACCOUNT.includes(errorCode(action.payload)) &&
      !readMe.matchRejected(action),
    effect: (_, { dispatch }) => {
      dispatch(api.util.invalidateTags(['Me']))
    },
  })
}
