import { expiryAfterReturn, inSpendingOrder, isExpired, type Lot, purchaseExpiry } from './credits'
import { divideAmount, isSameAmount, type Money, multiplyAmount, percentBelow } from './money'
import { type Instant, isBefore, studioDateOf, studioDaysBetween } from './time'

/** A membership's `credits`. */
export const UNLIMITED = -1

/** A store may never say that it refused a pending payment, so "Processing" ends by itself. */
export const PENDING_DAYS = 3

export type Terms = { credits: number; validityDays: number; priceQar: string }

/** Several packs add up their credits, and several memberships their days. */
export function termsFor({ credits, validityDays, priceQar }: Terms, quantity: number): Terms {
  const unlimited = credits === UNLIMITED
  return {
    credits: unlimited ? credits : credits * quantity,
    validityDays: unlimited ? validityDays * quantity : validityDays,
    priceQar: multiplyAmount(priceQar, quantity),
  }
}

/** A membership is reckoned at a ride every other day. */
export function pricePerRide({ credits, validityDays, priceQar }: Terms): string {
  return divideAmount(priceQar, credits === UNLIMITED ? Math.ceil(validityDays / 2) : credits)
}

/** What a pack saves on as many of the cheapest single ride, rounded down. */
export function savingPercent(pack: Terms, onSale: Terms[]): number {
  const singles = onSale.filter((terms) => terms.credits === 1)
  if (pack.credits <= 1 || singles.length === 0) return 0
  const savings = singles.map(({ priceQar }) =>
    percentBelow(pack.priceQar, multiplyAmount(priceQar, pack.credits)),
  )
  return Math.min(...savings)
}

export function amountPaid(order: { amountQar: string; charged: Money | null }): Money {
  return order.charged ?? { amount: order.amountQar, currency: 'QAR' }
}

export function isShopPrice(charged: Money, priceQar: string): boolean {
  return charged.currency === 'QAR' && isSameAmount(charged.amount, priceQar)
}

/** When something bought now would end. */
export function expiryOfTerms(terms: Omit<Terms, 'priceQar'>, held: Lot[], now: Instant): Date {
  return purchaseExpiry({ ...terms, unlimited: terms.credits === UNLIMITED }, held, now)
}

/** 0 on a lot's last day. */
export function daysLeft(lot: Pick<Lot, 'expiresAt'>, now: Instant): number {
  return studioDaysBetween(studioDateOf(now), studioDateOf(lot.expiresAt))
}

/** `validityDays` is its order's, and null for a lot that was not bought. */
export type HeldLot = Lot & { validityDays: number | null }

/**
 * Given the lots that she keeps after a refund, the memberships that must end sooner because they
 * were waiting behind the refunded one. Each still has all of its own days.
 */
export function shortenedMemberships<L extends HeldLot>(kept: L[], now: Instant): L[] {
  const chain: L[] = []
  for (const lot of inSpendingOrder(kept).filter((each) => each.unlimited)) {
    const { validityDays } = lot
    const latest = validityDays && purchaseExpiry({ unlimited: true, validityDays }, chain, now)
    chain.push(latest && isBefore(latest, lot.expiresAt) ? { ...lot, expiresAt: latest } : lot)
  }
  return chain.filter((lot) => !kept.includes(lot))
}

/** A reversed refund gives back the days that the lot had left when it was voided. */
export function expiryAfterReversal(
  lot: Lot & { validityDays: number; voidedAt: Instant },
  held: Lot[],
  now: Instant,
): Date {
  if (isExpired(lot, lot.voidedAt)) {
    return lot.remaining > 0 ? expiryAfterReturn(lot, 'studio', now) : new Date(lot.expiresAt)
  }
  const validityDays = Math.min(daysLeft(lot, lot.voidedAt), lot.validityDays)
  return purchaseExpiry({ unlimited: lot.unlimited, validityDays }, held, now)
}
