import type { Context } from '../context'
import { isAnyOf } from '../db/fragments'
import { transact, type Unit } from '../db/transact'
import { queueMail } from '../mail/queue'
import type { PushSender } from '../notices/pushSender'

async function hasAnyLeft({ db }: Unit, riderIds: string[]): Promise<boolean> {
  const departed = await db
    .selectFrom('users')
    .select('id')
    .where(isAnyOf('id', riderIds))
    .where('deletedAt', 'is not', null)
    .execute()
  return departed.length > 0
}

/** Push with no vendor: her inbox, the live connection that announces the commit, and e-mail. */
export function createStudioPushSender(ctx: Omit<Context, 'pushSender'>): PushSender {
  return {
    register: async (pushToken, sessionId) => {
      await ctx.db.updateTable('sessions').set({ pushToken }).where('id', '=', sessionId).execute()
    },

    send: (userId, _title, _body, { writeLetter, link, texts, ...details }) => {
      const riderIds = [userId, details.aboutUserId ?? userId]
      return transact(ctx, { riderIds }, async (unit) => {
        // The rider it names is locked against her deletion, and is not to learn that it arrived.
        unit.changes.riderIds = new Set([userId])
        if (await hasAnyLeft(unit, riderIds)) return
        const added = await unit.db
          .insertInto('notifications')
          .values({ ...details, userId, texts: JSON.stringify(texts), link: JSON.stringify(link) })
          .onConflict((conflict) => conflict.column('id').doNothing())
          .returning('id')
          .executeTakeFirst()
        if (added && writeLetter) await queueMail(unit, userId, writeLetter)
      })
    },
  }
}
