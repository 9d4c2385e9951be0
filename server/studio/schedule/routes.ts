import type { scheduleRoutes } from '@nabda/core/contract/studio/schedule'
import type { Area } from '../../area'

export const scheduleArea: Area<typeof scheduleRoutes> = { handlers: {} }
