import type { Unit } from '../db/transact'
import { enqueueJob } from '../jobs/enqueue'
import type { NoticeEvent } from './events'
import { addToOutbox } from './queries'

export type QueuedNotice = { userId: string; event: NoticeEvent; aboutUserId?: string }

/** Queued in the transaction that causes them, and sent after it commits. */
export async function queueNotices(unit: Unit, notices: QueuedNotice[]): Promise<void> {
  if (notices.length === 0) return
  await addToOutbox(unit.db, notices, unit.now)
  await enqueueJob(unit.db, 'deliverNotices')
}
