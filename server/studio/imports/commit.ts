import { randomUUID } from 'node:crypto'
import type { ImportProgress, ImportReport } from '@nabda/core/contract/studio/imports'
import type { ImportDates } from '@nabda/core/rules/imports/lotPlan'
import type { RowGroup } from '@nabda/core/rules/imports/ownership'
import type { RiderChange, RiderPlan } from '@nabda/core/rules/imports/plan'
import { sql } from 'kysely'
import pg from 'pg'
import { newFriendCode } from '../../auth/accounts'
import type { Context } from '../../context'
import { type FindLocks, transact } from '../../db/transact'
import { iterateBatches } from './batches'
import type { ClientList } from './clientList'
import { planBatch, RIDERS_PER_BATCH } from './preview'
import { deleteProgress, saveProgress } from './progress'
import {
  type AccountChange,
  addToLogEntry,
  readAccountIds,
  refreshStatistics,
  writeChanges,
} from './queries'
import { buildReport } from './report'

const UNIQUE_VIOLATION = '23505'
const MAX_BATCH_ATTEMPTS = 5
const STATISTICS_GROWTH_FACTOR = 4

type Batch = {
  groups: RowGroup[]
  dates: ImportDates
  actorId: string | null
  logEntryId: number | null
}

type BatchResult = { plans: RiderPlan[]; logEntryId: number | null }

/** A new address has no row to lock, so the batches of concurrent runs take an advisory lock. */
function findBatchLocks(groups: RowGroup[]): FindLocks {
  const emails = groups.map((group) => group.email)
  return async (db) => {
    await sql`select pg_advisory_xact_lock(hashtext('nabda rider import'))`.execute(db)
    return { riderIds: await readAccountIds(db, emails) }
  }
}

function assignIdentifiers(change: RiderChange): AccountChange {
  if (change.accountId) return { ...change, accountId: change.accountId, friendCode: null }
  return { ...change, accountId: randomUUID(), friendCode: newFriendCode() }
}

async function commitBatch(ctx: Context, batch: Batch, attempt = 1): Promise<BatchResult> {
  const { groups, dates, actorId, logEntryId } = batch
  try {
    return await transact(ctx, findBatchLocks(groups), async (unit) => {
      const plans = await planBatch({ db: unit.db, env: ctx.env }, groups, dates)
      const changes = plans
        .flatMap((plan) => plan.change ?? [])
        .filter((change) => change.outcome !== 'unchanged')
      unit.changes.riderIds = new Set(changes.flatMap((change) => change.accountId ?? []))
      if (changes.length === 0) return { plans, logEntryId }

      await writeChanges(unit, changes.map(assignIdentifiers), actorId)
      const addition = { actorId, riderCount: changes.length }
      return { plans, logEntryId: await addToLogEntry(unit, logEntryId, addition) }
    })
  } catch (error) {
    // A rider signed up between the read and the insert, or a random friend code was in use.
    const isConflict = error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION
    if (!isConflict || attempt === MAX_BATCH_ATTEMPTS) throw error
    return commitBatch(ctx, batch, attempt + 1)
  }
}

/**
 * Each batch is its own transaction, so no rider is locked for long. All of a rider's rows are in
 * one batch, so repeating an interrupted run adds exactly the riders that are missing.
 */
export async function commitImport(
  ctx: Context,
  list: ClientList,
  actorId: string | null,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportReport> {
  const runId = randomUUID()
  const totalCount = list.groups.length
  const plans: RiderPlan[] = []
  let logEntryId: number | null = null
  let nextRefreshCount = RIDERS_PER_BATCH
  try {
    await saveProgress(ctx, runId, { processedCount: 0, totalCount })
    for await (const groups of iterateBatches(list.groups, RIDERS_PER_BATCH)) {
      const result = await commitBatch(ctx, { groups, dates: list.dates, actorId, logEntryId })
      plans.push(...result.plans)
      logEntryId = result.logEntryId
      if (plans.length >= nextRefreshCount) {
        await refreshStatistics(ctx.db)
        nextRefreshCount *= STATISTICS_GROWTH_FACTOR
      }
      const progress = { processedCount: plans.length, totalCount }
      await saveProgress(ctx, runId, progress)
      onProgress?.(progress)
    }
  } finally {
    await deleteProgress(ctx, runId)
  }
  return buildReport(list, plans)
}
