import type { Seat } from '@nabda/core/contract/bookings'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

type ClassesState = {
  /** What she was booking when Profile Setup took the place of every other screen. */
  interrupted: (Seat & { moveBookingId?: string }) | null
}

const initialState: ClassesState = { interrupted: null }

export const classesSlice = createSlice({
  name: 'classes',
  initialState,
  reducers: {
    bookingInterrupted(state, { payload }: PayloadAction<ClassesState['interrupted']>) {
      state.interrupted = payload
    },
    bookingResumed: () => initialState,
  },
  selectors: { selectInterrupted: (state) => state.interrupted },
})

export const { bookingInterrupted, bookingResumed } = classesSlice.actions
export const { selectInterrupted } = classesSlice.selectors
