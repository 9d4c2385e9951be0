import { MINUTE } from '@nabda/core/rules/time'
import { beforeAll, expect, test } from 'vitest'
import { RIDERS_PER_BATCH } from '../../server/studio/imports/preview'
import { createClient } from '../support/client'
import { buildCsv, buildLargeCsv, holdSignUp } from '../support/imports'
import { sharedStudio } from '../support/sharedStudio'

const ROW_COUNT = RIDERS_PER_BATCH * 2 + 100

const studio = sharedStudio()
let staff
beforeAll(async () => void (staff = await studio.addRider({ role: 'staff' })))

const buildCommit = (body) => ({ body, query: { commit: 'true' } })

async function readTotals(domain: string) {
  const { rows } = await studio.ctx.pool.query(
    `select count(distinct u.id) as riders, sum(l.remaining) as credits
     from users u left join credit_lots l on l.user_id = u.id where u.email like '%@' || $1`,
    [domain],
  )
  return rows[0]
}

async function readLastLogEntry() {
  return studio.db.selectFrom('staffLog').selectAll().orderBy('id', 'desc').executeTakeFirst()
}

/** Starts an import, and resolves once its second batch is waiting for an uncommitted sign-up. */
async function startBlockedImport(domain: string) {
  const input = buildCommit(buildLargeCsv(ROW_COUNT, domain))
  const signUp = await holdSignUp(studio, `rider${RIDERS_PER_BATCH}@${domain}`)
  const response = staff.attempt('importRiders', input)
  await expect.poll(signUp.findBlockedPid, { timeout: 30_000 }).toBeDefined()
  return { input, signUp, response }
}

async function interruptImport(domain: string) {
  const { input, signUp, response } = await startBlockedImport(domain)
  await studio.ctx.pool.query('select pg_terminate_backend($1)', [await signUp.findBlockedPid()])
  expect((await response).status).toBe(503)
  await signUp.finish('rollback')
  return input
}

test('two runs at once, on two servers and in opposite orders, import each rider once', async () => {
  const file = buildLargeCsv(ROW_COUNT, 'concurrent.example')
  const [header, ...rows] = file.toString().split('\n')
  const otherServer = createClient((await studio.addServer()).url, staff.token)
  await Promise.all([
    staff.call('importRiders', buildCommit(file)),
    otherServer.call('importRiders', buildCommit(file)),
    otherServer.call('importRiders', buildCommit(buildCsv(header, ...rows.toReversed()))),
  ])
  const expected = { riders: ROW_COUNT, credits: ROW_COUNT * 2 }
  expect(await readTotals('concurrent.example')).toEqual(expected)
})

test('a rider who signs up during the import gets her credits on that account', async () => {
  const { signUp, response } = await startBlockedImport('signup.example')
  await signUp.finish('commit')
  expect((await response).body.totals).toMatchObject({ created: ROW_COUNT - 1, updated: 1 })
  expect(await readTotals('signup.example')).toEqual({ riders: ROW_COUNT, credits: ROW_COUNT * 2 })
})

test('repeating an interrupted run adds exactly the missing riders', async () => {
  const { totals } = await staff.call('importRiders', await interruptImport('resumed.example'))
  expect(totals).toMatchObject({ unchanged: RIDERS_PER_BATCH })
  expect(await readTotals('resumed.example')).toEqual({ riders: ROW_COUNT, credits: ROW_COUNT * 2 })
})

test('the staff log has one entry for all the batches of a run', async () => {
  await staff.call('importRiders', buildCommit(buildLargeCsv(ROW_COUNT, 'logged.example')))
  const expected = { action: 'riders_imported', actorId: staff.id, amount: ROW_COUNT }
  expect(await readLastLogEntry()).toMatchObject(expected)
})

test('the staff log counts the riders that an interrupted run saved', async () => {
  await interruptImport('interrupted.example')
  expect(await readLastLogEntry()).toMatchObject({ amount: RIDERS_PER_BATCH })
})

test('any server reports the progress of a running import', async () => {
  const otherServer = createClient((await studio.addServer()).url, staff.token)
  const { signUp, response } = await startBlockedImport('progress.example')
  const { progress } = await otherServer.call('readImportProgress')
  await signUp.finish('rollback')
  await response
  expect(progress).toEqual({ processedCount: RIDERS_PER_BATCH, totalCount: ROW_COUNT })
})

test('a finished import has no progress', async () => {
  await staff.call('importRiders', buildCommit(buildLargeCsv(3, 'finished.example')))
  expect(await staff.call('readImportProgress')).toEqual({ progress: null })
})

test('a run that has saved no progress for a minute is not reported', async () => {
  const { signUp, response } = await startBlockedImport('stale.example')
  studio.clock.advance(MINUTE)
  const { progress } = await staff.call('readImportProgress')
  await signUp.finish('rollback')
  await response
  expect(progress).toBeNull()
})

test('20,000 rows are imported', async () => {
  await staff.call('importRiders', buildCommit(buildLargeCsv(20_000, 'large.example')))
  expect(await readTotals('large.example')).toEqual({ riders: 20_000, credits: 40_000 })
})
