import type { importRoutes } from '@nabda/core/contract/studio/imports'
import type { Area } from '../../area'

export const importArea: Area<typeof importRoutes> = { handlers: {} }
