import { hash, randomBytes } from 'node:crypto'
import type { Role } from '@nabda/core/contract/account'
import { addMillis, DAY, isBefore } from '@nabda/core/rules/time'
import { sql } from 'kysely'
import type { Actor, Call, Context } from '../context'
import { batchCalls } from '../db/batch'
import { rowsOf, toJsonParameter } from '../db/fragments'
import { transact, type Unit } from '../db/transact'
import { Refusal } from '../refusal'

const SESSION_LIFETIME = 180 * DAY
const RANK: Record<Role, number> = { rider: 0, instructor: 1, staff: 2 }

function tokenHashOf(token: string): Buffer {
  return hash('sha256', token, 'buffer')
}

/** Returns the token, of which only a hash is kept. */
export async function openSession({ db, now }: Unit, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url')
  const expiresAt = addMillis(now, SESSION_LIFETIME)
  await db
    .insertInto('sessions')
    .values({ tokenHash: tokenHashOf(token), userId, createdAt: now, expiresAt })
    .execute()
  return token
}

type Session = Actor & { expiresAt: Date }

async function readSessions(
  ctx: Context,
  tokens: readonly string[],
): Promise<(Session | undefined)[]> {
  const inputs = tokens.map((token, index) => ({ index, hash: tokenHashOf(token).toString('hex') }))
  const rows = await rowsOf(
    ctx.db,
    sql<Session & { index: number }>`
      select input.index, session.*
      from json_to_recordset(${toJsonParameter(inputs)}) input(index int, hash text), lateral (
        select u.id, u.role, s.id as session_id, s.expires_at
        from sessions s join users u on u.id = s.user_id
        where s.token_hash = decode(input.hash, 'hex')
          and u.deactivated_at is null and u.deleted_at is null
        limit 1) session`,
  )
  return inputs.map(({ index }) => rows.find((row) => row.index === index))
}

const readSession = batchCalls(readSessions)

/** Returns the user of `token`, and renews a session that is past half of its lifetime. */
export async function findActor(ctx: Context, token: string): Promise<Actor | null> {
  const now = ctx.clock.now()
  const session = await readSession(ctx, token)
  if (!session || !isBefore(now, session.expiresAt)) return null
  const { id, role, sessionId, expiresAt } = session
  if (isBefore(expiresAt, addMillis(now, SESSION_LIFETIME / 2))) {
    await ctx.db
      .updateTable('sessions')
      .set({ expiresAt: addMillis(now, SESSION_LIFETIME) })
      .where('id', '=', sessionId)
      .execute()
  }
  return { id, role, sessionId }
}

export async function admit(ctx: Context, authorization = '', least: Role): Promise<Actor> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1]
  const actor = token ? await findActor(ctx, token) : null
  if (!actor) throw new Refusal('signed_out')
  if (RANK[actor.role] < RANK[least]) throw new Refusal('forbidden')
  return actor
}

export async function endAllSessions(unit: Unit, userId: string): Promise<void> {
  await unit.db.deleteFrom('sessions').where('userId', '=', userId).execute()
}

export function signOut(call: Call, everywhere: boolean): Promise<void> {
  const { id, sessionId } = call.actor
  return transact(call, { riderIds: [id] }, async (unit) => {
    if (everywhere) await endAllSessions(unit, id)
    else await unit.db.deleteFrom('sessions').where('id', '=', sessionId).execute()
  })
}
