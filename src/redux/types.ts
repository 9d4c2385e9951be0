import type { Store, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit'
import type { Extra } from './api/baseQuery'
import type { RootState } from './rootReducer'

export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>

export type AppStore = Store<RootState> & { dispatch: AppDispatch }

export type AppThunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  extra: Extra,
) => Result

export type Listen = TypedStartListening<RootState, AppDispatch, Extra>
