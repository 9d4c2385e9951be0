import type { InboxPage } from '@nabda/core/contract/notices'
import type { Call } from '../context'
import { answerOnce } from '../db/answerOnce'
import { isAnyOf } from '../db/fragments'
import { countUnread, readNotices } from './queries'

const PAGE_SIZE = 30

export async function listNotices({ db, actor }: Call, after?: string): Promise<InboxPage> {
  const [rows, unread] = await Promise.all([
    readNotices(db, actor.id, { after, limit: PAGE_SIZE + 1 }),
    countUnread(db, actor.id),
  ])
  const notifications = rows.slice(0, PAGE_SIZE)
  const cursor = rows.length > PAGE_SIZE ? (notifications.at(-1)?.id ?? null) : null
  return { notifications, unread, cursor }
}

export function markNoticesRead(call: Call, ids?: string[]): Promise<void> {
  return answerOnce(call, { riderIds: [call.actor.id] }, async ({ db, now }) => {
    const unread = db
      .updateTable('notifications')
      .set({ readAt: now })
      .where('userId', '=', call.actor.id)
      .where('readAt', 'is', null)
    await (ids ? unread.where(isAnyOf('id', ids)) : unread).execute()
  })
}
