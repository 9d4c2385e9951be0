import type { Notice, NoticeSettings } from '@nabda/core/contract/notices'
import type { Db } from '../db/tables'
import type { Unit } from '../db/transact'
import { readNotices } from './queries'
import { readNoticeSettings } from './settings'

type NoticeExport = {
  notices: Pick<Notice, 'title' | 'body' | 'createdAt'>[]
  noticeSettings: NoticeSettings
}

export async function exportNotices(db: Db, userId: string, now: Date): Promise<NoticeExport> {
  const notices = await readNotices(db, userId, { now })
  return {
    notices: notices.map(({ title, body, createdAt }) => ({ title, body, createdAt })),
    noticeSettings: await readNoticeSettings(db, userId),
  }
}

/** For a deletion, with her row locked: her notices and mail, and those of others that name her. */
export async function eraseNotices({ db }: Unit, userId: string): Promise<void> {
  for (const table of ['noticeOutbox', 'notifications'] as const) {
    await db
      .deleteFrom(table)
      .where((row) => row('userId', '=', userId).or('aboutUserId', '=', userId))
      .execute()
  }
  await db.deleteFrom('mailOutbox').where('userId', '=', userId).execute()
  await db.deleteFrom('noticeSettings').where('userId', '=', userId).execute()
}
