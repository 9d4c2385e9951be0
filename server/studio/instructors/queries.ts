import type { Instructor } from '@nabda/core/contract/studio/instructors'
import { sql } from 'kysely'
import { rowsOf } from '../../db/fragments'
import type { Db } from '../../db/tables'
import type { Reader } from '../../db/transact'
import { found } from '../../refusal'

export function readInstructors({ db, now }: Reader): Promise<Instructor[]> {
  return rowsOf(
    db,
    sql<Instructor>`
      select i.id, i.user_id, u.email, i.name, i.name_ar, i.bio, i.bio_ar, i.photo_url,
        count(c.id) as coming_classes
      from instructors i
      left join users u on u.id = i.user_id
      left join classes c on c.instructor_id = i.id and c.status = 'scheduled' and c.starts_at > ${now}
      where i.retired_at is null
      group by i.id, u.email order by lower(i.name), i.id`,
  )
}

export async function readInstructor(reader: Reader, id: string): Promise<Instructor> {
  return found((await readInstructors(reader)).find((instructor) => instructor.id === id))
}

/** The account that she is linked to, and the one with this address. */
export async function readAccountIds(
  db: Db,
  link: { instructorId?: string; email?: string | null },
): Promise<string[]> {
  const accounts = await rowsOf(
    db,
    sql<{ id: string }>`
      select id from users where email = ${link.email ?? null}
        or id = (select user_id from instructors where id = ${link.instructorId ?? null})`,
  )
  return accounts.map(({ id }) => id)
}
