import {
  type RoomWithBikes,
  studioInfo,
  type StudioInfo,
  user,
  type User,
  type Waiver,
} from '@nabda/core/contract/account'
import { toIso } from '@nabda/core/rules/time'
import { sql } from 'kysely'
import { rowsOf } from '../db/fragments'
import type { Db } from '../db/tables'
import { found } from '../refusal'

/** Over `users u`. */
export const WAIVER_CURRENT = `u.waiver_version is not distinct from (select max(version) from waivers)`

const userColumns = user.omit({ waiverCurrent: true }).keyof().options

export async function readUser(db: Db, id: string): Promise<User> {
  const row = found(
    await db
      .selectFrom('users as u')
      .select(userColumns)
      .select(sql.raw<boolean>(WAIVER_CURRENT).as('waiverCurrent'))
      .where('id', '=', id)
      .where('deletedAt', 'is', null)
      .$narrowType<{ email: string; friendCode: string }>()
      .executeTakeFirst(),
  )
  return {
    ...row,
    createdAt: toIso(row.createdAt),
    waiverAcceptedAt: row.waiverAcceptedAt && toIso(row.waiverAcceptedAt),
  }
}

export function readRoomsWithBikes(db: Db): Promise<RoomWithBikes[]> {
  return rowsOf(
    db,
    sql<RoomWithBikes>`
      select r.id, r.name, r.cols, r.rows, r.markers, json_agg(json_build_object(
        'id', k.id, 'number', k.number, 'x', k.x, 'y', k.y, 'feature', k.feature
      ) order by k.number) as bikes
      from rooms r join bikes k on k.room_id = r.id and k.retired_at is null
      where r.retired_at is null
      group by r.id order by count(*) desc, r.name`,
  )
}

export function readCurrentWaiver(db: Db): Promise<Waiver> {
  return db
    .selectFrom('waivers')
    .select(['version', 'text', 'textAr'])
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow()
}

export function readStudioInfo(db: Db): Promise<StudioInfo> {
  return db.selectFrom('settings').select(studioInfo.keyof().options).executeTakeFirstOrThrow()
}
