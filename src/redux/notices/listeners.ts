import { accountApi } from '../account/endpoints'
import { listenForLive } from '../live/listeners'
import { signedOut } from '../session/slice'
import type { Listen } from '../types'
import { removeFutureEntries } from './calendar'
import { runSerially } from './runSerially'

export function listenForNotices(listen: Listen): void {
  listenForLive(listen)
  listen({
    matcher: accountApi.endpoints.deleteMe.matchFulfilled,
    effect: (_, { dispatch }) => dispatch(removeFutureEntries()),
  })
  listen({
    actionCreator: signedOut,
    effect: (_, { extra }) => {
      const { localNotices } = extra.services
      return runSerially(localNotices, () => localNotices.cancelAll())
    },
  })
}
