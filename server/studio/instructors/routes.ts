import type { instructorRoutes } from '@nabda/core/contract/studio/instructors'
import type { Area } from '../../area'

export const instructorArea: Area<typeof instructorRoutes> = { handlers: {} }
