import { createSlice } from '@reduxjs/toolkit'

type ClassesState = Record<never, never>

const initialState: ClassesState = {}

/** Kept between launches, until she signs out. */
export const savedClassesFields: (keyof ClassesState)[] = []

export const classesSlice = createSlice({ name: 'classes', initialState, reducers: {} })
