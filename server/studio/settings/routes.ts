import type { settingsRoutes } from '@nabda/core/contract/studio/settings'
import type { Area } from '../../area'
import { changeSettings, publishWaiver } from './settings'

export const settingsArea: Area<typeof settingsRoutes> = {
  handlers: { changeSettings, publishWaiver },
  constraints: { waivers_pkey: 'waiver_outdated' },
}
