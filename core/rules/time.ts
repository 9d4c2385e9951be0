/** A moment, as the server holds it or as the API spells it. */
export type Instant = Date | string | number
/** A day on the studio's calendar, `YYYY-MM-DD`. */
export type StudioDate = string

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** Qatar keeps UTC+3 all year, so studio time needs none of Hermes' unreliable zone support. */
export const STUDIO_OFFSET = 3 * HOUR

export function toMillis(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : instant.valueOf()
}

export function toIso(instant: Instant): string {
  return new Date(instant).toISOString()
}

export function addMillis(instant: Instant, millis: number): Date {
  return new Date(toMillis(instant) + millis)
}

export function isBefore(first: Instant, second: Instant): boolean {
  return toMillis(first) < toMillis(second)
}

export function studioDateOf(instant: Instant): StudioDate {
  return toIso(addMillis(instant, STUDIO_OFFSET)).slice(0, 10)
}

/** The studio's wall clock, `HH:mm`. */
export function studioTimeOf(instant: Instant): string {
  return toIso(addMillis(instant, STUDIO_OFFSET)).slice(11, 16)
}

export function studioInstant(date: StudioDate, time = '00:00'): Date {
  return addMillis(`${date}T${time}:00Z`, -STUDIO_OFFSET)
}

/** The day's last millisecond, so that an expiry still falls on the day it names. */
export function endOfStudioDay(date: StudioDate): Date {
  return addMillis(studioInstant(date), DAY - 1)
}

export function addStudioDays(date: StudioDate, days: number): StudioDate {
  return studioDateOf(addMillis(studioInstant(date), days * DAY))
}

export function studioDaysBetween(from: StudioDate, to: StudioDate): number {
  return (toMillis(to) - toMillis(from)) / DAY
}

/** 0 is Sunday, the first day of Qatar's week. */
export function weekdayOf(date: StudioDate): number {
  return new Date(date).getUTCDay()
}

export function endOf(session: { startsAt: Instant; durationMin: number }): Date {
  return addMillis(session.startsAt, session.durationMin * MINUTE)
}
