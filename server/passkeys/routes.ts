import type { passkeyRoutes } from '@nabda/core/contract/passkeys'
import type { Area } from '../area'

export const passkeyArea: Area<typeof passkeyRoutes> = { handlers: {} }
