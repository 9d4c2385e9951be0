const MEMBERSHIP_THRESHOLD = 999

const UNLIMITED_WORD = /\bunlimited\b|∞|غير محدود|بلا حدود|لا محدود/i
const UNIT_SUFFIX = / ?(credits?|class(es)?|visits?|rides?|sessions?|رصيد|أرصدة|حصة|حصص)$/i

/** Null for a fraction, for text, and for a number such as 1.000 that has two readings. */
export function parseInteger(cell: string): number | null {
  const text = cell
    .normalize('NFKC')
    .replace(UNIT_SUFFIX, '')
    .replace(/^[−–]/, '-')
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/^(.*)-$/, '-$1')
  const isGrouped = /^-?\d{1,3}(( \d{3})+|([.,]\d{3}){2,}|[.,]999)$/.test(text)
  if (isGrouped) return Number(text.replace(/[ .,]/g, ''))
  if (/^-?[1-9]\d{0,2}[.,]\d{3}$/.test(text)) return null

  // In 9,999.00 and 9.999,00 the second separator shows what the first one is.
  const ungrouped = text.replace(/[ .,](?=\d{3}[.,]\d\d?$)/, '')
  if (!/^[-+]?\d+([.,]\d+)?(e[-+]?\d+)?$/i.test(ungrouped)) return null
  const value = Number(ungrouped.replace(',', '.'))
  return Number.isInteger(value) ? value : null
}

export function mentionsUnlimited(cell: string): boolean {
  return UNLIMITED_WORD.test(cell)
}

/** Other studio systems export a membership as a very large number of credits. */
export function parseCredits(cell: string): number | 'unlimited' | null {
  if (mentionsUnlimited(cell)) return 'unlimited'
  const credits = parseInteger(cell)
  return credits !== null && credits >= MEMBERSHIP_THRESHOLD ? 'unlimited' : credits
}
