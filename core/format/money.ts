import type { Language } from '../contract/account'

/** "12,500", with Latin digits in both languages. */
export function formatNumber(digits: number | string): string {
  return String(digits).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','))
}

/** "QAR 450" or "QAR 1,250.50", from a decimal string, which never becomes a float. */
export function formatMoney(amount: string, language: Language, currency = 'QAR'): string {
  const [whole = '', fraction = ''] = amount.split('.')
  const figure = formatNumber(
    /[1-9]/.test(fraction) ? `${whole}.${fraction.padEnd(2, '0')}` : whole,
  )
  if (language === 'en') return `${currency} ${figure}`
  // The left-to-right mark keeps a minus sign before its digits.
  const mark = figure.startsWith('-') ? '\u200e' : ''
  return `${mark}${figure} ${currency === 'QAR' ? 'ر.ق' : currency}`
}
