import { api } from '../api/api'
import { read } from '../api/endpoints'
import type { Listen } from '../types'
import { networkChanged } from './slice'

const FIRST_PROBE_MS = 1500
const SLOWEST_PROBE_MS = 10_000

const { checkHealth } = api.injectEndpoints({
  endpoints: (build) => ({ checkHealth: read(build, 'checkHealth') }),
}).endpoints

/** While the server is silent, asks after it until it answers. */
export function listenForConnection(listen: Listen): void {
  listen({
    predicate: (_, { connection }, before) => connection !== before.connection,
    effect: async (action, { cancelActiveListeners, delay, dispatch, getState, pause }) => {
      cancelActiveListeners()
      let wait = networkChanged.match(action) ? 0 : FIRST_PROBE_MS
      while (getState().connection.networkUp && !getState().connection.serverAnswers) {
        await delay(wait)
        await pause(
          dispatch(checkHealth.initiate(undefined, { subscribe: false, forceRefetch: true })),
        )
        wait = Math.min(wait + FIRST_PROBE_MS, SLOWEST_PROBE_MS)
      }
    },
  })
}
