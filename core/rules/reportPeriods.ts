import type { DateRange } from '../contract/classes'
import type { ReportInterval } from '../contract/studio/reportFigures'
import { addStudioDays, type StudioDate, studioDaysBetween, weekdayOf } from './time'

const MAX_DAYS_BY_DAY = 31
const MAX_DAYS_BY_WEEK = 26 * 7

export function countDays({ from, to }: DateRange): number {
  return studioDaysBetween(from, to) + 1
}

function getMonthStart(date: StudioDate): StudioDate {
  return `${date.slice(0, 7)}-01`
}

function getMonthEnd(date: StudioDate): StudioDate {
  const dayInNextMonth = addStudioDays(getMonthStart(date), 31)
  return addStudioDays(getMonthStart(dayInNextMonth), -1)
}

/** The finest interval whose columns fit a phone's width. */
export function chooseInterval(period: DateRange): ReportInterval {
  const dayCount = countDays(period)
  if (dayCount <= MAX_DAYS_BY_DAY) return 'day'
  return dayCount <= MAX_DAYS_BY_WEEK ? 'week' : 'month'
}

function getIntervalEnd(date: StudioDate, interval: ReportInterval): StudioDate {
  if (interval === 'day') return date
  return interval === 'week' ? addStudioDays(date, 6 - weekdayOf(date)) : getMonthEnd(date)
}

/** Splits `period` into days, Sunday-to-Saturday weeks or calendar months, clipped to `period`. */
export function splitPeriod(period: DateRange, interval: ReportInterval): DateRange[] {
  const buckets: DateRange[] = []
  let from = period.from
  while (from <= period.to) {
    const intervalEnd = getIntervalEnd(from, interval)
    const to = intervalEnd < period.to ? intervalEnd : period.to
    buckets.push({ from, to })
    from = addStudioDays(to, 1)
  }
  return buckets
}

export const PERIOD_PRESETS = [
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'last90Days',
  'thisYear',
] as const
export type PeriodPreset = (typeof PERIOD_PRESETS)[number]

export function resolvePreset(preset: PeriodPreset, today: StudioDate): DateRange {
  switch (preset) {
    case 'last7Days':
      return { from: addStudioDays(today, -6), to: today }
    case 'last30Days':
      return { from: addStudioDays(today, -29), to: today }
    case 'last90Days':
      return { from: addStudioDays(today, -89), to: today }
    case 'thisMonth':
      return { from: getMonthStart(today), to: today }
    case 'lastMonth': {
      const to = addStudioDays(getMonthStart(today), -1)
      return { from: getMonthStart(to), to }
    }
    case 'thisYear':
      return { from: `${today.slice(0, 4)}-01-01`, to: today }
  }
}
