import type { FoundRider, RiderGroup } from '@nabda/core/contract/studio/riders'
import { type RawBuilder, sql } from 'kysely'
import { type SpendableLot, spendableLots } from '../../credits/queries'
import { rowsOf } from '../../db/fragments'
import type { Db } from '../../db/tables'

const GROUPS: Record<RiderGroup, RawBuilder<boolean>> = {
  all: sql`true`,
  team: sql`role <> 'rider'`,
  deactivated: sql`deactivated_at is not null`,
}

// Escaped after folding, which can turn a full-width sign into one of LIKE's own.
function contains(word: string): RawBuilder<boolean> {
  return sql`search_text like
    '%' || regexp_replace(fold_for_search(${word}), '[%_!]', '!\\&', 'g') || '%' escape '!'`
}

type Search = { words: string[]; group: RiderGroup; offset: number; limit: number }
type Match = Omit<FoundRider, 'balance' | 'member'> & { lots: SpendableLot[] }

/** Those with a name or address that starts with the first word come first, then by name. */
export function readMatches(db: Db, search: Search, now: Date): Promise<Match[]> {
  const { words, group, offset, limit } = search
  const order = sql`strpos(search_text, (select ' ' || fold_for_search(${words[0] ?? ''}))) = 0,
    first_name is null, search_text collate "C", id`
  return rowsOf(
    db,
    sql<Match>`
      select id, role, email, first_name, last_name, phone,
        deactivated_at is not null as deactivated, ${spendableLots(now)} as lots
      from (
        select id, role, email, first_name, last_name, phone, deactivated_at, search_text from users
        where deleted_at is null and ${sql.join([GROUPS[group], ...words.map(contains)], sql` and `)}
        order by ${order} offset ${offset} limit ${sql.lit(limit)}
      ) u order by ${order}`,
  )
}
