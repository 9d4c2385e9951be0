import type { rosterRoutes } from '@nabda/core/contract/studio/roster'
import type { Area } from '../../area'

export const rosterArea: Area<typeof rosterRoutes> = { handlers: {} }
