import { listenForLive } from '../live/listeners'
import { signedOut } from '../session/slice'
import type { Listen } from '../types'
import { runSerially } from './runSerially'

export function listenForNotices(listen: Listen): void {
  listenForLive(listen)
  listen({
    actionCreator: signedOut,
    effect: (_, { extra }) => {
      const { localNotices } = extra.services
      return runSerially(localNotices, () => localNotices.cancelAll())
    },
  })
}
