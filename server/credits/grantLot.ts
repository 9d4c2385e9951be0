import type { LotReason } from '@nabda/core/contract/credits'
import type { Unit } from '../db/transact'
import { appendToLedger } from './queries'

type Grant = {
  userId: string
  credits: number | 'unlimited'
  expiresAt: Date
  reason: LotReason
  actorId: string | null
  orderId?: string
  bookingId?: string
  note?: string
}

/** Makes a lot, fills it through the ledger, and returns its id. */
export async function grantLot(unit: Unit, grant: Grant): Promise<string> {
  const { credits, expiresAt, reason, ...cause } = grant
  const unlimited = credits === 'unlimited'
  const total = unlimited ? 0 : credits
  const { userId, orderId } = cause
  const { id } = await unit.db
    .insertInto('creditLots')
    .values({ userId, orderId, reason, unlimited, total, expiresAt, createdAt: unit.now })
    .returning('id')
    .executeTakeFirstOrThrow()
  await appendToLedger(unit, [{ ...cause, lotId: id, kind: 'added', delta: total }])
  return id
}
