import type { DeletionCost } from '@nabda/core/contract/account'
import { balanceOf, isTrialAvailable } from '@nabda/core/rules/credits'
import { keyedHash } from '../auth/hashes'
import { readFutureBookings } from '../bookings/queries'
import { riderWithHerClasses, withdrawRider } from '../bookings/release'
import type { Context } from '../context'
import { lapseExpiredLots } from '../credits/expiry'
import { appendToLedger, readMeans } from '../credits/queries'
import { isAnyOf } from '../db/fragments'
import { type FindLocks, transact, type Unit } from '../db/transact'
import { readCircleIds } from '../friends/circleQueries'
import { eraseNotices } from '../notices/riderData'
import { readQueue } from '../waitlist/queries'
import { findPendingOrder } from '../wallet/orderQueries'
import { eraseRider, rememberAddress } from './eraseQueries'
import { isLastStaff, refuseLastStaff, withFellowStaff } from './lastStaff'
import { readUser } from './queries'

export async function readDeletionCost(ctx: Context, userId: string): Promise<DeletionCost> {
  const { db } = ctx
  const now = ctx.clock.now()
  const [{ lots }, future, waitlists, pendingOrder, isLast] = await Promise.all([
    readMeans(db, userId, now),
    readFutureBookings({ db, now }, userId),
    readQueue(db, { userId }),
    findPendingOrder(db, userId),
    isLastStaff(db, userId),
  ])
  const refunds = future.filter((booking) => booking.paidWith === 'credit')
  const membershipEnds = lots.filter((lot) => lot.unlimited).map((lot) => lot.expiresAt)
  return {
    credits: balanceOf(lots, now) + refunds.length,
    returnedCredits: refunds.length,
    membershipEndsAt: membershipEnds.sort().at(-1) ?? null,
    bookings: future.length,
    waitlists: waitlists.length,
    hasPendingOrder: pendingOrder !== undefined,
    isLastStaff: isLast,
  }
}

/** Voided as well as emptied, which ends a membership and lets no credit return to a lot. */
async function writeOffBalance(unit: Unit, userId: string): Promise<void> {
  await lapseExpiredLots(unit, [userId])
  const { lots } = await readMeans(unit.db, userId, unit.now)
  await appendToLedger(
    unit,
    lots.map(({ id, remaining }) => ({
      userId,
      lotId: id,
      kind: 'written_off',
      delta: -remaining,
      actorId: userId,
    })),
  )
  const lotIds = lots.map((lot) => lot.id)
  await unit.db
    .updateTable('creditLots')
    .set({ voidedAt: unit.now })
    .where(isAnyOf('id', lotIds))
    .execute()
}

/** Her friends share rows with her, and their phones must hear that she has gone. */
function allThatSheTouches(userId: string): FindLocks {
  return async (db, now) => ({
    ...(await riderWithHerClasses(userId)(db, now)),
    riderIds: [userId, ...(await readCircleIds(db, userId))],
  })
}

/** No reply is stored, since the session that could repeat the call goes with the account. */
export function deleteAccount(ctx: Context, userId: string): Promise<void> {
  return transact(ctx, withFellowStaff(userId, allThatSheTouches(userId)), async (unit) => {
    const { db, now } = unit
    const { id, email } = await readUser(db, userId)
    await refuseLastStaff(unit, id)
    const leaver = { id, email, emailHash: keyedHash(ctx, email), idHash: keyedHash(ctx, id) }
    // Before the refunds, which would give back the trial of a future booking.
    await rememberAddress(db, leaver, !isTrialAvailable(await readMeans(db, id, now)))

    await withdrawRider(unit, id, { reason: 'account_deleted', actorId: id })
    await writeOffBalance(unit, id)

    await eraseNotices(unit, id)
    await eraseRider(db, leaver, now)
  })
}
