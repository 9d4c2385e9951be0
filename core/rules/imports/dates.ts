import { isExists } from 'date-fns/isExists'
import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'
import type { AmbiguousDate, DateOrder } from '../../contract/studio/imports'
import { addStudioDays, type StudioDate, studioDateOf } from '../time'
import { foldText } from './cells'

/** What a cell means under each date order. Null where it is no date under that order. */
type DateReadings = Record<DateOrder, StudioDate | null>

const MONTH_NAMES = [
  'jan january يناير كانونالثاني',
  'feb february فبراير شباط',
  'mar march مارس اذار',
  'apr april ابريل نيسان',
  'may مايو ايار',
  'jun june يونيو حزيران',
  'jul july يوليو تموز',
  'aug august اغسطس اب',
  'sep sept september سبتمبر ايلول',
  'oct october اكتوبر تشرينالاول',
  'nov november نوفمبر تشرينالثاني',
  'dec december ديسمبر كانونالاول',
].map((names) => names.split(' '))

const SPREADSHEET_EPOCH = '1899-12-30'
const NO_EXPIRY = /^(never|no expir|does not expire|unlimited|بدون|لا ينتهي)|\b(2999|9999)\b/i
const ZONED_TIMESTAMP = /^\d{4}-\d\d-\d\d[T ]\d\d:[\d:.]+ ?(Z|UTC|[-+]\d\d(:?\d\d)?)$/
const WEEKDAY_PREFIX = /^((sun|mon|tue|wed|thu|fri|sat)[a-z]*|ال\p{L}+)[,،]? /iu
const TIME_SUFFIX = /(T|[,،]? (at )?)\d\d?:\d\d[\d:.]*( ?([ap]\.?m\.?|ص|م))?$/i

function buildDate(yearText: string, month: number, day: number): StudioDate | null {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText)
  if (year < 2000 || year > 2199 || !isExists(year, month - 1, day)) return null
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-')
}

/** 0 for a word that is no month. */
function parseMonthName(word: string): number {
  const folded = foldText(word)
  return MONTH_NAMES.findIndex((names) => names.includes(folded)) + 1
}

function parseUnambiguousDate(text: string): StudioDate | null {
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return parseUnambiguousDate(addStudioDays(SPREADSHEET_EPOCH, parseInt(text, 10)))
  }
  const yearFirst =
    /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text)
  if (yearFirst) {
    const [, year = '', month, day] = yearFirst
    return buildDate(year, Number(month), Number(day))
  }
  const dayFirst = /^(\d\d?)(?:st|nd|rd|th)?(\D+)(\d\d|\d{4})$/i.exec(text)
  if (dayFirst) {
    const [, day, monthName = '', year = ''] = dayFirst
    return buildDate(year, parseMonthName(monthName), Number(day))
  }
  const monthFirst = /^(\D+)(\d\d?)(?:st|nd|rd|th)?[-,،/ ]+(\d\d|\d{4})$/i.exec(text)
  if (monthFirst) {
    const [, monthName = '', day, year = ''] = monthFirst
    return buildDate(year, parseMonthName(monthName), Number(day))
  }
  return null
}

function parseZonedTimestamp(text: string): StudioDate | null {
  const instant = parseISO(text.replace(/ ?UTC$/, 'Z').replace(/ (?=[-+Z])/, ''))
  return isValid(instant) ? parseUnambiguousDate(studioDateOf(instant)) : null
}

export function meansNoExpiry(cell: string): boolean {
  return NO_EXPIRY.test(cell)
}

export function parseDateReadings(cell: string): DateReadings {
  const text = cell
    .normalize('NFKC')
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    // Arabic marks a Gregorian year with this letter.
    .replace(/ ?م$/, '')
  const numeric = /^(\d\d?) ?[-/. ] ?(\d\d?) ?[-/. ] ?(\d\d|\d{4})$/.exec(text)
  if (numeric) {
    const [, first, second, year = ''] = numeric
    return {
      dmy: buildDate(year, Number(second), Number(first)),
      mdy: buildDate(year, Number(first), Number(second)),
    }
  }
  const date = ZONED_TIMESTAMP.test(text) ? parseZonedTimestamp(text) : parseUnambiguousDate(text)
  return { dmy: date, mdy: date }
}

type DateOrderEvidence = { dateOrder: DateOrder | null; ambiguousDate: AmbiguousDate | null }

/** A date such as 25/03 settles the order of the whole file, unless another one contradicts it. */
export function inferDateOrder(cells: Iterable<string>): DateOrderEvidence {
  const provenOrders = new Set<DateOrder>()
  let ambiguousDate: AmbiguousDate | null = null
  for (const text of cells) {
    const { dmy, mdy } = parseDateReadings(text)
    if (dmy === mdy) continue
    if (dmy && mdy) ambiguousDate ??= { text, dmy, mdy }
    else provenOrders.add(dmy ? 'dmy' : 'mdy')
  }
  const [dateOrder] = provenOrders
  if (dateOrder && provenOrders.size === 1) return { dateOrder, ambiguousDate: null }
  return { dateOrder: null, ambiguousDate }
}
