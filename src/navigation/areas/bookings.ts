import type { Screens } from '../../global/routes'

export type BookingsParams = Record<never, never>

export const bookingsScreens: Screens<BookingsParams> = {}
