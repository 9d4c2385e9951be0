import { createHash } from 'node:crypto'
import { MAX_IMPORT_ROWS } from '@nabda/core/contract/studio/imports'
import { normalizeCell } from '@nabda/core/rules/imports/cells'
import type { RowValues } from '@nabda/core/rules/imports/lots'
import { extractValues, type SourceRow } from '@nabda/core/rules/imports/rows'
import { Refusal } from '../../refusal'
import { createMalformedRefusal, readRecords } from './csv'
import type { Header } from './header'

// Excel saves every row that was ever formatted, up to this many.
const MAX_SPREADSHEET_ROW = 1_048_576

// Up to the next line break outside quotes. The bound limits the regex engine's stack.
const ROW_TEXT = /(?:"[^"]*"|[^"\r\n]+){1,2000}/g

const FOOTER_LABEL =
  /^((grand |sub-?)?totals?\b|sum\b|count\b|(generated|exported|printed)\b|page \d|(ال)?(مجموع|[إا]جمالي))/i

/** A totals row, a report's footer, a repeated header, or a row with no value in an imported column. */
function isLayoutRow(cells: string[], values: RowValues, header: Header): boolean {
  if (cells.some((cell) => cell.includes('@'))) return false
  const text = cells.map(normalizeCell).join(' ').trim()
  const hasValues = /[\p{L}\p{N}]/u.test(Object.values(values).join())
  return !hasValues || FOOTER_LABEL.test(text) || text === header.names.join(' ').trim()
}

/** A stray quotation mark makes one cell of all the rows up to the next one. */
function containsEmbeddedRow(cell: string, { delimiter, names }: Header): boolean {
  if (!cell.includes('@')) return false
  const lineBreakCount = cell.split(/[\r\n]+/).length - 1
  const delimiterCount = cell.split(delimiter).length - 1
  return lineBreakCount > 0 && delimiterCount >= lineBreakCount * (names.length - 1)
}

/** Counts rows without splitting them into cells, so that a list that is too long fails quickly. */
function hasTooManyAddressRows(body: Buffer): boolean {
  let rowCount = 0
  for (const [rowText] of body.toString('latin1').matchAll(ROW_TEXT)) {
    if (rowText.includes('@')) rowCount += 1
    if (rowCount > MAX_IMPORT_ROWS) return true
  }
  return false
}

/** Keeps only the imported columns of each row, so memory does not grow with the file's width. */
export async function readSourceRows(bytes: Buffer, header: Header): Promise<SourceRow[]> {
  if (hasTooManyAddressRows(bytes.subarray(header.endOffset))) {
    throw new Refusal('import_too_many_rows')
  }
  const rows: SourceRow[] = []
  for await (const { row, cells } of readRecords(bytes, header.delimiter, header)) {
    if (row > MAX_SPREADSHEET_ROW) throw new Refusal('import_too_many_rows')
    if (cells.every((cell) => cell === '')) continue
    if (cells.some((cell) => containsEmbeddedRow(cell, header))) throw createMalformedRefusal(row)

    const values = extractValues(cells, header.columns)
    if (isLayoutRow(cells, values, header)) continue
    if (rows.length === MAX_IMPORT_ROWS) throw new Refusal('import_too_many_rows')
    const content = cells.join('\0').replace(/\s/g, '').toLowerCase()
    rows.push({
      row,
      values,
      fingerprint: createHash('sha256').update(content).digest('base64'),
      extraCell: cells.slice(header.names.length).map(normalizeCell).find(Boolean),
    })
  }
  return rows
}
