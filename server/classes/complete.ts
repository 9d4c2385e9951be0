import { capacityAt } from '@nabda/core/rules/room'
import type { Context } from '../context'
import { transact } from '../db/transact'
import { readEndedClasses, readSeating } from './queries'

/** Freezes the capacity of each class that has ended. Attendance is left to staff. */
export async function completeClasses(ctx: Context): Promise<void> {
  const ended = await readEndedClasses(ctx.db, ctx.clock.now())
  for (const { id } of ended) {
    await transact(ctx, { classIds: [id] }, async ({ db, now }) => {
      const seating = await readSeating(db, id)
      // A bike that broke during the class still counts if someone rode it.
      const bikes = seating.bikes.map((bike) =>
        bike.riderId ? { ...bike, inService: true } : bike,
      )
      await db
        .updateTable('classes')
        .set({ status: 'completed', finalCapacity: capacityAt(bikes, seating.class.startsAt) })
        .where('id', '=', id)
        .where('status', '=', 'scheduled')
        .where('endsAt', '<=', now)
        .execute()
    })
  }
}
