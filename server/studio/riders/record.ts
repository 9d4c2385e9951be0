import type { ParsedInput } from '@nabda/core/contract'
import { riderRecord, type RiderRecord } from '@nabda/core/contract/studio/riders'
import { isProfileComplete } from '@nabda/core/rules/eligibility'
import { toIso } from '@nabda/core/rules/time'
import { validateBirthDate } from '../../account/profile'
import { readUser } from '../../account/queries'
import type { Call } from '../../context'
import { answerOnce } from '../../db/answerOnce'
import type { Db } from '../../db/tables'
import { logStaffAction } from '../staffLog'

/** Refuses an account that is missing or deleted. */
export async function readRecord(db: Db, id: string): Promise<RiderRecord> {
  const user = await readUser(db, id)
  const { deactivatedAt, deactivationReason } = await db
    .selectFrom('users')
    .select(['deactivatedAt', 'deactivationReason'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow()
  // Parsing drops the fields that are hers alone.
  return riderRecord.parse({
    ...user,
    deactivatedAt: deactivatedAt && toIso(deactivatedAt),
    deactivationReason,
  })
}

export function correctRider(
  call: Call,
  { params, body }: ParsedInput<'correctRider'>,
): Promise<RiderRecord> {
  const riderId = params.id
  return answerOnce(call, { riderIds: [riderId] }, async (unit) => {
    const { db, now } = unit
    const corrected = { ...(await readRecord(db, riderId)), ...body }
    validateBirthDate(body.dob, now)
    const setUpAt = isProfileComplete(corrected) ? now : null
    await db
      .updateTable('users')
      .set((eb) => ({ ...body, setUpAt: eb.fn.coalesce('setUpAt', eb.val(setUpAt)) }))
      .where('id', '=', riderId)
      .execute()
    await logStaffAction(unit, call.actor.id, 'rider_edited', { riderId })
    return corrected
  })
}
