import type { ParsedInput, Reply } from '@nabda/core/contract'
import type { CreditAdjustment } from '@nabda/core/contract/studio/riders'
import {
  balanceOf,
  COMPLIMENTARY_VALIDITY_DAYS,
  expiryAfter,
  inSpendingOrder,
} from '@nabda/core/rules/credits'
import { endOfStudioDay, isBefore, toIso } from '@nabda/core/rules/time'
import type { Call } from '../../context'
import { grantLot } from '../../credits/grantLot'
import { appendToLedger, type LedgerRow, readMeans } from '../../credits/queries'
import { answerOnce } from '../../db/answerOnce'
import type { Unit } from '../../db/transact'
import { queueNotices } from '../../notices/queue'
import { badField, Refusal } from '../../refusal'
import { logStaffAction } from '../staffLog'
import { readRecord } from './record'

type Cause = { userId: string; actorId: string; note: string }

/** Returns when the new lot expires. */
async function add(unit: Unit, adjustment: CreditAdjustment, cause: Cause): Promise<string> {
  const expiresAt = adjustment.expiresOn
    ? endOfStudioDay(adjustment.expiresOn)
    : expiryAfter(unit.now, COMPLIMENTARY_VALIDITY_DAYS)
  if (isBefore(expiresAt, unit.now)) throw badField('expiresOn', 'in_the_past')
  await grantLot(unit, { ...cause, credits: adjustment.amount, expiresAt, reason: 'staff' })
  return toIso(expiresAt)
}

async function deduct(
  unit: Unit,
  { amount, lotId }: CreditAdjustment,
  cause: Cause,
): Promise<void> {
  const { lots } = await readMeans(unit.db, cause.userId, unit.now)
  const rows: LedgerRow[] = []
  let owed = -amount
  for (const lot of inSpendingOrder(lots).filter(({ id }) => !lotId || id === lotId)) {
    const taken = Math.min(owed, lot.remaining)
    if (taken > 0) rows.push({ ...cause, lotId: lot.id, kind: 'deducted', delta: -taken })
    owed -= taken
  }
  if (owed > 0) throw new Refusal('not_enough_credits', undefined, 'amount')
  await appendToLedger(unit, rows)
}

export function adjustCredits(
  call: Call,
  { params, body }: ParsedInput<'adjustCredits'>,
): Promise<Reply<'adjustCredits'>> {
  const userId = params.id
  const { amount, reason: note } = body
  const cause = { userId, actorId: call.actor.id, note }
  return answerOnce(call, { riderIds: [userId] }, async (unit) => {
    await readRecord(unit.db, userId)
    let expiresAt: string | null = null
    if (amount > 0) expiresAt = await add(unit, body, cause)
    else await deduct(unit, body, cause)
    await logStaffAction(unit, cause.actorId, 'credits_adjusted', { riderId: userId, amount, note })
    await queueNotices(unit, [{ userId, event: { kind: 'credits_adjusted', amount, expiresAt } }])
    const { lots } = await readMeans(unit.db, userId, unit.now)
    return { balance: balanceOf(lots, unit.now) }
  })
}
