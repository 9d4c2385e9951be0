import type { ParsedInput } from '@nabda/core/contract'
import type { InboxPage } from '@nabda/core/contract/notices'
import type { Call } from '../context'
import { answerOnce } from '../db/answerOnce'
import { isAnyOf } from '../db/fragments'
import { PAGE_QUERY_LIMIT, toPage } from '../db/paging'
import { countUnreadNotices, readNotices } from './queries'

export async function listNotices({ db, actor, clock }: Call, after?: string): Promise<InboxPage> {
  const now = clock.now()
  const [rows, unread] = await Promise.all([
    readNotices(db, actor.id, { after, limit: PAGE_QUERY_LIMIT, now }),
    countUnreadNotices(db, actor.id, now),
  ])
  const { items, cursor } = toPage(rows)
  return { notifications: items, unread, cursor }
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
