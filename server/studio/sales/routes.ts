import type { saleRoutes } from '@nabda/core/contract/studio/sales'
import type { Area } from '../../area'

export const saleArea: Area<typeof saleRoutes> = { handlers: {} }
