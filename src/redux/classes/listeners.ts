import { api } from '../api/api'
import type { Listen } from '../types'
import { bookingInterrupted } from './slice'

export function listenForClasses(listen: Listen): void {
  // Once the app knows of the gap in her profile, it opens Profile Setup by itself.
  listen({
    actionCreator: bookingInterrupted,
    effect: (_, { dispatch }) => {
      dispatch(api.util.invalidateTags(['Me']))
    },
  })
}
