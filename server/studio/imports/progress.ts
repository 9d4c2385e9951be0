import type { ImportProgress } from '@nabda/core/contract/studio/imports'
import { addMillis } from '@nabda/core/rules/time'
import { sql } from 'kysely'
import type { Context } from '../../context'
import { rowsOf } from '../../db/fragments'

// A run saves its progress after every batch. One that has not for this long lost its process.
const STALE_AFTER_MS = 30_000

function getStaleCutoff({ clock }: Context): Date {
  return addMillis(clock.now(), -STALE_AFTER_MS)
}

export async function saveProgress(
  { db, clock }: Context,
  runId: string,
  progress: ImportProgress,
): Promise<void> {
  const values = { ...progress, updatedAt: clock.now() }
  await db
    .insertInto('importRuns')
    .values({ id: runId, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute()
}

/** Also deletes the rows of runs that lost their process. */
export async function deleteProgress(ctx: Context, runId: string): Promise<void> {
  await sql`
    delete from import_runs where id = ${runId} or updated_at < ${getStaleCutoff(ctx)}
  `.execute(ctx.db)
}

export async function readProgress(ctx: Context): Promise<ImportProgress | null> {
  const [progress] = await rowsOf(
    ctx.db,
    sql<ImportProgress>`
      select sum(processed_count) as processed_count, sum(total_count) as total_count
      from import_runs where updated_at >= ${getStaleCutoff(ctx)} having count(*) > 0`,
  )
  return progress ?? null
}
