import { sql } from 'kysely'
import { rowsOf, toJsonParameter } from './fragments'
import type { Db } from './tables'
import type { Unit } from './transact'

/** Identifies a write. `requestHash` is null if it has no Idempotency-Key, and nothing is stored. */
export type ReplyKey = { userId: string; requestHash: Buffer | null }

function serializeKey({ userId, requestHash }: ReplyKey): { userId: string; hash?: string } {
  return { userId, hash: requestHash?.toString('hex') }
}

/** Returns one element for each of `keys`: its stored reply, or undefined if it has none. */
export async function readStoredReplies<Reply>(
  db: Db,
  keys: ReplyKey[],
): Promise<({ reply: Reply } | undefined)[]> {
  if (!keys.some(({ requestHash }) => requestHash)) return keys.map(() => undefined)
  const inputs = keys.map((key, index) => ({ index, ...serializeKey(key) }))
  const rows = await rowsOf(
    db,
    sql<{ index: number; reply: Reply }>`
      select input.index, stored.reply
      from json_to_recordset(${toJsonParameter(inputs)}) input(index int, "userId" uuid, hash text),
        lateral (
          select reply from stored_replies
          where user_id = input."userId" and request_hash = decode(input.hash, 'hex') limit 1
        ) stored`,
  )
  return inputs.map(({ index }) => rows.find((row) => row.index === index))
}

export async function storeReplies(
  { db, now }: Unit,
  entries: (ReplyKey & { reply: unknown })[],
): Promise<void> {
  const inputs = entries
    .filter(({ requestHash }) => requestHash)
    .map((entry) => ({ ...serializeKey(entry), reply: entry.reply }))
  if (inputs.length === 0) return
  await sql`
    insert into stored_replies (user_id, request_hash, reply, created_at)
    select "userId", decode(hash, 'hex'), reply, ${now}
    from json_to_recordset(${toJsonParameter(inputs)}) input("userId" uuid, hash text, reply json)
  `.execute(db)
}
