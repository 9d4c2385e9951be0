import type { settingsRoutes } from '@nabda/core/contract/studio/settings'
import type { Area } from '../../area'

export const settingsArea: Area<typeof settingsRoutes> = { handlers: {} }
