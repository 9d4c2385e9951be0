import { type Area, EVERY_MINUTE } from '../area'
import { expireLots } from './expiry'

export const creditArea: Area<Record<never, never>> = {
  handlers: {},
  jobs: { expireLots: { schedule: EVERY_MINUTE, run: expireLots } },
}
