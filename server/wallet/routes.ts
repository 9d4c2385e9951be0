import type { walletRoutes } from '@nabda/core/contract/wallet'
import { balanceOf, inSpendingOrder, isTrialAvailable } from '@nabda/core/rules/credits'
import type { Area } from '../area'
import { readMeans } from '../credits/queries'

export const walletArea: Area<typeof walletRoutes> = {
  handlers: {
    readWallet: async ({ db, actor, clock }) => {
      const means = await readMeans(db, actor.id, clock.now())
      const lots = inSpendingOrder(means.lots)
      return {
        balance: balanceOf(lots, clock.now()),
        trialAvailable: isTrialAvailable(means),
        membershipEndsAt: lots.findLast((lot) => lot.unlimited)?.expiresAt ?? null,
        lots: lots.map((lot) => ({ ...lot, total: lot.remaining })),
      }
    },
  },
}
