import { z } from 'zod'

type Definition = { skipped: boolean; formatMessage: (value: string) => string }

/** The server replies with this English. The app translates the code. */
const definitions = {
  email_missing: { skipped: true, formatMessage: () => 'There is no e-mail address' },
  email_invalid: { skipped: true, formatMessage: (cell) => `"${cell}" is not an e-mail address` },
  email_shared: {
    skipped: true,
    formatMessage: (email) => `${email} is also the address of a different person`,
  },
  name_invalid: { skipped: true, formatMessage: (name) => `"${name}" is too long for a name` },
  name_garbled: {
    skipped: true,
    formatMessage: (name) => `"${name}" has lost its letters. Export the list again as "CSV UTF-8"`,
  },
  credits_negative: { skipped: true, formatMessage: (cell) => `Credits are negative: ${cell}` },
  credits_invalid: {
    skipped: true,
    formatMessage: (cell) => `"${cell}" is not a plain whole number of credits, or Unlimited`,
  },
  date_invalid: { skipped: true, formatMessage: (cell) => `"${cell}" is not an expiry date` },
  date_ambiguous: {
    skipped: true,
    formatMessage: (cell) =>
      `${cell} can be read two ways. Choose the date order: day first (dmy) or month first (mdy)`,
  },
  extra_cells: {
    skipped: true,
    formatMessage: (cell) => `"${cell}" is beyond the last column, so the cells may have shifted`,
  },
  row_duplicate: {
    skipped: true,
    formatMessage: (row) => `It repeats row ${row}. If she has both packs, add them up on one row`,
  },
  related_row_skipped: {
    skipped: true,
    formatMessage: (row) => `Row ${row} is hers too and has a problem. Her rows come in together`,
  },
  account_deleted: {
    skipped: true,
    formatMessage: (email) => `${email} deleted her account, and is not brought back`,
  },
  already_imported: {
    skipped: true,
    formatMessage: (email) =>
      `${email} was imported before with other credits or dates. Adjust them on her profile`,
  },
  name_differs: {
    skipped: false,
    formatMessage: (name) => `The account with this address is named ${name}, and gets the credits`,
  },
  phone_invalid: {
    skipped: false,
    formatMessage: (cell) => `"${cell}" is not a phone number, so she comes in without one`,
  },
  phone_rounded: {
    skipped: false,
    formatMessage: (cell) =>
      `A spreadsheet rounded her phone number to ${cell}, so she comes in without one`,
  },
  visits_invalid: {
    skipped: false,
    formatMessage: (cell) => `"${cell}" is not a number of visits, so none are counted`,
  },
  credits_missing: {
    skipped: false,
    formatMessage: (cell) =>
      `The row has "${cell}" but no credits, so none are added. Enter a number, or Unlimited`,
  },
  credits_expired: {
    skipped: false,
    formatMessage: (date) => `The row expired on ${date}, so she comes in without its credits`,
  },
  no_credits_column: {
    skipped: false,
    formatMessage: () => 'No column of credits was found. If there is one, name it Credits',
  },
} satisfies Record<string, Definition>

type ImportProblemCode = keyof typeof definitions

const MAX_VALUE_LENGTH = 80

export const importProblem = z
  .object({
    row: z.int().describe('As a spreadsheet numbers it'),
    code: z.enum(Object.keys(definitions) as ImportProblemCode[]),
    value: z.string().describe('The cell, address, date or row that the message quotes'),
    message: z.string(),
    skipped: z.boolean().describe('False for a warning about a row that is imported'),
  })
  .meta({ id: 'ImportProblem' })
export type ImportProblem = z.infer<typeof importProblem>

export function createProblem(row: number, code: ImportProblemCode, quoted = ''): ImportProblem {
  const { skipped, formatMessage }: Definition = definitions[code]
  const value = quoted.length > MAX_VALUE_LENGTH ? `${quoted.slice(0, MAX_VALUE_LENGTH)}…` : quoted
  return { row, code, value, message: formatMessage(value), skipped }
}
