import type { ParsedInput, Reply } from '@nabda/core/contract'
import type { TaughtClass, TaughtRoster } from '@nabda/core/contract/studio/teaching'
import { endOf, isBefore } from '@nabda/core/rules/time'
import { readSeating } from '../../classes/queries'
import type { Call } from '../../context'
import { answerOnce } from '../../db/answerOnce'
import type { Db } from '../../db/tables'
import { found, Refusal } from '../../refusal'
import { logStaffAction } from '../staffLog'
import { floorOf } from './roster'
import { readTaughtClasses, readTaughtRiders } from './teachingQueries'

async function readOwnClass(db: Db, userId: string, classId: string): Promise<TaughtClass> {
  return found((await readTaughtClasses(db, userId, { classId }))[0])
}

export async function listTaughtClasses(
  { db, actor }: Call,
  { query }: ParsedInput<'listTaughtClasses'>,
): Promise<Reply<'listTaughtClasses'>> {
  const [instructor, classes] = await Promise.all([
    db.selectFrom('instructors').select('id').where('userId', '=', actor.id).executeTakeFirst(),
    readTaughtClasses(db, actor.id, query),
  ])
  return { linked: instructor !== undefined, classes }
}

export async function readTaughtRoster(
  { db, actor }: Call,
  { params }: ParsedInput<'readTaughtRoster'>,
): Promise<TaughtRoster> {
  const session = await readOwnClass(db, actor.id, params.id)
  const [seating, riders] = await Promise.all([
    readSeating(db, session.id),
    readTaughtRiders(db, session.id),
  ])
  return { ...floorOf(seating), class: session, riders }
}

export function editPlaylist(
  call: Call,
  { params, body }: ParsedInput<'editPlaylist'>,
): Promise<TaughtClass> {
  const classId = params.id
  return answerOnce(call, { classIds: [classId] }, async (unit) => {
    const session = await readOwnClass(unit.db, call.actor.id, classId)
    if (session.status === 'cancelled') throw new Refusal('class_cancelled')
    if (!isBefore(unit.now, endOf(session))) throw new Refusal('class_is_over')
    await unit.db.updateTable('classes').set(body).where('id', '=', classId).execute()
    await logStaffAction(unit, call.actor.id, 'playlist_edited', { classId })
    unit.changes.studio = true
    return { ...session, ...body }
  })
}
