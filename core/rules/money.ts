import { cleanTyped } from './typing'

/** Amounts are decimal strings. Sums are done on whole thousandths, the finest unit a store uses. */
export type Money = { amount: string; currency: string }

function toThousandths(amount: string): bigint {
  const [whole = '', fraction = ''] = amount.split('.')
  return BigInt(whole + fraction.padEnd(3, '0'))
}

/** Two decimals, or three where the third counts, as it can in dinars. */
export function fromThousandths(thousandths: bigint | number): string {
  const digits = String(thousandths).padStart(4, '0')
  return `${digits.slice(0, -3)}.${digits.slice(-3).replace(/0$/, '')}`
}

export function isSameAmount(first: string, second: string): boolean {
  return toThousandths(first) === toThousandths(second)
}

export function multiplyAmount(amount: string, times: number): string {
  return fromThousandths(toThousandths(amount) * BigInt(times))
}

/** To the nearest hundredth, halves up. */
export function divideAmount(amount: string, parts: number): string {
  const step = BigInt(parts) * 10n
  return fromThousandths(((toThousandths(amount) + step / 2n) / step) * 10n)
}

/** Rounded down, and 0 if it is not below. */
export function percentBelow(amount: string, full: string): number {
  const [part, whole] = [toThousandths(amount), toThousandths(full)]
  return part < whole ? Number(((whole - part) * 100n) / whole) : 0
}

/** "450.00" from "450", "QAR 450", "٤٥٠" or "450,00". Null for what is no price, or is ambiguous. */
export function parsePrice(typed: string): string | null {
  const figure = cleanTyped(typed)
    .replace(/^(QAR|QR|ر\.ق\.?)\s*|\s*(QAR|QR|ر\.ق\.?)$/i, '')
    .replace(/^[1-9]\d{0,2}([,\s]\d{3})+(?=\.|$)/, (grouped) => grouped.replace(/\D/g, ''))
    .replace(/[,،]/, '.')
  return /^\d+(\.\d{0,2})?$/.test(figure) ? fromThousandths(toThousandths(figure)) : null
}
