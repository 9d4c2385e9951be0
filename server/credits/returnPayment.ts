import type { Booking } from '@nabda/core/contract/bookings'
import {
  COMPLIMENTARY_VALIDITY_DAYS,
  expiryAfter,
  expiryAfterReturn,
  isExpired,
} from '@nabda/core/rules/credits'
import type { Unit } from '../db/transact'
import type { Returned } from '../notices/events'
import { lapseExpiredLots } from './expiry'
import { grantLot } from './grantLot'
import { appendToLedger, type LedgerRow, readMeans } from './queries'

type Cause = { by: 'rider' | 'studio'; actorId: string | null }

/** Once she has paid for something the trial is gone for good, so she gets a credit in its place. */
async function returnTrial(unit: Unit, booking: Booking, { actorId }: Cause): Promise<Returned> {
  const { userId } = booking
  const { hasEverPaid } = await readMeans(unit.db, userId, unit.now)
  if (!hasEverPaid) {
    await unit.db.updateTable('users').set({ trialUsed: false }).where('id', '=', userId).execute()
    return 'trial'
  }
  await grantLot(unit, {
    userId,
    credits: 1,
    expiresAt: expiryAfter(unit.now, COMPLIMENTARY_VALIDITY_DAYS),
    reason: 'complimentary',
    actorId,
    bookingId: booking.id,
  })
  return 'complimentary'
}

/** Returns the credit or trial that paid for `booking`. Its rider must be locked. */
export async function returnPayment(unit: Unit, booking: Booking, cause: Cause): Promise<Returned> {
  const { db, now } = unit
  const { userId, creditLotId: lotId } = booking
  const { deletedAt } = await db
    .selectFrom('users')
    .select('deletedAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  if (!lotId) return deletedAt ? 'nothing' : returnTrial(unit, booking, cause)

  const lot = await db
    .selectFrom('creditLots')
    .select(['id', 'unlimited', 'remaining', 'expiresAt', 'voidedAt'])
    .where('id', '=', lotId)
    .executeTakeFirstOrThrow()
  if (lot.unlimited) return 'nothing'

  const row = { userId, lotId, actorId: cause.actorId, bookingId: booking.id }
  const returned: LedgerRow = { ...row, kind: 'returned', delta: 1 }
  if (deletedAt ?? lot.voidedAt) {
    // A deleted account or a refunded lot holds no balance, so a second row offsets the return.
    const kind = deletedAt ? 'written_off' : 'voided'
    await appendToLedger(unit, [returned, { ...row, kind, delta: -1 }])
    return 'nothing'
  }

  // The expiry job may not have been round yet, and lapsed credits must not revive with the lot.
  if (isExpired(lot, now)) await lapseExpiredLots(unit, [userId])
  const expiresAt = expiryAfterReturn(lot, cause.by, now)
  if (expiresAt > lot.expiresAt) {
    await db.updateTable('creditLots').set({ expiresAt }).where('id', '=', lotId).execute()
  }
  await appendToLedger(unit, [returned])
  return 'credit'
}
