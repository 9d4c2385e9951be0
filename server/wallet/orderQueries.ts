import type { Order, OrderPage } from '@nabda/core/contract/orders'
import { type Insertable, type RawBuilder, sql, type Updateable } from 'kysely'
import { isoOf, rowsOf } from '../db/fragments'
import { PAGE_QUERY_LIMIT, toPage } from '../db/paging'
import type { Db, Tables } from '../db/tables'
import type { Unit } from '../db/transact'
import { found } from '../refusal'
import type { ProductTerms } from './productQueries'

/** `clauses` is what follows WHERE, over `orders o`, with any ordering and limit. */
function readOrders(db: Db, clauses: RawBuilder<unknown>): Promise<Order[]> {
  return rowsOf(
    db,
    sql<Order>`
      select o.id, o.number, o.user_id, o.product_id, o.product_name as name,
        o.product_name_ar as name_ar, o.credits, o.validity_days, o.amount_qar, o.provider,
        o.provider_payment_id, o.sandbox, o.status, o.failure, o.message,
        case when o.charged_amount is not null then json_build_object(
          'amount', o.charged_amount::text, 'currency', o.charged_currency) end as charged,
        ${sql.raw(isoOf('o.created_at'))} as created_at, ${sql.raw(isoOf('o.paid_at'))} as paid_at,
        ${sql.raw(isoOf('o.refunded_at'))} as refunded_at,
        ${sql.raw(isoOf('l.expires_at'))} as expires_at
      from orders o
      left join credit_lots l on l.order_id = o.id
      where ${clauses}`,
  )
}

async function findOrder(db: Db, clauses: RawBuilder<unknown>): Promise<Order | undefined> {
  return (await readOrders(db, sql`${clauses} limit 1`))[0]
}

export async function readOrder(db: Db, id: string): Promise<Order> {
  return found(await findOrder(db, sql`o.id = ${id}`))
}

export async function readOrderPage(db: Db, userId: string, after?: string): Promise<OrderPage> {
  const beyondCursor = after
    ? sql`and (o.created_at, o.number) <
        (select created_at, number from orders where id = ${after} and user_id = ${userId})`
    : sql``
  const rows = await readOrders(
    db,
    sql`o.user_id = ${userId} ${beyondCursor}
      order by o.created_at desc, o.number desc limit ${sql.lit(PAGE_QUERY_LIMIT)}`,
  )
  const { items, cursor } = toPage(rows)
  return { orders: items, ordersCursor: cursor }
}

export function findByPayment(db: Db, provider: string, id: string): Promise<Order | undefined> {
  return findOrder(db, sql`o.provider = ${provider} and o.provider_payment_id = ${id}`)
}

export function findByReceipt(db: Db, userId: string, hash: Buffer): Promise<Order | undefined> {
  return findOrder(db, sql`o.user_id = ${userId} and o.receipt_hash = ${hash}`)
}

export function findPendingOrder(db: Db, userId: string): Promise<Order | undefined> {
  return findOrder(db, sql`o.user_id = ${userId} and o.status = 'pending'`)
}

/** Her pending order for a product that no receipt has come for yet. */
export function findAwaitingReceipt(
  db: Db,
  userId: string,
  productId: string,
): Promise<Order | undefined> {
  return findOrder(
    db,
    sql`o.user_id = ${userId} and o.product_id = ${productId} and o.status = 'pending'
      and o.receipt_hash is null`,
  )
}

export async function updateOrder(
  db: Db,
  id: string,
  changes: Updateable<Tables['orders']>,
): Promise<Order> {
  await db.updateTable('orders').set(changes).where('id', '=', id).execute()
  return readOrder(db, id)
}

export type OrderRow = Omit<Insertable<Tables['orders']>, 'createdAt'>

/** The product columns that an order stores, so that later product edits do not change it. */
export function snapshotTerms(terms: ProductTerms): Omit<OrderRow, 'userId' | 'status'> {
  const { productId, name, nameAr, credits, validityDays, priceQar } = terms
  return {
    productId,
    productName: name,
    productNameAr: nameAr,
    credits,
    validityDays,
    amountQar: priceQar,
  }
}

export async function insertOrder({ db, now }: Unit, row: OrderRow): Promise<Order> {
  const { id } = await db
    .insertInto('orders')
    .values({ ...row, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow()
  return readOrder(db, id)
}
