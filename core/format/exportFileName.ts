import type { DateRange } from '../contract/classes'
import type { ExportKind } from '../contract/studio/reports'
import type { StudioDate } from '../rules/time'

/** `nabda-orders-2027-01-01-to-2027-01-31.csv`. The riders export is a snapshot, dated `today`. */
export function formatExportFileName(
  kind: ExportKind,
  { from, to }: Partial<DateRange>,
  today: StudioDate,
): string {
  const dates = kind !== 'riders' && from && to ? `${from}-to-${to}` : today
  return `nabda-${kind}-${dates}.csv`
}
