import type { StaleTopic } from '@nabda/core/contract/live'
import type { Changes, Context } from '../context'
import type { Db } from '../db/tables'
import { readClassStates } from './classStates'
import { dismiss, type Phone, tell } from './phones'
import { readSessionViews, type SessionView } from './queries'

/** Even an empty message says that something happened, so she gets none for what she cannot see. */
function staleTopics(phone: Phone, view: SessionView, changes: Changes): StaleTopic[] {
  if (changes.studio) return ['everything']
  const topics: StaleTopic[] = []
  if (changes.riderIds.has(phone.actor.id)) topics.push('mine')
  if (view.friendsMark !== phone.view?.friendsMark) topics.push('friends')
  if (view.inboxMark !== phone.view?.inboxMark) topics.push('inbox')
  const seesRiders = view.role === 'staff' && changes.riderIds.size > 0
  if (seesRiders || (view.role !== 'rider' && changes.classIds.size > 0)) topics.push('desk')
  return topics
}

/** Tells each phone what of its own is stale, and closes those whose session has ended. */
export async function relayPersonal(
  ctx: Context,
  phones: Phone[],
  changes: Changes,
): Promise<void> {
  if (phones.length === 0) return
  const unchecked = phones.filter((phone) => changes.studio || phone.needsCheck)
  const riderIds = new Set([...changes.riderIds, ...unchecked.map((phone) => phone.actor.id)])
  const rows = await readSessionViews(ctx.db, {
    sessionIds: phones.map((phone) => phone.actor.sessionId),
    riderIds: [...riderIds],
    now: ctx.clock.now(),
  })
  const views = new Map(rows.map((view) => [view.sessionId, view]))
  for (const phone of unchecked) phone.needsCheck = false

  for (const phone of phones) {
    const { id, sessionId } = phone.actor
    const view = views.get(sessionId) ?? (riderIds.has(id) ? null : phone.view)
    if (!view) {
      dismiss(phone.socket, 'signedOut')
      continue
    }
    const topics = staleTopics(phone, view, changes)
    if (!phone.view) tell([phone], { type: 'ready' })
    else if (topics.length > 0) tell([phone], { type: 'stale', topics })
    phone.view = view
  }
}

/** Reads the classes once, however many phones there are, and not at all for none. */
export async function relayClasses(db: Db, phones: Phone[], changes: Changes): Promise<void> {
  const ready = phones.filter((phone) => phone.view)
  if (ready.length === 0 || changes.classIds.size === 0) return
  tell(ready, { type: 'classes', classes: await readClassStates(db, [...changes.classIds]) })
}
