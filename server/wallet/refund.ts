import type { Booking } from '@nabda/core/contract/bookings'
import type { Order } from '@nabda/core/contract/orders'
import { balanceOf, isExpired } from '@nabda/core/rules/credits'
import { shortenedMemberships } from '@nabda/core/rules/orders'
import { readFutureBookings } from '../bookings/queries'
import { releaseBookingsToWaitlists } from '../bookings/release'
import { lapseExpiredLots } from '../credits/expiry'
import { appendToLedger, updateLotExpiries } from '../credits/queries'
import type { Reader, Unit } from '../db/transact'
import { Refusal } from '../refusal'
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

export async function planRefund({ db, now }: Reader, order: Order): Promise<RefundPlan> {
  if (order.status !== 'paid') throw new Refusal('order_not_paid')
  const lots = await readLotsAround(db, order, now)
  const lot = lots.find((each) => each.orderId === order.id && !each.voidedAt)
  if (!lot) return { creditsVoided: 0, shortened: [], bookings: [] }

  const kept = lots.filter((each) => each !== lot)
  const shortened = lot.unlimited ? shortenedMemberships(kept, now) : []
  const future = await readFutureBookings({ db, now }, order.userId)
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
  await releaseBookingsToWaitlists(unit, bookings, release)
  if (lot) await voidLot(unit, order, lot, cause)
  await updateLotExpiries(unit.db, shortened)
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
