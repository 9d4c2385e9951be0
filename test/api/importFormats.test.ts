import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@nabda/core/contract/studio/imports'
import { UNLIMITED } from '@nabda/core/rules/orders'
import fc from 'fast-check'
import { beforeAll, describe, expect, test } from 'vitest'
import { buildCsv, buildLargeCsv, LIST_HEADER, listProblems, readFixture } from '../support/imports'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
let staff
beforeAll(async () => void (staff = await studio.addRider({ role: 'staff' })))

const previewFile = (body, query = {}) => staff.call('importRiders', { body, query })

function listRiders({ riders }) {
  return riders.map(({ email, firstName, lastName, phone, credits, expiresOn }) => [
    email,
    firstName,
    lastName,
    phone,
    credits,
    expiresOn,
  ])
}

const PLAIN_TEXT = readFixture('plain.csv').toString()
const PLAIN_RIDERS = [
  ['one@example.com', 'نورة', 'مثال', '+97455123456', 4, '2031-03-25'],
  ['two@example.com', 'Sample', 'Two', '+447400123456', 0, null],
  ['three@example.com', 'Sample', 'Three', null, 10, '2031-04-02'],
]

const wrapCells = (format: string) => PLAIN_TEXT.replace(/[^,\n]+/g, format)
const encodeUtf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le')

describe('the same list', () => {
  test.each([
    ['as it is', PLAIN_TEXT],
    ['from a spreadsheet', readFixture('spreadsheet.csv')],
    ['as Unicode Text from Excel', encodeUtf16(PLAIN_TEXT.replaceAll(',', '\t'))],
    ['in big-endian UTF-16', encodeUtf16(PLAIN_TEXT).swap16()],
    ['with old Mac line ends', PLAIN_TEXT.replaceAll('\n', '\r')],
    ['with Arabic semicolons', PLAIN_TEXT.replaceAll(',', '؛')],
    ['with a sep= line', `sep=|\n${PLAIN_TEXT.replaceAll(',', '|')}`],
    ['with spaces before quoted cells', wrapCells(' "$&"')],
    ['with ="…" cells', wrapCells('="$&"')],
    ['with quoted ="…" cells', wrapCells('"=""$&"""')],
    ['with a filter named Email above it', `Filter,Email\n\n${PLAIN_TEXT}`],
    ['with cells padded by NUL', PLAIN_TEXT.replaceAll('Sample', 'Sample\0\0')],
    ['with a note in an unused column', `${PLAIN_TEXT.replace('\n', ',Notes\n')},,,,,,Checked`],
    ['with a totals row', `${PLAIN_TEXT}Total,,,,14,\n`],
    ['with an Arabic totals row', `${PLAIN_TEXT},,الإجمالي,,١٤,\n`],
    ['with its header repeated', PLAIN_TEXT + PLAIN_TEXT.split('\n')[0]],
    [
      'with Arabic headers',
      PLAIN_TEXT.replace(/.*/, 'الاسم الأول,اسم العائلة,البريد,الجوال,الرصيد,تاريخ الانتهاء'),
    ],
    [
      'with full names and American dates',
      buildCsv(
        'Client ID,Client,Email,Home phone,Mobile phone,Remaining,Exp. Date,Account Balance',
        '100,"مثال, نورة",one@example.com,44123456,97455123456,4,3/25/31 12:00:00 AM,1500.00',
        '101,"Two, Sample",two@example.com,447400123456,,0,N/A,0.00',
        '102,Sample Three,three@example.com,,-,10.00,4/2/31 12:00:00 AM,0.00',
      ),
    ],
  ])('%s gives the same riders and no problems', async (_name, content) => {
    const report = await previewFile(Buffer.from(content))
    expect([listRiders(report), report.problems]).toEqual([PLAIN_RIDERS, []])
  })

  test('gives the same riders under any delimiter, line end, quoting and column order', async () => {
    const table = PLAIN_TEXT.split('\n', 4).map((line) => line.split(','))
    const layouts = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      lineEnd: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
      quote: fc.constantFrom('', '"'),
      title: fc.constantFrom([], ['Clients, January; all'], ['', '"Clients"', '']),
      order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
    })
    await fc.assert(
      fc.asyncProperty(layouts, async ({ delimiter, lineEnd, quote, title, order }) => {
        const lines = table.map((cells) =>
          order.map((index) => quote + cells[index] + quote).join(delimiter),
        )
        const report = await previewFile(Buffer.from([...title, ...lines].join(lineEnd)))
        expect(listRiders(report)).toEqual(PLAIN_RIDERS)
      }),
      { seed: 1, numRuns: 60 },
    )
  })
})

describe('an awkward list', () => {
  test('imports its valid rows', async () => {
    expect(listRiders(await previewFile(readFixture('awkward.csv')))).toEqual([
      ['one@example.com', 'Sample', 'One', null, UNLIMITED, '2031-03-25'],
      ['four@example.com', '=1+1', 'Four', null, 1, '2031-03-25'],
    ])
  })

  test('reports the others by row', async () => {
    expect(listProblems(await previewFile(readFixture('awkward.csv')))).toEqual([
      '3 email_missing',
      '4 email_shared',
      '6 credits_negative',
    ])
  })
})

