import { v4 as uuid } from 'uuid'
import { watchForeground } from '../../global/hooks/useForeground'
import { api } from '../api/api'
import { pushTokenMade } from '../notices/slice'
import type { AppThunk } from '../types'
import { liveMessageHeard } from './listeners'
import { keepSocket } from './socket'

/** Opens the live connection and registers this phone for notices. Returns the way to close it. */
export function connectLive(token: string): AppThunk<() => void> {
  return (dispatch, getState, { services }) => {
    const pushToken = getState().notices.pushToken ?? dispatch(pushTokenMade(uuid())).payload
    const socket = keepSocket(
      services.api,
      { token, pushToken },
      {
        onMessage: (message) => dispatch(liveMessageHeard(message)),
        // An ordinary request finds out why: the server is away, or her session has ended.
        onDrop: () => dispatch(api.util.invalidateTags(['Me'])),
      },
    )
    const stopWaking = watchForeground(socket.wake)
    return () => {
      stopWaking()
      socket.stop()
    }
  }
}
