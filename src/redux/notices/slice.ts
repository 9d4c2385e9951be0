import { createSlice } from '@reduxjs/toolkit'

type NoticesState = Record<never, never>

const initialState: NoticesState = {}

/** Kept between launches, until she signs out. */
export const savedNoticesFields: (keyof NoticesState)[] = []

export const noticesSlice = createSlice({ name: 'notices', initialState, reducers: {} })
