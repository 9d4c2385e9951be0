import { normalizeCell } from '@nabda/core/rules/imports/cells'
import { type ColumnMap, findDuplicateHeaders, mapColumns } from '@nabda/core/rules/imports/columns'
import { Refusal } from '../../refusal'
import { type CsvPosition, readRecords } from './csv'

export type Header = CsvPosition & { delimiter: string; names: string[]; columns: ColumnMap }

const DELIMITERS = [',', ';', '\t', '|', '؛', '،']
const MAX_HEADER_ROW = 50
const SAMPLE_BYTES = 64 * 1024

async function listCandidates(sample: Buffer, delimiter: string): Promise<Header[]> {
  const candidates: Header[] = []
  try {
    for await (const { row, endOffset, cells } of readRecords(sample, delimiter)) {
      if (row > MAX_HEADER_ROW) break
      const names = cells.map(normalizeCell)
      const columns = mapColumns(names)
      if (columns.email) candidates.push({ row, endOffset, delimiter, names, columns })
    }
  } catch (error) {
    // The sample may end inside a quoted cell. A real syntax error recurs when the rows are read.
    if (!(error instanceof Refusal)) throw error
  }
  return candidates
}

/** The header is the row, under any delimiter, that names an e-mail column and the most others. */
export async function findHeader(bytes: Buffer): Promise<Header> {
  const candidates: Header[] = []
  for (const delimiter of DELIMITERS) {
    candidates.push(...(await listCandidates(bytes.subarray(0, SAMPLE_BYTES), delimiter)))
  }
  const countFields = ({ columns }: Header): number => Object.keys(columns).length
  const [header] = candidates.sort((a, b) => countFields(b) - countFields(a))
  if (!header) throw new Refusal('import_no_email_column')

  const duplicates = findDuplicateHeaders(header.names)
  if (duplicates) {
    const message = `The columns "${duplicates.join('" and "')}" mean the same. Remove one of them`
    throw new Refusal('import_duplicate_column', message, duplicates.join(', '))
  }
  return header
}
