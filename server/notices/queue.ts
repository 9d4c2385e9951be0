import type { Unit } from '../db/transact'
import type { NoticeEvent } from './events'

export type QueuedNotice = { userId: string; event: NoticeEvent; aboutUserId?: string }

/** Queued in the transaction that causes them, and sent after it commits. */
export async function queueNotices(unit: Unit, notices: QueuedNotice[]): Promise<void> {
  if (notices.length === 0) return
  const rows = notices.map((notice) => ({
    ...notice,
    event: JSON.stringify(notice.event),
    createdAt: unit.now,
  }))
  await unit.db.insertInto('noticeOutbox').values(rows).execute()
}
