import { expect, test } from 'vitest'
import { enqueueJob } from '../../server/jobs/enqueue'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio({ worker: true })
const POLL_OPTIONS = { timeout: 20_000 }

async function countJobs(label: string) {
  const { rowCount } = await studio.ctx.pool.query(
    `select from graphile_worker._private_jobs where payload ->> 'label' = $1`,
    [label],
  )
  return rowCount
}

test('jobs keep running after the database fails while a finished job is released', async () => {
  await studio.ctx.pool.query(`
    create function fail_release() returns trigger language plpgsql
      as $$ begin raise exception 'injected failure'; end $$;
    create trigger fail_release before delete on graphile_worker._private_jobs
      for each row when (old.payload ->> 'label' = 'first') execute function fail_release()`)
  await enqueueJob(studio.db, 'expireLots', { label: 'first' })
  await expect.poll(() => studio.logs.join(''), POLL_OPTIONS).toContain('job runner stopped')

  await enqueueJob(studio.db, 'expireLots', { label: 'second' })

  await expect.poll(() => countJobs('second'), POLL_OPTIONS).toBe(0)
})