describe('a date with two readings', () => {
  test('is reported and not guessed', async () => {
    expect(await previewFile(readFixture('ambiguous-dates.csv'))).toMatchObject({
      riders: [],
      problems: [{ row: 2, message: expect.stringContaining('03/04/2031 can be read two ways') }],
      ambiguousDate: { text: '03/04/2031', dmy: '2031-04-03', mdy: '2031-03-04' },
    })
  })

  test.each([
    ['dmy', '2031-04-03'],
    ['mdy', '2031-03-04'],
  ])('with dateOrder=%s is %s', async (dateOrder, expiresOn) => {
    const report = await previewFile(readFixture('ambiguous-dates.csv'), { dateOrder })
    expect(report).toMatchObject({ riders: [{ expiresOn }], problems: [] })
  })
})

describe('problems', () => {
  test.each([
    [
      'a title and empty rows count as rows',
      ['Clients', '', LIST_HEADER, ',,,,', ' ', 'A,B,,1,'],
      6,
    ],
    [
      'a quoted line break is no new row',
      [LIST_HEADER, '"A\r\nA",B,a@example.com,1,', 'C,D,,1,'],
      3,
    ],
    ['a sep= line is no row', ['sep=,', LIST_HEADER, 'A,B,,1,'], 2],
  ])('%s', async (_name, lines, row) => {
    expect(listProblems(await previewFile(buildCsv(...lines)))).toEqual([`${row} email_missing`])
  })

  test('a row whose cells have shifted is skipped', async () => {
    const report = await previewFile(buildCsv('Email,Credits,Visits', 'a@example.com,99,999,12'))
    expect(listProblems(report)).toEqual(['2 extra_cells'])
  })

  test('an unrecognised credits column gives a warning', async () => {
    const report = await previewFile(buildCsv('Email,Punches', 'a@example.com,4'))
    expect(listProblems(report)).toEqual(['1 no_credits_column'])
  })
})

describe('refusals', () => {
  const windows1256 = Buffer.from('Name,Email\n\xe4\xe6\xd1\xc9,a@example.com', 'latin1')
  const unclosedQuote = buildCsv(LIST_HEADER, 'A,B,a@example.com,1,', '"C,D,c@example.com,1,', 'E')

  test.each([
    ['Windows-1256', windows1256, '400 import_bad_encoding'],
    ['UTF-16 without its mark', Buffer.from(PLAIN_TEXT, 'utf16le'), '400 import_bad_encoding'],
    ['an .xlsx workbook', Buffer.from('504b030414000600', 'hex'), '400 import_not_csv'],
    ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), '400 import_not_csv'],
    ['an empty file', Buffer.alloc(0), '400 import_empty'],
    ['a header alone', buildCsv(LIST_HEADER), '400 import_empty'],
    ['a list with no header', buildCsv('A,B,a@example.com'), '400 import_no_email_column'],
    ['two Credits columns', buildCsv('Email,Credits,Credits'), '400 import_duplicate_column'],
    ['an unclosed quote', unclosedQuote, '400 import_malformed'],
    ['a row of a million cells', buildCsv(LIST_HEADER, ','.repeat(1e6)), '400 import_malformed'],
    ['one row too many', buildLargeCsv(MAX_IMPORT_ROWS + 1, 'a.qa'), '413 import_too_many_rows'],
    ['one byte too many', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'), '413 too_large'],
  ])('%s is refused', async (_name, body, expected) => {
    expect(await staff.refusal('importRiders', { body })).toBe(expected)
  })

  test('an unclosed quote is reported with its row', async () => {
    const { body } = await staff.attempt('importRiders', { body: unclosedQuote })
    expect(body.message).toMatch(/^Row 3 /)
  })

  test.each([
    ['last', ['Email,Credits,Notes', 'a@a.qa,1,"tall', 'b@a.qa,2,', 'c@a.qa,3,saddle 7"']],
    ['first', ['Name,Email,Credits', '"Noor,a@a.qa,1', 'Sara",b@a.qa,2']],
  ])('stray quotes in the %s column cannot merge rows', async (_position, lines) => {
    const body = buildCsv(...lines)
    expect(await staff.refusal('importRiders', { body })).toBe('400 import_malformed')
  })

  test('a note with a line break and an address is accepted', async () => {
    const body = buildCsv('Email,Credits,Notes', 'a@a.qa,1,"Sister, Sara\nsara@a.qa"')
    expect(await previewFile(body)).toMatchObject({ riders: [{ credits: 1 }], problems: [] })
  })

  test('no damaged file causes a server error', async () => {
    const edits = fc.array(
      fc.tuple(fc.nat(PLAIN_TEXT.length), fc.constantFrom(...'",\n\t=-9e/٤@', '😀', '99999')),
      { maxLength: 8 },
    )
    await fc.assert(
      fc.asyncProperty(edits, async (insertions) => {
        const characters = [...PLAIN_TEXT]
        for (const [index, text] of insertions) characters.splice(index, 0, text)
        const body = Buffer.from(characters.join(''))
        expect([200, 400]).toContain((await staff.attempt('importRiders', { body })).status)
      }),
      { seed: 1 },
    )
  })
})
