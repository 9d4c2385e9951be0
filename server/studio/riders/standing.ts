import type { ParsedInput } from '@nabda/core/contract'
import type { RiderRecord } from '@nabda/core/contract/studio/riders'
import { refuseLastStaff, withFellowStaff } from '../../account/lastStaff'
import { keyedHash } from '../../auth/hashes'
import { endAllSessions } from '../../auth/sessions'
import { riderWithHerClasses, withdrawRider } from '../../bookings/release'
import type { Call } from '../../context'
import { answerOnce } from '../../db/answerOnce'
import { logStaffAction } from '../staffLog'
import { readRecord } from './record'

export function deactivateRider(
  call: Call,
  { params, body }: ParsedInput<'deactivateRider'>,
): Promise<RiderRecord> {
  const riderId = params.id
  const actorId = call.actor.id
  return answerOnce(call, withFellowStaff(riderId, riderWithHerClasses(riderId)), async (unit) => {
    const before = await readRecord(unit.db, riderId)
    if (before.deactivatedAt) return before
    await refuseLastStaff(unit, riderId)
    await unit.db
      .updateTable('users')
      .set({ deactivatedAt: unit.now, deactivationReason: body.reason })
      .where('id', '=', riderId)
      .execute()
    await endAllSessions(unit, riderId)
    await withdrawRider(unit, riderId, { reason: 'deactivated', actorId })
    await logStaffAction(unit, actorId, 'rider_deactivated', { riderId, note: body.reason })
    return readRecord(unit.db, riderId)
  })
}

export function reactivateRider(
  call: Call,
  { params }: ParsedInput<'reactivateRider'>,
): Promise<RiderRecord> {
  const riderId = params.id
  return answerOnce(call, { riderIds: [riderId] }, async (unit) => {
    const before = await readRecord(unit.db, riderId)
    if (!before.deactivatedAt) return before
    const lifted = { deactivatedAt: null, deactivationReason: null }
    await unit.db.updateTable('users').set(lifted).where('id', '=', riderId).execute()
    // One inherited from a deleted account would otherwise fall on her next account too.
    await unit.db
      .updateTable('departedAddresses')
      .set({ deactivated: false })
      .where('emailHash', '=', keyedHash(call, before.email))
      .execute()
    await logStaffAction(unit, call.actor.id, 'rider_reactivated', { riderId })
    return { ...before, ...lifted }
  })
}

export function setRole(
  call: Call,
  { params, body }: ParsedInput<'setRole'>,
): Promise<RiderRecord> {
  const riderId = params.id
  const { role } = body
  return answerOnce(call, withFellowStaff(riderId, {}), async (unit) => {
    const before = await readRecord(unit.db, riderId)
    if (before.role === role) return before
    await refuseLastStaff(unit, riderId)
    await unit.db.updateTable('users').set({ role }).where('id', '=', riderId).execute()
    if (role === 'rider') {
      // A remaining link would make saving the same e-mail address on the instructor a no-op.
      await unit.db
        .updateTable('instructors')
        .set({ userId: null })
        .where('userId', '=', riderId)
        .execute()
    }
    await logStaffAction(unit, call.actor.id, 'role_set', { riderId, subject: role })
    return { ...before, role }
  })
}
