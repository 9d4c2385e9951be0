import { price } from '@nabda/core/contract/products'
import { deskSale } from '@nabda/core/contract/studio/sales'
import type { z } from 'zod'

/** `amountQar` is always sent, so that the recorded amount is the one that staff confirmed. */
export const saleSchema = deskSale.extend({ amountQar: price })
export type Sale = z.output<typeof saleSchema>
