import type { Booking } from '@nabda/core/contract/bookings'
import type { Order } from '@nabda/core/contract/orders'
import { balanceOf, isExpired } from '@nabda/core/rules/credits'
import { shortenedMemberships } from '@nabda/core/rules/orders'
import { sql } from 'kysely'
import { readBookings } from '../bookings/queries'
import { releaseBooking, releaseFutureBookings } from '../bookings/release'
import { lapseExpiredLots } from '../credits/expiry'
import { appendToLedger } from '../credits/queries'
import { isActive } from '../db/fragments'
import type { Unit } from '../db/transact'
import { Refusal } from '../refusal'
import { promoteWaitlist } from '../waitlist/promote'
import { productOf, tellBuyer } from './orderNotices'
import { updateOrder } from './orderQueries'
import { type OrderLot, readLotsAround } from './refundQueries'

type RefundPlan = {
  /** Missing if deleting her account has already voided it. */
  lot?: OrderLot
  creditsVoided: number
  /** Later memberships, with their new ends. */
  shortened: OrderLot[]
  /** Those that the lot paid for, and those that a shortened membership no longer reaches. */
  bookings: Booking[]
}

/** `actorId` is null when the store made the refund. */
type Cause = { actorId: string | null; note?: string }

export async function planRefund(
  { db, now }: Pick<Unit, 'db' | 'now'>,
  order: Order,
): Promise<RefundPlan> {
  if (order.status !== 'paid') throw new Refusal('order_not_paid')
  const lots = await readLotsAround(db, order, now)
  const lot = lots.find((each) => each.orderId === order.id && !each.voidedAt)
  if (!lot) return { creditsVoided: 0, shortened: [], bookings: [] }

  const kept = lots.filter((each) => each !== lot)
  const shortened = lot.unlimited ? shortenedMemberships(kept, now) : []
  const future = await readBookings(
    db,
    sql`b.user_id = ${order.userId} and b.ends_at > ${now} and b.starts_at > ${now}
      and ${isActive('b')} order by b.starts_at`,
  )
  const bookings = future.filter(
    ({ creditLotId, class: { startsAt } }) =>
      creditLotId === lot.id ||
      shortened.some((each) => each.id === creditLotId && isExpired(each, startsAt)),
  )
  return { lot, creditsVoided: balanceOf([lot], now), shortened, bookings }
}

/** Credits that came back from cancelled bookings go too, and so does any extension they brought. */
async function voidLot(unit: Unit, order: Order, lot: OrderLot, cause: Cause): Promise<void> {
  const { id: orderId, userId } = order
  await lapseExpiredLots(unit, [userId])
  const { remaining } = await unit.db
    .updateTable('creditLots')
    .set({ voidedAt: unit.now, expiresAt: lot.expiresAt })
    .where('id', '=', lot.id)
    .returning('remaining')
    .executeTakeFirstOrThrow()
  await appendToLedger(unit, [
    { ...cause, userId, orderId, lotId: lot.id, kind: 'voided', delta: -remaining },
  ])
}

/** Takes back what is left of a paid order, and tells her. Needs `riderWithHerClasses`. */
export async function refund(unit: Unit, order: Order, cause: Cause): Promise<Order> {
  const { lot, creditsVoided, shortened, bookings } = await planRefund(unit, order)
  const release = { reason: 'order_refunded', actorId: cause.actorId } as const
  if (lot) {
    await releaseFutureBookings(unit, { riderId: order.userId, lotId: lot.id }, release)
    await voidLot(unit, order, lot, cause)
  }
  for (const { id, expiresAt } of shortened) {
    await unit.db.updateTable('creditLots').set({ expiresAt }).where('id', '=', id).execute()
  }
  for (const booking of bookings.filter((each) => each.creditLotId !== lot?.id)) {
    await releaseBooking(unit, booking, release)
    await promoteWaitlist(unit, booking.classId, [booking.bikeId])
  }
  await tellBuyer(unit, order, {
    kind: 'order_refunded',
    product: productOf(order),
    creditsVoided,
    classes: bookings.map((booking) => booking.class),
  })
  return updateOrder(unit.db, order.id, {
    status: 'refunded',
    refundedAt: unit.now,
    refundedBy: cause.actorId,
    // After a staff refund the purchase must still be consumed, or Google Play refunds it again.
    ...(cause.actorId === null && { deliveryUnreported: false }),
  })
}
