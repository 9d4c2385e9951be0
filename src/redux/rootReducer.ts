import { type UnknownAction, combineSlices } from '@reduxjs/toolkit'
import { cacheReducer } from './api/offlineCache'
import { classesSlice } from './classes/slice'
import { connectionSlice } from './connection/slice'
import { noticesSlice } from './notices/slice'
import { preferencesSlice } from './preferences/slice'
import { sessionSlice, signedOut } from './session/slice'
import { walletSlice } from './wallet/slice'

const combined = combineSlices(
  { api: cacheReducer },
  classesSlice,
  connectionSlice,
  noticesSlice,
  preferencesSlice,
  sessionSlice,
  walletSlice,
)

export type RootState = ReturnType<typeof combined>

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (!state || !signedOut.match(action)) return combined(state, action)
  // Only what belongs to the phone stays. The cache has a reset of its own, which follows at once.
  const { api, connection, preferences } = state
  return combined({ api, connection, preferences }, action)
}
