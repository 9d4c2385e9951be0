import type { BookingLists, PastPage } from '@nabda/core/contract/bookings'
import { sql } from 'kysely'
import type { Context } from '../context'
import { isActive } from '../db/fragments'
import { PAGE_QUERY_LIMIT, toPage } from '../db/paging'
import { listWaitlistEntries } from '../waitlist/entries'
import { readBookings, readRideTotals } from './queries'

export async function listPast(ctx: Context, userId: string, after?: string): Promise<PastPage> {
  const beyondCursor = after
    ? sql`and (b.ends_at, b.id) <
        (select ends_at, id from bookings where id = ${after} and user_id = ${userId})`
    : sql``
  const rows = await readBookings(
    ctx.db,
    sql`b.user_id = ${userId} and (b.ends_at <= ${ctx.clock.now()} or not ${isActive('b')})
      ${beyondCursor} order by b.ends_at desc, b.id desc limit ${sql.lit(PAGE_QUERY_LIMIT)}`,
  )
  const { items, cursor } = toPage(rows)
  return { past: items, pastCursor: cursor }
}

export async function listBookings(ctx: Context, userId: string): Promise<BookingLists> {
  const { db } = ctx
  const now = ctx.clock.now()
  const [upcoming, waitlist, pastPage, totals] = await Promise.all([
    readBookings(
      db,
      sql`b.user_id = ${userId} and b.ends_at > ${now} and ${isActive('b')} order by b.ends_at`,
    ),
    listWaitlistEntries({ db, now }, userId),
    listPast(ctx, userId),
    readRideTotals(db, userId, now),
  ])
  return { upcoming, waitlist, ...pastPage, totals }
}
