import type { Product } from '@nabda/core/contract/products'
import type { Terms } from '@nabda/core/rules/orders'
import { sql } from 'kysely'
import { rowsOf } from '../db/fragments'
import type { Db } from '../db/tables'

export type ProductTerms = Terms & Pick<Product, 'name' | 'nameAr'> & { productId: string }

/** From the fewest rides to the most, with memberships last. */
export function readProducts(db: Db): Promise<Product[]> {
  return db
    .selectFrom('products')
    .selectAll()
    .orderBy(sql`kind = 'membership', credits, validity_days, price_qar, name`)
    .execute()
}

/** Today's terms of the product with this id or store id. */
export async function findTerms(db: Db, anyId: string): Promise<ProductTerms | undefined> {
  const [terms] = await rowsOf(
    db,
    sql<ProductTerms>`
      select id as product_id, name, name_ar, credits, validity_days, price_qar from products
      where lower(${anyId}) in (id::text, store_id)`,
  )
  return terms
}

/** What a store id stood for when she paid. If it was out of use by then, what it last stood for. */
export async function findTermsWhenPaid(
  db: Db,
  storeId: string,
  paidAt: Date,
): Promise<ProductTerms | undefined> {
  const versions = await rowsOf(
    db,
    sql<ProductTerms & { endedAt: Date | null }>`
      select product_id, name, name_ar, credits, validity_days, price_qar, ended_at, id as edit
      from former_terms where store_id = ${storeId}
      union all
      select id, name, name_ar, credits, validity_days, price_qar, null, null
      from products where store_id = ${storeId}
      order by edit nulls last`,
  )
  return versions.find(({ endedAt }) => !endedAt || endedAt > paidAt) ?? versions.at(-1)
}
