import { createApi } from '@reduxjs/toolkit/query/react'
import { REHYDRATE } from 'redux-persist'
import { baseQuery } from './baseQuery'

const tagTypes = [
  'Me',
  'Studio',
  'Classes',
  'BikeMap',
  'Bookings',
  'Wallet',
  'Products',
  'Friends',
  'Invites',
  'Notices',
  'Passkeys',
  'Schedule',
  'Rooms',
  'Instructors',
  'Roster',
  'Riders',
  'Reports',
  'Setup',
] as const

export type TagType = (typeof tagTypes)[number]

/** Each area injects its own endpoints. What is cached shows first, and refreshes behind. */
export const api = createApi({
  baseQuery,
  tagTypes,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) =>
    action.type === REHYDRATE ? (action.payload as { api?: never } | undefined)?.api : undefined,
  endpoints: () => ({}),
})
