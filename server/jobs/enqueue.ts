import { sql } from 'kysely'
import type { Db } from '../db/tables'

/** Inside a transaction, the job exists only if that commits. Payloads hold ids, nothing personal. */
export async function enqueueJob(db: Db, name: string, payload: object = {}): Promise<void> {
  await sql`select from graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`.execute(
    db,
  )
}
