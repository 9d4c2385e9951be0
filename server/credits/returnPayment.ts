import type { Booking } from '@nabda/core/contract/bookings'
import {
  COMPLIMENTARY_VALIDITY_DAYS,
  expiryAfter,
  expiryAfterReturn,
  isExpired,
} from '@nabda/core/rules/credits'
import type { Unit } from '../db/transact'
import type { Returned } from '../notices/events'
import { found } from '../refusal'
import { lapseExpiredLots } from './expiry'
import { grantLot } from './grantLot'
import {
  appendToLedger,
  type LedgerRow,
  type OwnedLot,
  readLotsById,
  readMeans,
  updateLotExpiries,
} from './queries'

export type ReturnsByBookingId = Map<string, Returned>

type Cause = { by: 'rider' | 'studio'; actorId: string | null }

/** Once she has paid for something the trial is gone for good, so she gets a credit in its place. */
async function returnTrial(unit: Unit, booking: Booking, { actorId }: Cause): Promise<Returned> {
  const { userId } = booking
  const { deletedAt } = await unit.db
    .selectFrom('users')
    .select('deletedAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  if (deletedAt) return 'nothing'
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

/** False for a refunded lot or a deleted account, where a second ledger row offsets a return. */
function canHoldCredits(lot: OwnedLot): boolean {
  return !lot.voidedAt && !lot.ownerDeletedAt
}

async function extendLots(unit: Unit, lots: OwnedLot[], cause: Cause): Promise<void> {
  // The expiry job may not have run yet, and lapsed credits must not revive with the lot.
  const ownerIds = lots.filter((lot) => isExpired(lot, unit.now)).map((lot) => lot.userId)
  if (ownerIds.length > 0) await lapseExpiredLots(unit, ownerIds)
  const extensions = lots.flatMap((lot) => {
    const expiresAt = expiryAfterReturn(lot, cause.by, unit.now)
    return expiresAt > lot.expiresAt ? [{ id: lot.id, expiresAt }] : []
  })
  await updateLotExpiries(unit.db, extensions)
}

/** Returns the ids of the `bookings` whose credit is spendable again. */
async function returnCredits(unit: Unit, bookings: Booking[], cause: Cause): Promise<string[]> {
  const lotIds = bookings.flatMap((booking) => booking.creditLotId ?? [])
  const lots = await readLotsById(unit.db, lotIds)
  const lotsById = new Map<string | null, OwnedLot>(lots.map((lot) => [lot.id, lot]))
  await extendLots(unit, lots.filter(canHoldCredits), cause)

  const ledgerRows: LedgerRow[] = []
  const creditedBookingIds: string[] = []
  for (const { id: bookingId, userId, creditLotId } of bookings) {
    const lot = found(lotsById.get(creditLotId))
    const row = { userId, lotId: lot.id, actorId: cause.actorId, bookingId }
    ledgerRows.push({ ...row, kind: 'returned', delta: 1 })
    if (canHoldCredits(lot)) creditedBookingIds.push(bookingId)
    else ledgerRows.push({ ...row, kind: lot.ownerDeletedAt ? 'written_off' : 'voided', delta: -1 })
  }
  await appendToLedger(unit, ledgerRows)
  return creditedBookingIds
}

/** Returns the credit or trial that paid for each of `bookings`. Their riders must be locked. */
export async function returnPayments(
  unit: Unit,
  bookings: Booking[],
  cause: Cause,
): Promise<ReturnsByBookingId> {
  const returns: ReturnsByBookingId = new Map(bookings.map(({ id }) => [id, 'nothing']))
  const creditBookings = bookings.filter(({ paidWith }) => paidWith === 'credit')
  for (const id of await returnCredits(unit, creditBookings, cause)) returns.set(id, 'credit')
  for (const booking of bookings.filter(({ paidWith }) => paidWith === 'trial')) {
    returns.set(booking.id, await returnTrial(unit, booking, cause))
  }
  return returns
}
