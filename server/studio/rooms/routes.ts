import type { roomRoutes } from '@nabda/core/contract/studio/rooms'
import type { Area } from '../../area'

export const roomArea: Area<typeof roomRoutes> = { handlers: {} }
