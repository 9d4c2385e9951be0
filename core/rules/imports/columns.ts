import type { ImportField } from '../../contract/studio/imports'
import { foldText } from './cells'

/** For each field that the file has, the indexes of its columns, best match first. */
export type ColumnMap = Partial<Record<ImportField, number[]>>

const OWNER = '(clients?|customers?|members?|riders?|users?|contact|primary)?'
const UNIT = '(class|ride)?(credits?|class(es)?|visits?|rides?|sessions?|passes)'
const REMAINING = '(remaining|left|available|balance|unused|outstanding)'
const COUNT = '(total|lifetime|numberof|noof|of)?'
const EXPIRY = '(exp|expiry|expires?|expiration|ends?|(valid)?(until|till)|valid(to|through))'
const DATE = '(date)?(on|at|time)?'
const PACK = '(credits?|pack|package|pass|pricingoption|next|earliest)?'

/** Patterns over a folded header, best match first. A header must match one in full. */
const HEADER_PATTERNS: Record<ImportField, string[]> = {
  riderId: ['riderid|(معرف|رقم)المتدربه'],
  email: [`${OWNER}e?mail(address|id)?|(عنوان)?(ال)?(بريد((ال)?الكتروني)?|ايميل)`],
  firstName: [`${OWNER}((first|given|fore|f)name|first)|(ال)?اسم(ال)?اول`],
  lastName: [`${OWNER}((last|family|sur|l)name|last)|(ال)?اسم(ال)?(اخير|عايله)|العايله|اللقب`],
  fullName: [
    `${OWNER}fullname|(client|customer|member|rider)name|(ال)?اسم(ال)?(كامل|عميله?|متدربه|مشتركه)`,
    'name|client|customer|rider|(ال)?اسم',
  ],
  phone: [
    `${OWNER}(mobile|cell)(phone)?(number|no)?|(رقم)?(الهاتف)?(ال)?(جوال|موبايل|محمول)`,
    `${OWNER}((tele)?phone|tel|whatsapp)(number|no)?|contact(number|no)|(رقم)?(ال)?(هاتف|تلفون)`,
    '(home|work)phone(number)?',
  ],
  credits: [
    `${COUNT}(${UNIT}${REMAINING}|${REMAINING}${UNIT})|(عدد)?(ال)?(رصيد|ارصده|حصص|جولات|زيارات)(ال)?متبقيه?`,
    'remaining',
    `${COUNT}(class|ride)?credits?|(عدد)?(ال)?(رصيد|ارصده)`,
    'balance',
  ],
  expiry: [
    `${PACK}${EXPIRY}${DATE}|dateofexpiry|(تاريخ|اقرب)?(ال)?انتهاء(الصلاحيه|الرصيد|الارصده)?|[يت]نتهيفي|صالحه?حتي`,
  ],
  membership: [
    'membership(name|type|plan)?|(نوع|اسم)?(ال)?عضويه',
    '(pricingoption|contract|plan|package|pack)(name)?|(ال)?باقه',
  ],
  membershipExpiry: [
    `(membership|unlimited|contract)${EXPIRY}${DATE}|(تاريخ)?انتهاءالعضويه|(ال)?عضويهحتي`,
  ],
  visits: [
    `${COUNT}(visits?|rides?|checkins?|attendances?)(count)?|${COUNT}${UNIT}(attended|taken|completed)|totalclass(es|count)|(عدد|اجمالي)?(ال)?(زيارات|جولات)`,
  ],
  lastVisit: [`last(visit|class|ride|checkin|attended)${DATE}|(تاريخ)?اخر(زياره|جوله)`],
}

const matchers = Object.entries(HEADER_PATTERNS).flatMap(([field, patterns]) =>
  patterns.map((pattern, rank) => ({
    field: field as ImportField,
    rank,
    regex: new RegExp(`^(${pattern})$`),
  })),
)

// Any other note in brackets may change the meaning, as in "Balance (QAR)" or "Credits (used)".
const FORMAT_NOTE = /\(([dmy/. -]+|optional|required|utc|local( time)?)\)$/i

type HeaderMatch = { field: ImportField; rank: number; index: number; header: string }

function matchHeaders(headers: string[]): HeaderMatch[] {
  return headers
    .flatMap((header, index) => {
      const folded = foldText(header.replace(FORMAT_NOTE, ''))
      const matcher = matchers.find(({ regex }) => regex.test(folded))
      return matcher ? [{ field: matcher.field, rank: matcher.rank, index, header }] : []
    })
    .sort((a, b) => a.rank - b.rank)
}

/** Only `phone` has several columns, because a client may have filled in any one of them. */
export function mapColumns(headers: string[]): ColumnMap {
  const columns: ColumnMap = {}
  for (const { field, index } of matchHeaders(headers)) {
    if (field === 'phone') columns.phone = [...(columns.phone ?? []), index]
    else columns[field] ??= [index]
  }
  const { fullName, ...otherColumns } = columns
  if (columns.firstName && columns.lastName) return otherColumns
  // "Name" beside "Surname" is the first name.
  if (fullName && columns.lastName) return { ...otherColumns, firstName: fullName }
  return columns
}

const UNIQUE_FIELDS: ImportField[] = ['email', 'credits', 'expiry']

/** Two equally good headers for a field where choosing the wrong one would misplace credits. */
export function findDuplicateHeaders(headers: string[]): string[] | null {
  const matches = matchHeaders(headers)
  for (const field of UNIQUE_FIELDS) {
    const [best, next] = matches.filter((match) => match.field === field)
    if (best && next && best.rank === next.rank) return [best.header, next.header]
  }
  return null
}
