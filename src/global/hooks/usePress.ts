import { useRef, useState } from 'react'
import { useToast } from './useToast'

/** While the action's promise is open it cannot start again. If it rejects, she is told why. */
export function usePress(action: (() => unknown) | undefined): {
  press: () => void
  working: boolean
} {
  const toast = useToast()
  const [working, setWorking] = useState(false)
  // Two taps can arrive before the next render.
  const running = useRef(false)

  function press(): void {
    if (running.current) return
    const outcome = action?.()
    if (!(outcome instanceof Promise)) return
    running.current = true
    setWorking(true)
    void outcome.catch(toast.error).finally(() => {
      running.current = false
      setWorking(false)
    })
  }

  return { press, working }
}
