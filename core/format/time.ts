import type { Day, Locale, Month } from 'date-fns'
import { ar } from 'date-fns/locale/ar'
import { enUS } from 'date-fns/locale/en-US'
import type { Language } from '../contract/account'
import { type Instant, STUDIO_OFFSET, addMillis } from '../rules/time'

const locales: Record<Language, Locale> = { en: enUS, ar }
const commas: Record<Language, string> = { en: ',', ar: '،' }

/**
 * Its UTC fields are the studio's wall clock. date-fns' own `format` reads the device's zone, where
 * an hour can be missing, so only its locales' words are used. A `YYYY-MM-DD` keeps its day.
 */
function wallClock(instant: Instant): Date {
  return addMillis(instant, STUDIO_OFFSET)
}

/** Arabic abbreviates neither days nor months. */
function nameWidth(language: Language, long: boolean): 'wide' | 'abbreviated' {
  return long || language === 'ar' ? 'wide' : 'abbreviated'
}

function monthName(instant: Instant, language: Language, long: boolean): string {
  const month = wallClock(instant).getUTCMonth() as Month
  return locales[language].localize.month(month, { width: nameWidth(language, long) })
}

export type WeekdayLength = 'long' | 'short' | 'strip'

/** "Thursday", "Thu" or "Th". Weekday 0 is Sunday. */
export function formatWeekdayName(
  weekday: number,
  language: Language,
  length: WeekdayLength = 'long',
): string {
  const width = length === 'strip' ? 'short' : nameWidth(language, length === 'long')
  return locales[language].localize.day(weekday as Day, { width })
}

export function formatWeekday(
  instant: Instant,
  language: Language,
  length: WeekdayLength = 'long',
): string {
  return formatWeekdayName(wallClock(instant).getUTCDay(), language, length)
}

/** "6:30 PM", from `HH:mm`. */
export function formatClock(time: string, language: Language): string {
  const hours = Number(time.slice(0, 2))
  const period = locales[language].localize.dayPeriod(hours < 12 ? 'am' : 'pm', {
    width: 'abbreviated',
  })
  return `${hours % 12 || 12}:${time.slice(3, 5)} ${period}`
}

/** "6:30 PM" */
export function formatTime(instant: Instant, language: Language): string {
  return formatClock(wallClock(instant).toISOString().slice(11, 16), language)
}

/** "7 Jan" */
export function formatDayMonth(instant: Instant, language: Language): string {
  return `${wallClock(instant).getUTCDate()} ${monthName(instant, language, false)}`
}

/** "7 Jan 2027" */
export function formatDate(instant: Instant, language: Language): string {
  return `${formatDayMonth(instant, language)} ${wallClock(instant).getUTCFullYear()}`
}

/** "January 2027" */
export function formatMonth(instant: Instant, language: Language): string {
  return `${monthName(instant, language, true)} ${wallClock(instant).getUTCFullYear()}`
}

/** "Thu, 7 Jan" or "Thursday, 7 Jan" */
export function formatDay(
  instant: Instant,
  language: Language,
  length: 'long' | 'short' = 'short',
): string {
  const weekday = formatWeekday(instant, language, length)
  return `${weekday}${commas[language]} ${formatDayMonth(instant, language)}`
}

/** "Thu 6:30 PM" */
export function formatWeekdayTime(instant: Instant, language: Language): string {
  return `${formatWeekday(instant, language, 'short')} ${formatTime(instant, language)}`
}

/** "Thu, 7 Jan · 6:30 PM" */
export function formatDayTime(instant: Instant, language: Language): string {
  return `${formatDay(instant, language)} · ${formatTime(instant, language)}`
}

export const studioZoneName: Record<Language, string> = { en: 'Doha time', ar: 'بتوقيت الدوحة' }
