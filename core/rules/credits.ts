import {
  addStudioDays,
  endOfStudioDay,
  type Instant,
  isBefore,
  studioDateOf,
  toMillis,
} from './time'

const RETURN_GRACE_DAYS = 7
export const COMPLIMENTARY_VALIDITY_DAYS = 30

/** A membership is `unlimited`, and its `remaining` is always 0. */
export type Lot = { id: string; unlimited: boolean; remaining: number; expiresAt: Instant }

export function isExpired(lot: Pick<Lot, 'expiresAt'>, now: Instant): boolean {
  return isBefore(lot.expiresAt, now)
}

export function balanceOf(lots: Lot[], now: Instant): number {
  return lots.reduce((sum, lot) => (isExpired(lot, now) ? sum : sum + lot.remaining), 0)
}

/** The close of the studio day that is `days` after `from`. */
export function expiryAfter(from: Instant, days: number): Date {
  return endOfStudioDay(addStudioDays(studioDateOf(from), days))
}

/** A membership bought while another runs starts counting at that one's end. */
export function purchaseExpiry(
  bought: { unlimited: boolean; validityDays: number },
  held: Lot[],
  now: Instant,
): Date {
  const running = bought.unlimited ? held.filter((lot) => lot.unlimited) : []
  const from = Math.max(toMillis(now), ...running.map((lot) => toMillis(lot.expiresAt)))
  return expiryAfter(from, bought.validityDays)
}

/** Earliest expiry first; a membership wins a tie. */
export function inSpendingOrder<L extends Lot>(lots: L[]): L[] {
  return [...lots].sort(
    (a, b) =>
      toMillis(a.expiresAt) - toMillis(b.expiresAt) || Number(b.unlimited) - Number(a.unlimited),
  )
}

/** Credits must be unexpired now. A membership must also last until the class starts. */
export function payingLot(lots: Lot[], startsAt: Instant, now: Instant): Lot | undefined {
  return inSpendingOrder(lots).find(
    (lot) =>
      !isExpired(lot, now) && (lot.unlimited ? !isExpired(lot, startsAt) : lot.remaining > 0),
  )
}

export function getPaymentKind(lot: Lot): 'credit' | 'membership' {
  return lot.unlimited ? 'membership' : 'credit'
}

/**
 * A lot's expiry once a credit is back in it. Her own cancel leaves an unexpired lot alone, or
 * booking and cancelling would keep a pack alive for ever.
 */
export function expiryAfterReturn(lot: Lot, cause: 'rider' | 'studio', now: Instant): Date {
  const grace = expiryAfter(now, RETURN_GRACE_DAYS)
  return isExpired(lot, cause === 'studio' ? grace : now) ? grace : new Date(lot.expiresAt)
}

export type TrialStanding = { trialUsed: boolean; hasEverPaid: boolean }

export function isTrialAvailable(rider: TrialStanding): boolean {
  return !rider.trialUsed && !rider.hasEverPaid
}
