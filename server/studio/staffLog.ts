import type { StaffAction } from '@nabda/core/contract/studio/staffActions'
import type { Unit } from '../db/transact'

type Details = {
  riderId?: string
  classId?: string
  /** The name of a room, product, instructor, role or export. Never a rider's. */
  subject?: string
  /** A count, a number of credits or a bike's number. */
  amount?: number
  /** What staff typed. It is blanked when the rider deletes her account. */
  note?: string
}

export async function logStaffAction(
  unit: Unit,
  actorId: string | null,
  action: StaffAction,
  details: Details = {},
): Promise<void> {
  await unit.db
    .insertInto('staffLog')
    .values({ ...details, actorId, action, createdAt: unit.now })
    .execute()
}
