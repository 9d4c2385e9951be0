import type { LocalNotice, LocalNotices } from '../services/phone'

type Listener = (data: LocalNotice['data']) => void

/** Holds the tap that launched the app until a screen is ready to act on it. */
export function createTapRelay(): { send: Listener; listen: LocalNotices['onTap'] } {
  const listeners = new Set<Listener>()
  let unheard: LocalNotice['data'] | null = null

  function send(data: LocalNotice['data']): void {
    unheard = listeners.size === 0 ? data : null
    listeners.forEach((listener) => listener(data))
  }

  return {
    send,
    listen(listener) {
      listeners.add(listener)
      if (unheard) send(unheard)
      return () => void listeners.delete(listener)
    },
  }
}
