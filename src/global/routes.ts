import type { RouteProp } from '@react-navigation/native'
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack'
import type { ComponentType } from 'react'

export type TabParams = {
  Classes: undefined
  Bookings: { list?: 'upcoming' | 'waitlist' | 'past'; bookingId?: string } | undefined
  Friends: { tab?: 'mine' | 'add' } | undefined
  Account: undefined
  Studio: undefined
  MyClasses: undefined
}

/** Read back from React Navigation, so that screens need not import the navigators. */
type Routes = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] }

export type Navigation = StackNavigationProp<Routes>

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>

export type TabProps<Name extends keyof TabParams> = { route: RouteProp<TabParams, Name> }

/** A screen for each route of an area. */
export type Screens<Params> = {
  [Name in keyof Params & keyof Routes]: ComponentType<ScreenProps<Name>>
}
