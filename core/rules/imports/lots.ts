import { createProblem, type ImportProblem } from '../../contract/studio/importProblems'
import type { DateOrder, ImportField } from '../../contract/studio/imports'
import { UNLIMITED } from '../orders'
import type { StudioDate } from '../time'
import { meansNoExpiry, parseDateReadings } from './dates'
import { mentionsUnlimited, parseCredits } from './numbers'

/** One row's cells by field: empty where the cell is blank, absent where the file has no column. */
export type RowValues = Partial<Record<ImportField, string>>

/** `credits` is UNLIMITED for a membership. */
export type ParsedLot = { credits: number; expiresOn: StudioDate | null }

type LotCells = { credits: number; dateCell: string }

/**
 * Some systems put a pack's date under "Membership Expiry", so that column alone proves no
 * membership. It does where the credits have a date column of their own and no plan is named.
 */
function selectLotCells(values: RowValues, credits: number | 'unlimited'): LotCells[] {
  const { expiry, membership = '', membershipExpiry = '' } = values
  const membershipLot = { credits: UNLIMITED, dateCell: membershipExpiry || (expiry ?? '') }
  if (credits === 'unlimited') return [membershipLot]

  const hasUnlimitedPlan = mentionsUnlimited(membership)
  const hasOwnDate = expiry !== undefined && membershipExpiry !== ''
  if (hasOwnDate && (hasUnlimitedPlan || !membership)) {
    return credits > 0 ? [{ credits, dateCell: expiry }, membershipLot] : [membershipLot]
  }
  if (credits > 0) return [{ credits, dateCell: expiry || membershipExpiry }]
  // With no date, the plan's name may be that of a membership which ended long ago.
  return hasUnlimitedPlan && membershipLot.dateCell ? [membershipLot] : []
}

export function parseLots(
  row: number,
  values: RowValues,
  dateOrder: DateOrder | null,
): { lots: ParsedLot[]; problem?: ImportProblem } {
  const credits = values.credits ? parseCredits(values.credits) : 0
  if (credits === null) {
    return { lots: [], problem: createProblem(row, 'credits_invalid', values.credits) }
  }
  if (credits !== 'unlimited' && credits < 0) {
    return { lots: [], problem: createProblem(row, 'credits_negative', values.credits) }
  }

  const lots: ParsedLot[] = []
  for (const { dateCell, ...lot } of selectLotCells(values, credits)) {
    if (dateCell === '' || meansNoExpiry(dateCell)) {
      lots.push({ ...lot, expiresOn: null })
      continue
    }
    const readings = parseDateReadings(dateCell)
    const { dmy, mdy } = readings
    if (!dateOrder && dmy && mdy && dmy !== mdy) {
      return { lots: [], problem: createProblem(row, 'date_ambiguous', dateCell) }
    }
    const expiresOn = dateOrder ? readings[dateOrder] : (dmy ?? mdy)
    if (!expiresOn) return { lots: [], problem: createProblem(row, 'date_invalid', dateCell) }
    lots.push({ ...lot, expiresOn })
  }

  const planCell = values.membership || values.expiry || values.membershipExpiry
  if (lots.length === 0 && !values.credits && planCell) {
    return { lots, problem: createProblem(row, 'credits_missing', planCell) }
  }
  return { lots }
}
