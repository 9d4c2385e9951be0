import { createProblem, type ImportProblem } from '../../contract/studio/importProblems'
import { UNLIMITED } from '../orders'
import type { StudioDate } from '../time'
import type { ParsedLot } from './lots'
import type { RowGroup } from './ownership'
import type { ParsedRow } from './rows'

export type DatedLot = { credits: number; expiresOn: StudioDate }
export type NewLot = DatedLot & { usesDefaultExpiry: boolean }

export type ImportDates = { today: StudioDate; defaultExpiresOn: StudioDate }

type ListedLot = { parsed: ParsedRow; lot: ParsedLot }

type LotPlan = { newLots: NewLot[]; reportedLots: ListedLot[]; problems: ImportProblem[] }

const NO_LOT: ParsedLot = { credits: 0, expiresOn: null }

function isMembership(lot: ParsedLot): boolean {
  return lot.credits === UNLIMITED
}

function buildLotKey({ credits, expiresOn }: ParsedLot): string {
  return `${credits} ${expiresOn}`
}

/** Pairs each lot of an earlier import with a listed one: by its date, or else one with no date. */
function matchImportedLots(lots: ParsedLot[], importedLots: DatedLot[]): Map<ParsedLot, DatedLot> {
  const unmatchedLots = new Map<string, ParsedLot[]>(lots.map((lot) => [buildLotKey(lot), []]))
  for (const lot of lots) unmatchedLots.get(buildLotKey(lot))?.push(lot)
  const takeLot = (lot: ParsedLot): ParsedLot | undefined =>
    unmatchedLots.get(buildLotKey(lot))?.shift()

  const matches = new Map<ParsedLot, DatedLot>()
  for (const imported of importedLots) {
    const match = takeLot(imported) ?? takeLot({ ...imported, expiresOn: null })
    if (match) matches.set(match, imported)
  }
  return matches
}

/**
 * Credits are imported once for each rider, and so are memberships. A later list that differs may
 * show the same pack after more rides, so it is reported and not added.
 */
export function planLots(
  { email, rows }: RowGroup,
  importedLots: DatedLot[],
  { today, defaultExpiresOn }: ImportDates,
): LotPlan {
  const plan: LotPlan = { newLots: [], reportedLots: [], problems: [] }
  const listedLots = rows.flatMap((parsed) => parsed.lots)
  const matches = matchImportedLots(listedLots, importedLots)
  for (const parsed of rows) {
    if (parsed.lots.length === 0) plan.reportedLots.push({ parsed, lot: NO_LOT })
    for (const lot of parsed.lots) {
      const { credits, expiresOn } = lot
      const match = matches.get(lot)
      if (match) {
        plan.reportedLots.push({ parsed, lot: match })
      } else if (expiresOn && expiresOn < today) {
        plan.problems.push(createProblem(parsed.row, 'credits_expired', expiresOn))
        plan.reportedLots.push({ parsed, lot: NO_LOT })
      } else if (importedLots.some((imported) => isMembership(imported) === isMembership(lot))) {
        plan.problems.push(createProblem(parsed.row, 'already_imported', email))
      } else {
        const datedLot = { credits, expiresOn: expiresOn ?? defaultExpiresOn }
        plan.newLots.push({ ...datedLot, usesDefaultExpiry: !expiresOn })
        plan.reportedLots.push({ parsed, lot: datedLot })
      }
    }
  }
  return plan
}
