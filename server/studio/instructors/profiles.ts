import type { ParsedInput, Reply } from '@nabda/core/contract'
import type { Role } from '@nabda/core/contract/account'
import type { Instructor } from '@nabda/core/contract/studio/instructors'
import { ensureAccount } from '../../auth/accounts'
import type { Call } from '../../context'
import type { FindLocks, Unit } from '../../db/transact'
import { Refusal } from '../../refusal'
import { commit, timetableLocks } from '../schedule/change'
import { logStaffAction } from '../staffLog'
import { storePortrait } from './photos'
import { readAccountIds, readInstructor, readInstructors } from './queries'

function withAccounts(link: { instructorId?: string; email?: string | null }): FindLocks {
  return async (db, now) => ({
    ...(await timetableLocks()(db, now)),
    riderIds: await readAccountIds(db, link),
  })
}

/** Moves the instructor role from her old account to the new one. Staff stay staff. */
async function linkAccount(
  call: Call,
  unit: Unit,
  instructor: Pick<Instructor, 'id' | 'userId'>,
  email: string | null,
): Promise<void> {
  const userId = email && (await ensureAccount(call, unit, email))
  if (userId === instructor.userId) return
  await unit.db.updateTable('instructors').set({ userId }).where('id', '=', instructor.id).execute()

  const changeRole = async (riderId: string, from: Role, to: Role): Promise<void> => {
    const changed = await unit.db
      .updateTable('users')
      .set({ role: to })
      .where('id', '=', riderId)
      .where('role', '=', from)
      .returning('id')
      .executeTakeFirst()
    if (changed) await logStaffAction(unit, call.actor.id, 'role_set', { riderId, subject: to })
  }
  if (instructor.userId) await changeRole(instructor.userId, 'instructor', 'rider')
  if (userId) await changeRole(userId, 'rider', 'instructor')
}

export async function listInstructors({ db, clock }: Call): Promise<Reply<'listInstructors'>> {
  return { instructors: await readInstructors({ db, now: clock.now() }) }
}

export function createInstructor(
  call: Call,
  { body: { email = null, ...profile } }: ParsedInput<'createInstructor'>,
): Promise<Instructor> {
  return commit(call, {
    locks: withAccounts({ email }),
    apply: async (unit) => {
      const made = await unit.db
        .insertInto('instructors')
        .values(profile)
        .returning(['id', 'userId'])
        .executeTakeFirstOrThrow()
      await linkAccount(call, unit, made, email)
      await logStaffAction(unit, call.actor.id, 'instructor_saved', { subject: profile.name })
      return readInstructor(unit, made.id)
    },
  })
}

export function editInstructor(
  call: Call,
  { params: { id }, body: { email, ...edited } }: ParsedInput<'editInstructor'>,
): Promise<Instructor> {
  return commit(call, {
    locks: withAccounts({ instructorId: id, email }),
    apply: async (unit) => {
      const instructor = await readInstructor(unit, id)
      const profile = { name: instructor.name, ...edited }
      await unit.db.updateTable('instructors').set(profile).where('id', '=', id).execute()
      if (email !== undefined) await linkAccount(call, unit, instructor, email)
      await logStaffAction(unit, call.actor.id, 'instructor_saved', { subject: profile.name })
      return readInstructor(unit, id)
    },
  })
}

/** Her photo and her role go with her. */
export function retireInstructor(
  call: Call,
  { params: { id } }: ParsedInput<'retireInstructor'>,
): Promise<void> {
  return commit(call, {
    locks: withAccounts({ instructorId: id }),
    apply: async (unit) => {
      const { db, now } = unit
      const instructor = await readInstructor(unit, id)
      if (instructor.comingClasses > 0) throw new Refusal('instructor_has_classes')
      await linkAccount(call, unit, instructor, null)
      await storePortrait(db, id, null)
      await db.updateTable('instructors').set({ retiredAt: now }).where('id', '=', id).execute()
      await logStaffAction(unit, call.actor.id, 'instructor_removed', { subject: instructor.name })
    },
  })
}
