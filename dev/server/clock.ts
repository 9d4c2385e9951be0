import { type Instant, toMillis } from '@nabda/core/rules/time'
import type { Clock } from '../../server/context'

export type SettableClock = Clock & { set(to: Instant): void; advance(millis: number): void }

/** Given a time, it stands still until it is set. Otherwise it runs with the system's. */
export function createSettableClock(stoppedAt?: Instant): SettableClock {
  const base = (): number => (stoppedAt === undefined ? Date.now() : toMillis(stoppedAt))
  let offset = 0
  return {
    now: () => new Date(base() + offset),
    set: (to) => void (offset = toMillis(to) - base()),
    advance: (millis) => void (offset += millis),
  }
}
