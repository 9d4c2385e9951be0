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
 * Takes the mail that has waited longest, and sets its next try before this one begins. So no other
 * process takes it meanwhile, and it comes round again if this one fails or is killed.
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
        select id from mail_outbox where next_try_at <= ${now}
        order by next_try_at, serial limit 1 for update skip locked
      )
      returning m.id, u.email, m.language, m.letter, m.tries`,
  )
  return mail
}
