import type { friendRoutes } from '@nabda/core/contract/friends'
import type { Area } from '../area'

export const friendArea: Area<typeof friendRoutes> = { handlers: {} }
