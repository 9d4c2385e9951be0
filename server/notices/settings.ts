import { defaultNoticeSettings, type NoticeSettings } from '@nabda/core/contract/notices'
import type { Call } from '../context'
import { answerOnce } from '../db/answerOnce'
import type { Db } from '../db/tables'

export async function readNoticeSettings(db: Db, userId: string): Promise<NoticeSettings> {
  const saved = await db
    .selectFrom('noticeSettings')
    .select(['reminders', 'expiry', 'friends'])
    .where('userId', '=', userId)
    .executeTakeFirst()
  return saved ?? defaultNoticeSettings
}

export function updateNoticeSettings(
  call: Call,
  changes: Partial<NoticeSettings>,
): Promise<NoticeSettings> {
  const userId = call.actor.id
  return answerOnce(call, { riderIds: [userId] }, async ({ db }) => {
    const settings = { ...(await readNoticeSettings(db, userId)), ...changes }
    await db
      .insertInto('noticeSettings')
      .values({ ...settings, userId })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(settings))
      .execute()
    return settings
  })
}
