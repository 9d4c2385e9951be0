import type { reportRoutes } from '@nabda/core/contract/studio/reports'
import type { Area } from '../../area'

export const reportArea: Area<typeof reportRoutes> = { handlers: {} }
