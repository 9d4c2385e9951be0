import type { ImportReport, ImportTotals } from '@nabda/core/contract/studio/imports'
import type { RiderPlan } from '@nabda/core/rules/imports/plan'
import { UNLIMITED } from '@nabda/core/rules/orders'
import type { ClientList } from './clientList'

function sumChanges(plans: RiderPlan[]): Omit<ImportTotals, 'skippedRows'> {
  const totals = {
    created: 0,
    updated: 0,
    unchanged: 0,
    credits: 0,
    memberships: 0,
    undatedLots: 0,
  }
  for (const { change } of plans) {
    if (!change) continue
    totals[change.outcome] += 1
    for (const { credits, usesDefaultExpiry } of change.newLots) {
      if (credits === UNLIMITED) totals.memberships += 1
      else totals.credits += credits
      if (usesDefaultExpiry) totals.undatedLots += 1
    }
  }
  return totals
}

function compareRows(a: { row: number }, b: { row: number }): number {
  return a.row - b.row
}

export function buildReport(list: ClientList, plans: RiderPlan[]): ImportReport {
  const problems = [...list.problems, ...plans.flatMap((plan) => plan.problems)].sort(compareRows)
  const skippedRows = new Set(problems.filter(({ skipped }) => skipped).map(({ row }) => row))
  return {
    riders: plans.flatMap((plan) => plan.entries).sort(compareRows),
    problems,
    totals: { ...sumChanges(plans), skippedRows: skippedRows.size },
    columns: list.columns,
    ambiguousDate: list.ambiguousDate,
    defaultExpiresOn: list.dates.defaultExpiresOn,
  }
}
