import type { ParsedInput } from '@nabda/core/contract'
import type { Order } from '@nabda/core/contract/orders'
import type { RefundPreview } from '@nabda/core/contract/studio/sales'
import { riderWithHerClasses } from '../../bookings/release'
import type { Call, Context } from '../../context'
import { answerOnce } from '../../db/answerOnce'
import { readOrder } from '../../wallet/orderQueries'
import { planRefund, refund } from '../../wallet/refund'
import { countRidesTaken } from '../../wallet/refundQueries'
import { logStaffAction } from '../staffLog'

export async function previewRefund(
  { db, clock }: Context,
  { params }: ParsedInput<'previewRefund'>,
): Promise<RefundPreview> {
  const now = clock.now()
  const order = await readOrder(db, params.id)
  const { creditsVoided, bookings, shortened } = await planRefund({ db, now }, order)
  return {
    creditsVoided,
    ridesTaken: await countRidesTaken(db, order, now),
    classes: bookings.map((booking) => booking.class),
    membershipEndsAt: shortened.at(-1)?.expiresAt.toISOString() ?? null,
  }
}

export async function refundOrder(
  call: Call,
  { params, body }: ParsedInput<'refundOrder'>,
): Promise<Order> {
  const { userId: riderId, name: subject } = await readOrder(call.db, params.id)
  const actorId = call.actor.id
  const note = body.reason || undefined
  return answerOnce(call, riderWithHerClasses(riderId), async (unit) => {
    await logStaffAction(unit, actorId, 'sale_refunded', { riderId, subject, note })
    return refund(unit, await readOrder(unit.db, params.id), { actorId, note })
  })
}
