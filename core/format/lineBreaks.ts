const SPACE_AFTER_CLOCK_TIME_OR_DAY = /(\d:\d\d|[,،] \d+) /g

/** Uses no-break spaces within "6:00 PM" and the "8 Jan" of "Fri, 8 Jan", for text that wraps. */
export function preventDateTimeWrapping(text: string): string {
  return text.replace(SPACE_AFTER_CLOCK_TIME_OR_DAY, '$1\u00a0')
}
