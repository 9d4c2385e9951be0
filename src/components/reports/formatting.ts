import type { DateRange } from '@nabda/core/contract/classes'
import type { ReportInterval, TimeSlot } from '@nabda/core/contract/studio/reportFigures'
import type { Format } from '../../global/format'

export function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${percent}%`
}

/** "9 Dec 2026 – 7 Jan 2027", or "1 Jan – 7 Jan 2027" within one year. */
export function formatPeriod({ from, to }: DateRange, format: Format): string {
  if (from === to) return format.date(to)
  const isSameYear = from.slice(0, 4) === to.slice(0, 4)
  return `${isSameYear ? format.dayMonth(from) : format.date(from)} – ${format.date(to)}`
}

export function formatBucket(bucket: DateRange, interval: ReportInterval, format: Format): string {
  return interval === 'day' ? format.day(bucket.from) : formatPeriod(bucket, format)
}

/** "Monday 6:30 PM" */
export function formatSlot({ weekday, time }: TimeSlot, format: Format): string {
  return `${format.weekdayName(weekday)} ${format.clock(time)}`
}
