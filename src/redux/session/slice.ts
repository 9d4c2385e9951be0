import type { User } from '@nabda/core/contract/account'
import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

type Session = {
  /** In memory only. The token store keeps it between launches. */
  token: string | null
  user: User | null
  waiverPutOff: boolean
  /** The server ended her last session, and Welcome says so. */
  expired: boolean
}

const initialState: Session = { token: null, user: null, waiverPutOff: false, expired: false }

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<{ token: string; user: User }>) => ({
      ...initialState,
      ...payload,
    }),
    /** Wipes everything of hers. Areas listen for it to clean up outside the store. */
    signedOut: () => initialState,
    sessionExpired(state) {
      state.expired = true
    },
    tokenRestored(state, { payload }: PayloadAction<string>) {
      state.token = payload
    },
    userChanged(state, { payload }: PayloadAction<User>) {
      if (state.token) state.user = payload
    },
    waiverPutOff(state) {
      state.waiverPutOff = true
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
  },
})

export const { signedIn, signedOut, sessionExpired, tokenRestored, userChanged, waiverPutOff } =
  sessionSlice.actions
export const { selectToken, selectUser } = sessionSlice.selectors
