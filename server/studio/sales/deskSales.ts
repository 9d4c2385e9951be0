import type { ParsedInput, Reply } from '@nabda/core/contract'
import type { Order } from '@nabda/core/contract/orders'
import type { Call, Context } from '../../context'
import { answerOnce } from '../../db/answerOnce'
import type { Unit } from '../../db/transact'
import { found, Refusal } from '../../refusal'
import { deliver } from '../../wallet/delivery'
import { closureOf } from '../../wallet/orderNotices'
import { insertOrder, snapshotTerms } from '../../wallet/orderQueries'
import { listOrders, readStanding } from '../../wallet/wallet'
import { logStaffAction } from '../staffLog'

type Sale = ParsedInput<'sellAtDesk'>['body'] & { riderId: string }

/** A paid order with its lot and its receipt. The rider must be locked. */
export async function recordDeskSale(
  unit: Unit,
  { riderId, productId, method, amountQar }: Sale,
  actorId: string | null,
): Promise<Order> {
  const closure = await closureOf(unit, riderId)
  if (closure) throw new Refusal(closure === 'deleted' ? 'not_found' : 'buyer_deactivated')
  const product = found(
    await unit.db.selectFrom('products').selectAll().where('id', '=', productId).executeTakeFirst(),
  )
  if (!product.active) throw new Refusal('product_retired')

  const order = await insertOrder(unit, {
    ...snapshotTerms({ ...product, productId, priceQar: amountQar ?? product.priceQar }),
    userId: riderId,
    provider: method,
    status: 'paid',
    paidAt: unit.now,
  })
  await logStaffAction(unit, actorId, 'sale_recorded', { riderId, subject: product.name })
  return deliver(unit, order, actorId)
}

export function sellAtDesk(
  call: Call,
  { params, body }: ParsedInput<'sellAtDesk'>,
): Promise<Order> {
  return answerOnce(call, { riderIds: [params.id] }, (unit) =>
    recordDeskSale(unit, { ...body, riderId: params.id }, call.actor.id),
  )
}

export async function listRiderOrders(
  ctx: Context,
  { params: { id }, query }: ParsedInput<'listRiderOrders'>,
): Promise<Reply<'listRiderOrders'>> {
  const account = ctx.db.selectFrom('users').where('id', '=', id).where('deletedAt', 'is', null)
  const [rider, standing, page] = await Promise.all([
    account.select(['firstName', 'lastName', 'email']).executeTakeFirst(),
    readStanding(ctx, id),
    listOrders(ctx, id, query.after),
  ])
  const { firstName, lastName, email } = found(rider)
  const name = [firstName, lastName].filter(Boolean).join(' ') || (email ?? '')
  return { ...page, buyer: { ...standing, name } }
}
