import { HOUR } from '@nabda/core/rules/time'
import { v4 as uuid } from 'uuid'

export type Write = { method: string; url: string; body: string | Uint8Array | undefined }

/** Idempotency keys. Repeating a write whose outcome is unknown reuses its key, so it happens once. */
export type WriteKeys = {
  keyFor(write: Write): string
  answered(write: Write, succeeded: boolean): void
  clear(): void
}

/** After this long, the same write is a new wish and no retry. */
const RETRY_WINDOW = HOUR

function isSame(first: Write, second: Write): boolean {
  return first.method === second.method && first.url === second.url && first.body === second.body
}

/** Such as `/bookings` or `/staff/riders`. */
function subjectOf({ url }: Write): string | undefined {
  return /^(\/staff)?\/[^/?]+/.exec(url)?.[0]
}

export function createWriteKeys(): WriteKeys {
  let unanswered: (Write & { key: string; at: number })[] = []
  return {
    keyFor(write) {
      unanswered = unanswered.filter(({ at }) => Date.now() - at < RETRY_WINDOW)
      const earlier = unanswered.find((other) => isSame(other, write))
      if (earlier) return earlier.key
      const key = uuid()
      unanswered.push({ ...write, key, at: Date.now() })
      return key
    },
    answered(write, succeeded) {
      // A later success may undo an earlier write: booking again after a cancel is no retry.
      const position = unanswered.findIndex((other) => isSame(other, write))
      unanswered = unanswered.filter((other, index) => {
        const overtaken = succeeded && index < position && subjectOf(other) === subjectOf(write)
        return index !== position && !overtaken
      })
    },
    clear() {
      unanswered = []
    },
  }
}
