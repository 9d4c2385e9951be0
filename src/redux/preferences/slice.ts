import type { Language } from '@nabda/core/contract/account'
import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

/** The phone's, not a rider's: these outlast a sign-out. A null language follows the phone. */
type Preferences = { language: Language | null }

const initialState: Preferences = { language: null }

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload
    },
  },
})

export const { languageChosen } = preferencesSlice.actions
