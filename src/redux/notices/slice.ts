import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

/** An entry that the app put in her calendar. `mark` stands for what it says. */
export type CalendarLink = { entryId: string; bookingId: string; startsAt: string; mark: string }

type NoticesState = {
  pushToken: string | null
  /** Android reads as denied before anyone has asked, so the app remembers asking. */
  hasAsked: boolean
  /** Null until the phone has answered. */
  isAllowed: boolean | null
  isBannerDismissed: boolean
  calendarLinks: CalendarLink[]
}

const initialState: NoticesState = {
  pushToken: null,
  hasAsked: false,
  isAllowed: null,
  isBannerDismissed: false,
  calendarLinks: [],
}

/** Kept between launches, until she signs out. */
export const savedNoticesFields: (keyof NoticesState)[] = [
  'pushToken',
  'hasAsked',
  'isBannerDismissed',
  'calendarLinks',
]

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    pushTokenMade(state, { payload }: PayloadAction<string>) {
      state.pushToken = payload
    },
    permissionRead(state, { payload }: PayloadAction<boolean>) {
      state.isAllowed = payload
    },
    permissionAnswered(state, { payload }: PayloadAction<boolean>) {
      state.hasAsked = true
      state.isAllowed = payload
    },
    bannerDismissed(state) {
      state.isBannerDismissed = true
    },
    calendarLinked(state, { payload }: PayloadAction<CalendarLink>) {
      state.calendarLinks.push(payload)
    },
    calendarUnlinked(state, { payload }: PayloadAction<CalendarLink>) {
      state.calendarLinks = state.calendarLinks.filter((link) => link.entryId !== payload.entryId)
    },
  },
})

export const {
  pushTokenMade,
  permissionRead,
  permissionAnswered,
  bannerDismissed,
  calendarLinked,
  calendarUnlinked,
} = noticesSlice.actions
