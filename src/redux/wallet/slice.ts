import { createSlice } from '@reduxjs/toolkit'

type WalletState = Record<never, never>

const initialState: WalletState = {}

/** Kept between launches, until she signs out. */
export const savedWalletFields: (keyof WalletState)[] = []

export const walletSlice = createSlice({ name: 'wallet', initialState, reducers: {} })
