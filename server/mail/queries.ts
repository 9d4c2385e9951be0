import type { Language } from '@nabda/core/contract/account'
import { sql } from 'kysely'
import { rowsOf } from '../db/fragments'
import type { Db } from '../db/tables'
import type { Letter } from './letter'

const LONGEST_WAIT_MINUTES = 15

export type DueMail = {
  id: string
  email: string | null
  language: Language
  letter: Letter
  tries: number
}

/**
 * Leases the longest-overdue mail by advancing its `next_try_at`, which is also its retry time if
 * this attempt fails. Each rider's mail is FIFO, so a promotion never follows its cancellation.
 */
export async function takeDueMail(db: Db, now: Date): Promise<DueMail | undefined> {
  const [mail] = await rowsOf(
    db,
    sql<DueMail>`
      update mail_outbox m
      set tries = tries + 1,
        next_try_at = ${now}::timestamptz
          + make_interval(mins => least(tries + 1, ${LONGEST_WAIT_MINUTES}))
      from users u
      where u.id = m.user_id and m.id = (
        select id from mail_outbox due
        where next_try_at <= ${now} and not exists (
          select from mail_outbox earlier
          where earlier.user_id = due.user_id and earlier.serial < due.serial
            and not earlier.is_rejected)
        order by next_try_at, serial limit 1 for update skip locked
      )
      returning m.id, u.email, m.language, m.letter, m.tries`,
  )
  return mail
}

export async function markMailRejected(db: Db, mailId: string): Promise<void> {
  await db.updateTable('mailOutbox').set({ isRejected: true }).where('id', '=', mailId).execute()
}
