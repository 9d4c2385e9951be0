import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

/** Latency makes each reading differ a little, and every change redraws what shows a time. */
const CLOCK_TOLERANCE_MS = 2000

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { networkUp: true, serverAnswers: true, clockOffset: 0 },
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.networkUp = payload
    },
    serverAnswered(state, { payload: clockOffset }: PayloadAction<number | null>) {
      state.serverAnswers = true
      if (clockOffset !== null && Math.abs(clockOffset - state.clockOffset) > CLOCK_TOLERANCE_MS) {
        state.clockOffset = clockOffset
      }
    },
    serverWentSilent(state) {
      state.serverAnswers = false
    },
  },
  selectors: {
    selectOnline: (state) => state.networkUp && state.serverAnswers,
    selectClockOffset: (state) => state.clockOffset,
  },
})

export const { networkChanged, serverAnswered, serverWentSilent } = connectionSlice.actions
export const { selectOnline, selectClockOffset } = connectionSlice.selectors
