import type { ImportReport } from '@nabda/core/contract/studio/imports'
import type { ImportDates } from '@nabda/core/rules/imports/lotPlan'
import type { RowGroup } from '@nabda/core/rules/imports/ownership'
import { planRider, type RiderPlan } from '@nabda/core/rules/imports/plan'
import { keyedHash } from '../../auth/hashes'
import type { Context } from '../../context'
import { iterateBatches } from './batches'
import type { ClientList } from './clientList'
import { readAccounts, readDeletedIndexes } from './queries'
import { buildReport } from './report'

export const RIDERS_PER_BATCH = 500

export async function planBatch(
  ctx: Pick<Context, 'db' | 'env'>,
  groups: RowGroup[],
  dates: ImportDates,
): Promise<RiderPlan[]> {
  const emails = groups.map((group) => group.email)
  const emailHashes = emails.map((email) => keyedHash(ctx, email))
  const accounts = await readAccounts(ctx.db, emails)
  const deletedIndexes = await readDeletedIndexes(ctx.db, emailHashes)
  // Deletion wins over a newer account, or a second run would restore a written-off balance.
  return groups.map((group, index) =>
    planRider(group, deletedIndexes.has(index) ? 'deleted' : accounts.get(group.email), dates),
  )
}

export async function previewImport(ctx: Context, list: ClientList): Promise<ImportReport> {
  const plans: RiderPlan[] = []
  for await (const groups of iterateBatches(list.groups, RIDERS_PER_BATCH)) {
    plans.push(...(await planBatch(ctx, groups, list.dates)))
  }
  return buildReport(list, plans)
}
