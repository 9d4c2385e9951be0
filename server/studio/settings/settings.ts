import type { ParsedInput } from '@nabda/core/contract'
import type { StudioInfo, Waiver } from '@nabda/core/contract/account'
import { readCurrentWaiver, readStudioInfo } from '../../account/queries'
import type { Call } from '../../context'
import { answerOnce } from '../../db/answerOnce'
import { Refusal } from '../../refusal'
import { logStaffAction } from '../staffLog'

export function changeSettings(
  call: Call,
  { body }: ParsedInput<'changeSettings'>,
): Promise<StudioInfo> {
  if (Object.keys(body).length === 0) return readStudioInfo(call.db)
  return answerOnce(call, {}, async (unit) => {
    await unit.db.updateTable('settings').set(body).execute()
    await logStaffAction(unit, call.actor.id, 'settings_changed')
    unit.changes.studio = true
    return readStudioInfo(unit.db)
  })
}

/** Of two staff who replace the same version at once, the primary key lets one through. */
export function publishWaiver(call: Call, { body }: ParsedInput<'publishWaiver'>): Promise<Waiver> {
  const { text, textAr, replaces } = body
  return answerOnce(call, {}, async (unit) => {
    const current = await readCurrentWaiver(unit.db)
    if (current.version !== replaces) throw new Refusal('waiver_outdated')
    if (current.text === text && current.textAr === textAr) throw new Refusal('waiver_unchanged')
    const waiver = { version: replaces + 1, text, textAr }
    await unit.db
      .insertInto('waivers')
      .values({ ...waiver, createdAt: unit.now })
      .execute()
    await logStaffAction(unit, call.actor.id, 'waiver_published', { amount: waiver.version })
    unit.changes.studio = true
    return waiver
  })
}
