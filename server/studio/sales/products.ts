import { randomUUID } from 'node:crypto'
import type { ParsedInput, Reply } from '@nabda/core/contract'
import { creditsSuitKind, type NewProduct, type Product } from '@nabda/core/contract/products'
import type { Call, Context } from '../../context'
import { answerOnce } from '../../db/answerOnce'
import type { Unit } from '../../db/transact'
import { badField, found } from '../../refusal'
import { readProducts } from '../../wallet/productQueries'
import { logStaffAction } from '../staffLog'

async function announce(unit: Unit, product: Product, actorId: string | null): Promise<Product> {
  unit.changes.studio = true
  await logStaffAction(unit, actorId, 'product_saved', { subject: product.name })
  return product
}

export async function listAllProducts(ctx: Context): Promise<Reply<'listAllProducts'>> {
  return { products: await readProducts(ctx.db), providers: Object.keys(ctx.receiptChecks) }
}

export async function addProduct(
  unit: Unit,
  fields: NewProduct,
  actorId: string | null,
): Promise<Product> {
  const id = randomUUID()
  const { storeId = `${fields.kind}_${id.slice(0, 8)}` } = fields
  const product = await unit.db
    .insertInto('products')
    .values({ ...fields, id, storeId })
    .returningAll()
    .executeTakeFirstOrThrow()
  return announce(unit, product, actorId)
}

export function createProduct(call: Call, { body }: { body: NewProduct }): Promise<Product> {
  return answerOnce(call, {}, (unit) => addProduct(unit, body, call.actor.id))
}

export function createProducts(
  call: Call,
  { body }: ParsedInput<'createProducts'>,
): Promise<Reply<'createProducts'>> {
  return answerOnce(call, {}, async (unit) => {
    const products: Product[] = []
    for (const fields of body.products) products.push(await addProduct(unit, fields, call.actor.id))
    return { products }
  })
}

async function keepFormerTerms({ db, now }: Unit, product: Product): Promise<void> {
  const { id: productId, storeId, name, nameAr, credits, priceQar, validityDays } = product
  if (!storeId) return
  await db
    .insertInto('formerTerms')
    .values({ productId, storeId, name, nameAr, credits, priceQar, validityDays, endedAt: now })
    .execute()
}

export function updateProduct(
  call: Call,
  { params, body }: ParsedInput<'updateProduct'>,
): Promise<Product> {
  return answerOnce(call, {}, async (unit) => {
    // The only lock that this transaction takes, so it cannot be part of a deadlock.
    const row = unit.db.selectFrom('products').where('id', '=', params.id).forNoKeyUpdate()
    const before = found(await row.selectAll().executeTakeFirst())
    const product = { ...before, ...body }
    if (!creditsSuitKind(product)) throw badField('credits', 'out_of_range')
    await keepFormerTerms(unit, before)
    await unit.db.updateTable('products').set(product).where('id', '=', params.id).execute()
    return announce(unit, product, call.actor.id)
  })
}
