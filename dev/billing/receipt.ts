import { z } from 'zod'

export const STAND_IN = 'stand_in'

const PREFIX = 'stand-in:'

const purchase = z.object({
  id: z.guid(),
  storeId: z.string().regex(/^[\w.]+$/),
  accountTag: z.guid(),
})
export type StandInPurchase = z.infer<typeof purchase>

export function writeReceipt({ id, storeId, accountTag }: StandInPurchase): string {
  return `${PREFIX}${id}:${storeId}:${accountTag}`
}

export function readReceipt(receipt: string): StandInPurchase | undefined {
  if (!receipt.startsWith(PREFIX)) return undefined
  const [id, storeId, accountTag] = receipt.slice(PREFIX.length).split(':')
  return purchase.safeParse({ id, storeId, accountTag }).data
}
