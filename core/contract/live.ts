import { z } from 'zod'
import { id } from './fields'

export const LIVE_PATH = '/live'
export const HEARTBEAT_MS = 20_000

/** Why the server closed a socket. Each is 4000 plus the HTTP status of the same meaning. */
export const liveCloseCodes = { badInput: 4400, signedOut: 4401, tooMany: 4429, unavailable: 4503 }

/** The one message that a phone sends. Proxies log addresses, so the token travels here. */
export const liveHello = z.object({
  token: z.string().max(200),
  /** The installation's random id. Without it, the session hears of no notices. */
  pushToken: id.optional(),
})
export type LiveHello = z.infer<typeof liveHello>

/** A class as everyone may see it. Bikes go by number, a tenth the size of their ids. */
const classState = z.object({
  id,
  capacity: z.int(),
  spotsLeft: z.int(),
  waitlistLength: z.int(),
  taken: z.array(z.int()),
  outOfService: z.array(z.int()),
})
export type ClassState = z.infer<typeof classState>

const staleTopic = z.enum(['mine', 'inbox', 'friends', 'desk', 'everything'])
export type StaleTopic = z.infer<typeof staleTopic>

/** No message names a rider. Whatever is personal is only called stale, and fetched again. */
export const liveMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('beat') }),
  z.object({ type: z.literal('classes'), classes: z.array(classState) }),
  z.object({ type: z.literal('stale'), topics: z.array(staleTopic) }),
])
export type LiveMessage = z.infer<typeof liveMessage>

/** Null for anything that is not JSON of that shape. */
export function readLiveText<Shape>(schema: z.ZodType<Shape>, text: string): Shape | null {
  try {
    return schema.parse(JSON.parse(text))
  } catch {
    return null
  }
}
