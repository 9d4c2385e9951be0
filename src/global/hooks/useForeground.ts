import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

/** Calls the listener each time she comes back to the app. Returns the way to stop. */
export function watchForeground(listener: () => void): () => void {
  let previous = AppState.currentState
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && previous !== 'active') listener()
    previous = state
  })
  return () => subscription.remove()
}

export function useForeground(onReturn: () => void): void {
  const notify = useEffectEvent(onReturn)
  useEffect(() => watchForeground(() => notify()), [])
}
