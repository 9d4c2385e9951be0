import type { Locks } from '../db/locks'
import type { Db } from '../db/tables'
import type { FindLocks, Unit } from '../db/transact'
import { Refusal } from '../refusal'

async function activeStaffIds(db: Db): Promise<string[]> {
  const staff = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'staff')
    .where('deactivatedAt', 'is', null)
    .execute()
  return staff.map((member) => member.id)
}

/** Adds all staff to the locks if she is one, so that two cannot each leave the other as the last. */
export function withFellowStaff(riderId: string, wanted: Locks | FindLocks): FindLocks {
  return async (db, now) => {
    const locks = typeof wanted === 'function' ? await wanted(db, now) : wanted
    const staffIds = await activeStaffIds(db)
    const fellows = staffIds.includes(riderId) ? staffIds : []
    return { ...locks, riderIds: [riderId, ...fellows, ...(locks.riderIds ?? [])] }
  }
}

export async function isLastStaff(db: Db, riderId: string): Promise<boolean> {
  const staffIds = await activeStaffIds(db)
  return staffIds.length === 1 && staffIds[0] === riderId
}

/** Call it before demoting, deactivating or deleting her. Needs `withFellowStaff`. */
export async function refuseLastStaff(unit: Unit, riderId: string): Promise<void> {
  if (await isLastStaff(unit.db, riderId)) throw new Refusal('last_staff')
}
