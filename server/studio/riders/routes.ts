import type { riderRoutes } from '@nabda/core/contract/studio/riders'
import type { Area } from '../../area'

export const riderArea: Area<typeof riderRoutes> = { handlers: {} }
