import { Readable } from 'node:stream'
import { setImmediate } from 'node:timers/promises'
import { CsvError, type Info, type Options, parse } from 'csv-parse'
import { Refusal } from '../../refusal'

export type CsvPosition = {
  /** The number that a spreadsheet shows: empty rows count, and quoted line breaks do not. */
  row: number
  /** The byte offset at which the next row starts. */
  endOffset: number
}

type CsvRecord = CsvPosition & { cells: string[] }

const CHUNK_BYTES = 16 * 1024
const MAX_RECORD_BYTES = 64 * 1024
const MAX_COLUMN_COUNT = 500

// ZIP (.xlsx, .numbers, .ods) and OLE (.xls).
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0']
const ENCODINGS_BY_BOM: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' }

const PARSER_OPTIONS: Options = {
  ignore_last_delimiters: MAX_COLUMN_COUNT,
  max_record_size: MAX_RECORD_BYTES,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
}

export function decodeFile(file: Uint8Array): string {
  const signature = Buffer.from(file.subarray(0, 4)).toString('hex')
  if (WORKBOOK_SIGNATURES.includes(signature)) throw new Refusal('import_not_csv')
  const encoding = ENCODINGS_BY_BOM[signature.slice(0, 4)] ?? 'utf-8'
  let text: string
  try {
    text = new TextDecoder(encoding, { fatal: true }).decode(file)
  } catch {
    throw new Refusal('import_bad_encoding')
  }
  // UTF-16 without its byte-order mark can be valid UTF-8, with a NUL beside each ASCII letter.
  const firstLine = text.slice(0, text.indexOf('\n') + 2)
  if (firstLine.includes('\0')) throw new Refusal('import_bad_encoding')
  return text
}

async function* splitIntoChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES)
    await setImmediate()
  }
}

export function createMalformedRefusal(row: number): Refusal {
  const message = `Row ${row} has a quotation mark that is not closed, or is too long`
  return new Refusal('import_malformed', message, String(row))
}

/** Parses the UTF-8 rows that follow `after`, and yields to the event loop between chunks. */
export async function* readRecords(
  bytes: Buffer,
  delimiter: string,
  after: CsvPosition = { row: 0, endOffset: 0 },
): AsyncGenerator<CsvRecord> {
  const source = Readable.from(splitIntoChunks(bytes.subarray(after.endOffset)))
  const parser = source.pipe(parse({ ...PARSER_OPTIONS, delimiter, info: true }))
  const getRow = (info: Info): number => after.row + info.records + info.empty_lines
  try {
    for await (const { record, info } of parser) {
      yield { row: getRow(info), endOffset: after.endOffset + info.bytes, cells: record }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw createMalformedRefusal(getRow(parser.info) + 1)
  } finally {
    source.destroy()
  }
}
