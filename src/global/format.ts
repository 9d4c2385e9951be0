import type { Language } from '@nabda/core/contract/account'
import { formatMoney, formatNumber } from '@nabda/core/format/money'
import { type Bilingual, embed, formatPhone, inLanguage } from '@nabda/core/format/text'
import * as time from '@nabda/core/format/time'
import {
  type Instant,
  MINUTE,
  STUDIO_OFFSET,
  studioDateOf,
  studioDaysBetween,
} from '@nabda/core/rules/time'
import type { TFunction } from 'i18next'

/** Text in her language, with every time in studio time. A `YYYY-MM-DD` serves as an instant. */
export type Format = {
  /** "6:30 PM" */
  time(at: Instant): string
  /** "6:30 PM", from `HH:mm` */
  clock(hoursAndMinutes: string): string
  /** "7 Jan 2027" */
  date(at: Instant): string
  /** "7 Jan" */
  dayMonth(at: Instant): string
  /** "January 2027" */
  month(at: Instant): string
  /** "Thu, 7 Jan" or "Thursday, 7 Jan" */
  day(at: Instant, length?: 'long' | 'short'): string
  /** "Thu, 7 Jan · 6:30 PM" */
  dayTime(at: Instant): string
  weekday(at: Instant, length?: time.WeekdayLength): string
  weekdayName(weekday: number, length?: time.WeekdayLength): string
  /** "Thu 6:30 PM" */
  weekdayTime(at: Instant): string
  /** "Today", "Tomorrow", "Yesterday" or "Thu, 7 Jan"; with the year if it is far off */
  relativeDay(at: Instant, now: Instant): string
  /** "Today · 6:30 PM" */
  relativeDayTime(at: Instant, now: Instant): string
  /** "Doha time" on a phone in another zone, otherwise null */
  zoneNote(): string | null
  /** Adds "(Doha time)" on a phone in another zone. */
  zoned(text: string): string
  money(amount: string, currency?: string): string
  number(value: number): string
  phone(e164: string): string
  /** From a pair such as `type` and `typeAr`. */
  pick<Field extends string>(record: Bilingual<NoInfer<Field>>, field: Field): string
  /** Joins with " · ", skipping what is empty and keeping each part's own direction. */
  join(...parts: (string | null | undefined | false)[]): string
  /** Joins with commas. */
  list(parts: readonly string[]): string
}

export function createFormat(language: Language, t: TFunction): Format {
  function relativeDay(at: Instant, now: Instant): string {
    const days = studioDaysBetween(studioDateOf(now), studioDateOf(at))
    if (days === 0) return t('common.today')
    if (days === 1) return t('common.tomorrow')
    if (days === -1) return t('common.yesterday')
    return Math.abs(days) > 180 ? time.formatDate(at, language) : time.formatDay(at, language)
  }
  function zoneNote(): string | null {
    const phoneOffset = -new Date().getTimezoneOffset() * MINUTE
    return phoneOffset === STUDIO_OFFSET ? null : time.studioZoneName[language]
  }
  return {
    time: (at) => time.formatTime(at, language),
    clock: (hoursAndMinutes) => time.formatClock(hoursAndMinutes, language),
    date: (at) => time.formatDate(at, language),
    dayMonth: (at) => time.formatDayMonth(at, language),
    month: (at) => time.formatMonth(at, language),
    day: (at, length) => time.formatDay(at, language, length),
    dayTime: (at) => time.formatDayTime(at, language),
    weekday: (at, length) => time.formatWeekday(at, language, length),
    weekdayName: (weekday, length) => time.formatWeekdayName(weekday, language, length),
    weekdayTime: (at) => time.formatWeekdayTime(at, language),
    relativeDay,
    relativeDayTime: (at, now) => `${relativeDay(at, now)} · ${time.formatTime(at, language)}`,
    zoneNote,
    zoned: (text) => (zoneNote() ? `${text} (${time.studioZoneName[language]})` : text),
    money: (amount, currency) => formatMoney(amount, language, currency),
    number: formatNumber,
    phone: (e164) => formatPhone(e164, language),
    pick: (record, field) => inLanguage(record, field, language),
    join: (...parts) => parts.flatMap((part) => (part ? embed(part, language) : [])).join(' · '),
    list: (parts) => parts.map((part) => embed(part, language)).join(t('common.comma')),
  }
}
