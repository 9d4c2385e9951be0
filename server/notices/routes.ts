import type { noticeRoutes } from '@nabda/core/contract/notices'
import type { Area } from '../area'

export const noticeArea: Area<typeof noticeRoutes> = { handlers: {} }
