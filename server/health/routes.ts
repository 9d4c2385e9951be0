import type { healthRoutes } from '@nabda/core/contract/health'
import type { Area } from '../area'
import { Refusal } from '../refusal'

export const healthArea: Area<typeof healthRoutes> = {
  handlers: {
    checkHealth: async ({ pool }) => {
      await pool.query('select').catch(() => Promise.reject(new Refusal('unavailable')))
      return { status: 'ok' }
    },
  },
}
