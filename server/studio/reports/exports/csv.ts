import { type Options, stringify } from 'csv-stringify/sync'
import type { CompiledQuery } from 'kysely'
import type { Pool } from 'pg'
import { readBatches } from './readBatches'

type Cell = string | number | null

/** Maps each header, in column order, to the function that reads its cell from a row. */
type Columns<Row> = Record<string, (row: Row) => Cell>

const NEGATIVE_DECIMAL = /^-\d+\.\d+$/
// Excel drops leading zeros, and shows 12 or more digits in scientific notation.
const LOSSY_DIGITS = /^(0\d+|\d{12,})$/
// Where the system list separator is ";", Excel also starts a cell after ";" or a line break.
const FORMULA_START = /(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g

/** Inserts an apostrophe wherever a spreadsheet would evaluate `text` or lose digits of it. */
export function escapeCell(text: string): string {
  if (NEGATIVE_DECIMAL.test(text)) return text
  if (LOSSY_DIGITS.test(text)) return `'${text}`
  return text.replace(FORMULA_START, (separator) => `${separator}'`)
}

const CSV_OPTIONS: Options = {
  cast: { string: escapeCell },
  record_delimiter: 'windows',
  quote_record_delimiter: true,
}

/** Yields the header, then one chunk of CSV per batch of rows. */
export async function* generateCsv<Row>(
  pool: Pool,
  query: CompiledQuery<Row>,
  columns: Columns<Row>,
): AsyncGenerator<string> {
  // Without the byte-order mark, Excel decodes the file with the system code page.
  yield stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true })
  const cellReaders = Object.values(columns)
  for await (const rows of readBatches(pool, query)) {
    const records = rows.map((row) => cellReaders.map((readCell) => readCell(row)))
    yield stringify(records, CSV_OPTIONS)
  }
}
