import type { Screens } from '../../global/routes'

export type StudioParams = Record<never, never>

export const studioScreens: Screens<StudioParams> = {}
