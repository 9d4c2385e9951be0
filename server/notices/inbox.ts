import type { ParsedInput } from '@nabda/core/contract'
import type { InboxPage } from '@nabda/core/contract/notices'
import type { Call } from '../context'
import { answerOnce } from '../db/answerOnce'
import { isAnyOf } from '../db/fragments'
import { countUnreadNotices, readNotices } from './queries'

const PAGE_SIZE = 30

export async function listNotices({ db, actor, clock }: Call, after?: string): Promise<InboxPage> {
  const now = clock.now()
  const [rows, unread] = await Promise.all([
    readNotices(db, actor.id, { after, limit: PAGE_SIZE + 1, now }),
    countUnreadNotices(db, actor.id, now),
  ])
  const notifications = rows.slice(0, PAGE_SIZE)
  const cursor = rows.length > PAGE_SIZE ? (notifications.at(-1)?.id ?? null) : null
  return { notifications, unread, cursor }
}

export function markNoticesRead(
  call: Call,
  { body }: ParsedInput<'markNoticesRead'>,
): Promise<void> {
  const { ids, upToId } = body
  const userId = call.actor.id
  return answerOnce(call, { riderIds: [userId] }, async ({ db, now }) => {
    let update = db
      .updateTable('notifications')
      .set({ readAt: now })
      .where('userId', '=', userId)
      .where('readAt', 'is', null)
    if (ids) update = update.where(isAnyOf('id', ids))
    if (upToId) {
      const maxSerial = db
        .selectFrom('notifications')
        .select('serial')
        .where('id', '=', upToId)
        .where('userId', '=', userId)
      update = update.where('serial', '<=', maxSerial)
    }
    await update.execute()
  })
}
