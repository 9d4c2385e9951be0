import type { StaffAction } from '@nabda/core/contract/studio/staffActions'
import type { StaffLogEntry } from '@nabda/core/contract/studio/staffLog'
import { type RawBuilder, sql } from 'kysely'
import { jsonObjectFrom } from 'kysely/helpers/postgres'
import { isoOf, rowsOf } from '../../db/fragments'
import type { Db } from '../../db/tables'
import { formatUserName } from './sharedQueries'

type EntryFilter = { actions: StaffAction[]; beforeId: number; limit: number }

// The log stores the English name. The Arabic one is available until that name is edited.
const ARABIC_SUBJECT = sql`case
  when log.action in ('sale_recorded', 'sale_refunded', 'product_saved')
    then (select max(name_ar) from products where name = log.subject)
  when log.action in ('instructor_saved', 'instructor_removed', 'instructor_swapped')
    then (select max(name_ar) from instructors where name = log.subject)
  end`

const CLASS_JSON = jsonObjectFrom(sql`(
  select c.id, c.type, c.type_ar as "typeAr", ${sql.raw(isoOf('c.starts_at'))} as "startsAt"
  from classes c where c.id = log.class_id)`)

function selectAccountJson(idColumn: string): RawBuilder<unknown> {
  return jsonObjectFrom(
    sql`(select u.id, ${formatUserName('u')} as name from users u where u.id = ${sql.ref(idColumn)})`,
  )
}

/**
 * Merges the newest rows of each action from the `staff_log_action` index. The action is matched as
 * a range because, given an equality, the planner scans the whole primary key for a rare action.
 */
export function readStaffLogEntries(
  db: Db,
  { actions, beforeId, limit }: EntryFilter,
): Promise<StaffLogEntry[]> {
  return rowsOf(
    db,
    sql<StaffLogEntry>`
      select log.id::text, log.action, ${sql.raw(isoOf('log.created_at'))} as created_at,
        ${selectAccountJson('log.actor_id')} as actor, ${selectAccountJson('log.rider_id')} as rider,
        ${CLASS_JSON} as class, coalesce(log.subject, '') as subject,
        coalesce(${ARABIC_SUBJECT}, '') as subject_ar, log.amount, log.note
      from unnest(${actions}::text[]) as selected(action) cross join lateral (
        select * from staff_log
        where action >= selected.action and (action, id) < (selected.action, ${beforeId})
        order by action desc, id desc limit ${limit}) log
      order by log.id desc limit ${limit}`,
  )
}
