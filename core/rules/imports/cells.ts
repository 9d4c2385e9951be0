import { cleanTyped } from '../typing'

const PLACEHOLDER = /^([-–—]+|n\/a|null|none|\\N|لا يوجد)$/i

/** Removes what a spreadsheet or an export wraps around a value: `="…"`, or a leading apostrophe. */
export function normalizeCell(cell: string): string {
  if (cell === '') return cell
  return cleanTyped(cell.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' '))
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[-=+@\d])/, '')
    .trim()
}

export function isBlankCell(cell: string): boolean {
  return cell === '' || PLACEHOLDER.test(cell)
}

/** Lower-case letters and digits only. Decomposing first turns accents and hamzas into marks. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|ـ/gu, '')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
}
