import type { Reply } from '@nabda/core/contract'
import type { User, UserChanges } from '@nabda/core/contract/account'
import { isProfileComplete } from '@nabda/core/rules/eligibility'
import { studioDateOf } from '@nabda/core/rules/time'
import type { Call } from '../context'
import { answerOnce } from '../db/answerOnce'
import { badField, Refusal } from '../refusal'
import { readCurrentWaiver, readRoomsWithBikes, readUser } from './queries'

export function showProfile({ db, actor }: Call): Promise<User> {
  return readUser(db, actor.id)
}

export function validateBirthDate(dob: string | undefined, now: Date): void {
  if (dob && dob > studioDateOf(now)) throw badField('dob', 'in_the_future')
}

export function updateProfile(call: Call, changes: UserChanges): Promise<User> {
  const { id } = call.actor
  return answerOnce(call, { riderIds: [id] }, async ({ db, now }) => {
    validateBirthDate(changes.dob, now)
    const before = await readUser(db, id)
    const { setUpAt } = await db
      .selectFrom('users')
      .select('setUpAt')
      .where('id', '=', id)
      .executeTakeFirstOrThrow()
    const after = { ...before, ...changes }
    if (setUpAt && after.dob !== before.dob) throw new Refusal('dob_locked', undefined, 'dob')
    await db
      .updateTable('users')
      .set({
        ...changes,
        ...('shareBookings' in changes && { sharingDecided: true }),
        setUpAt: setUpAt ?? (isProfileComplete(after) ? now : null),
      })
      .where('id', '=', id)
      .execute()
    return after
  })
}

export async function listBikeChoices({ db }: Call): Promise<Reply<'listBikeChoices'>> {
  return { rooms: await readRoomsWithBikes(db) }
}

export function acceptWaiver(call: Call, version: number): Promise<User> {
  const { id } = call.actor
  return answerOnce(call, { riderIds: [id] }, async ({ db, now }) => {
    if (version !== (await readCurrentWaiver(db)).version) throw new Refusal('waiver_outdated')
    await db
      .updateTable('users')
      .set({ waiverVersion: version, waiverAcceptedAt: now })
      .where('id', '=', id)
      .where('waiverVersion', 'is distinct from', version)
      .execute()
    return readUser(db, id)
  })
}
