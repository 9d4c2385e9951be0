import { type BookingFacts, type BookingObstacle, entryObstacle } from './booking'
import { cancelPhase } from './cancellation'
import { payingLot } from './credits'
import type { Instant } from './time'

/** An entry lasts until the start or, if she chose so, only while she could cancel for free. */
export function isStillWaiting(
  entry: { onlyWhileRefundable: boolean },
  ride: { cancelBy: Instant; startsAt: Instant },
  now: Instant,
): boolean {
  const phase = cancelPhase(ride, now)
  return phase === 'free' || (phase === 'late' && !entry.onlyWhileRefundable)
}

/** A clash or a full diary may clear before a bike does, so neither keeps her from waiting. */
export function joinObstacle(
  facts: Omit<BookingFacts, 'bike'>,
  now: Instant,
): BookingObstacle | null {
  const obstacle = entryObstacle(facts, now)
  return obstacle === 'overlapping_booking' || obstacle === 'booking_limit' ? null : obstacle
}

/** Why a promotion at `now` would skip this rider, or null if it would book her. */
export function findPromotionObstacle(
  facts: Omit<BookingFacts, 'bike'>,
  now: Instant,
): BookingObstacle | 'no_credit' | null {
  const lot = payingLot(facts.lots, facts.session.startsAt, now)
  return entryObstacle(facts, now) ?? (lot ? null : 'no_credit')
}

/** The facts, with the shorter window that her entry may carry. */
export function underEntryWindow<Facts extends { cancelWindowHours: number }>(
  facts: Facts,
  entry: { cancelWindowHours: number | null },
): Facts {
  const cancelWindowHours = Math.min(facts.cancelWindowHours, entry.cancelWindowHours ?? Infinity)
  return { ...facts, cancelWindowHours }
}
