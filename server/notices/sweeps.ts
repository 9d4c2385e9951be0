import { REMINDER_LEAD } from '@nabda/core/rules/reminders'
import { addMillis, addStudioDays, DAY, endOfStudioDay, studioDateOf } from '@nabda/core/rules/time'
import type { Context } from '../context'
import { transact } from '../db/transact'
import { queueNotices } from './queue'
import { claimLotsExpiring, claimRidesStarting } from './sweepQueries'

const EXPIRY_WARNING_DAYS = 3
const NOTICE_LIFETIME = 90 * DAY

/** A sweep reads bookings as they stand, so a cancel, a move or a new time has nothing to undo. */
export function sendReminders(ctx: Context): Promise<void> {
  return transact(ctx, {}, async (unit) => {
    const rides = await claimRidesStarting(unit.db, unit.now, addMillis(unit.now, REMINDER_LEAD))
    await queueNotices(
      unit,
      rides.map(({ userId, ...ride }) => ({ userId, event: { kind: 'reminder', ...ride } })),
    )
  })
}

export function warnOfExpiry(ctx: Context): Promise<void> {
  return transact(ctx, {}, async (unit) => {
    const until = endOfStudioDay(addStudioDays(studioDateOf(unit.now), EXPIRY_WARNING_DAYS))
    const lots = await claimLotsExpiring(unit.db, unit.now, until)
    await queueNotices(
      unit,
      lots.map(({ userId, ...lot }) => ({ userId, event: { kind: 'credits_expiring', ...lot } })),
    )
  })
}

export async function pruneNotices({ db, clock }: Context): Promise<void> {
  const oldest = addMillis(clock.now(), -NOTICE_LIFETIME)
  for (const table of ['notifications', 'noticeOutbox', 'mailOutbox'] as const) {
    await db.deleteFrom(table).where('createdAt', '<', oldest).execute()
  }
  await db.deleteFrom('noticeMarks').where('dueAt', '<', addMillis(clock.now(), -DAY)).execute()
}
