import type { Role } from '@nabda/core/contract/account'
import type { ExportKind } from '@nabda/core/contract/studio/reports'
import type { StaffLogEntry } from '@nabda/core/contract/studio/staffLog'
import type { TFunction } from 'i18next'
import type { Format } from '../../global/format'

/** The action as a sentence. The actor, class, note and time are displayed separately. */
export function describeLogEntry(entry: StaffLogEntry, t: TFunction, format: Format): string {
  const { action, subject } = entry
  const amount = entry.amount ?? 0
  const values = {
    rider: entry.rider?.name ?? t('reports.log.deletedRider'),
    subject: format.pick(entry, 'subject'),
    count: Math.abs(amount),
    number: amount,
  }
  switch (action) {
    case 'credits_adjusted':
      return t(amount > 0 ? 'reports.log.creditsAdded' : 'reports.log.creditsDeducted', values)
    case 'role_set':
      return t(`reports.log.roleSet.${subject as Role}`, values)
    case 'data_exported':
      return t(`reports.log.exported.${subject as ExportKind}`)
    case 'dates_closed':
      return amount > 0 ? t('reports.log.closedWithClasses', values) : t('reports.log.closed')
    default:
      return t(`reports.log.actions.${action}`, values)
  }
}
