import type { Unit } from '../db/transact'

/** For a deletion, with her row locked: her notices and mail, and those of others that name her. */
export async function eraseNotices({ db }: Unit, userId: string): Promise<void> {
  // The outbox goes first: that waits for a notice which is moving into an inbox at this moment.
  for (const table of ['noticeOutbox', 'notifications'] as const) {
    await db
      .deleteFrom(table)
      .where((row) => row('userId', '=', userId).or('aboutUserId', '=', userId))
      .execute()
  }
  await db.deleteFrom('mailOutbox').where('userId', '=', userId).execute()
  await db.deleteFrom('noticeSettings').where('userId', '=', userId).execute()
}
