import { z } from 'zod'
import { id, timestamp } from './fields'
import { route } from './route'

const creditLot = z.object({
  id,
  unlimited: z.boolean(),
  total: z.int(),
  remaining: z.int(),
  expiresAt: timestamp,
})

const wallet = z.object({
  balance: z.int(),
  trialAvailable: z.boolean(),
  membershipEndsAt: timestamp.nullable(),
  lots: z.array(creditLot),
})
export type Wallet = z.infer<typeof wallet>

export const walletRoutes = {
  readWallet: route({
    method: 'GET',
    path: '/wallet',
    access: 'rider',
    summary: 'Her balance and lots',
    reply: wallet,
  }),
}
