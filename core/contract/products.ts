import { z } from 'zod'
import { parsePrice } from '../rules/money'
import { UNLIMITED } from '../rules/orders'
import { id, line, optionalLine, problem, typed, wholeNumber } from './fields'

export const productKind = z.enum(['single', 'pack', 'membership'])
export type ProductKind = z.infer<typeof productKind>

export const decimal = z.string().regex(/^\d+\.\d{2,3}$/)

export const product = z
  .object({
    id,
    name: z.string(),
    nameAr: z.string(),
    kind: productKind,
    credits: z.int().describe('-1 is unlimited'),
    priceQar: decimal,
    validityDays: z.int(),
    active: z.boolean(),
    storeId: z
      .string()
      .nullable()
      .describe('Its id in every store. Null if only the desk sells it'),
  })
  .meta({ id: 'Product' })
export type Product = z.infer<typeof product>

/** From 0.01 to 999,999.99. */
export const price = typed
  .transform(parsePrice)
  .pipe(z.string(problem('bad_price')).regex(/^(?!0\.00)\d{1,6}\./, problem('out_of_range')))

/** What both the App Store and Google Play accept. */
const storeId = typed
  .max(100, problem('too_long'))
  .regex(/^([a-z\d][a-z\d_.]*)?$/, problem('bad_characters'))
  .transform((value) => value || null)

export const productFields = z.object({
  name: line(60),
  nameAr: optionalLine(60).optional(),
  kind: productKind,
  credits: wholeNumber(UNLIMITED, 500),
  priceQar: price,
  validityDays: wholeNumber(1, 1095),
  storeId: storeId.nullable().optional().describe('Left out of a new product, one is made up'),
})

/** The credits of each kind that has no choice of them. */
export const fixedCredits: Partial<Record<ProductKind, number>> = {
  single: 1,
  membership: UNLIMITED,
}

export function creditsSuitKind({ kind, credits }: Pick<Product, 'kind' | 'credits'>): boolean {
  return kind === 'pack' ? credits > 0 : credits === fixedCredits[kind]
}

export const newProduct = productFields.refine(creditsSuitKind, {
  path: ['credits'],
  ...problem('out_of_range'),
})
export type NewProduct = z.output<typeof newProduct>

/** What a new studio is offered, for staff to price. */
export const starterProducts = [
  {
    name: 'Single ride',
    nameAr: 'جولة واحدة',
    kind: 'single',
    credits: 1,
    validityDays: 30,
    storeId: 'single_ride',
  },
  {
    name: '5-pack',
    nameAr: 'باقة 5 جولات',
    kind: 'pack',
    credits: 5,
    validityDays: 60,
    storeId: 'pack_5',
  },
  {
    name: '10-pack',
    nameAr: 'باقة 10 جولات',
    kind: 'pack',
    credits: 10,
    validityDays: 90,
    storeId: 'pack_10',
  },
  {
    name: 'Monthly membership',
    nameAr: 'عضوية شهرية',
    kind: 'membership',
    credits: UNLIMITED,
    validityDays: 30,
    storeId: 'membership_monthly',
  },
] as const satisfies Omit<NewProduct, 'priceQar'>[]
