import { readFile, stat } from 'node:fs/promises'
import { resolve } from 'node:path'
import { parseArgs } from 'node:util'
import {
  type ImportOptions,
  importOptions,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
} from '@nabda/core/contract/studio/imports'
import type { AdminCommand } from '../../area'
import { SetupError } from '../../environment'
import { type ClientList, parseClientList } from './clientList'
import { commitImport } from './commit'
import { previewImport } from './preview'
import { formatReport } from './reportText'

const USAGE = '<file.csv> [--commit] [--date-order dmy|mdy] [--expires-on YYYY-MM-DD]'

const FLAGS = {
  commit: { type: 'boolean', default: false },
  'date-order': { type: 'string' },
  'expires-on': { type: 'string' },
} as const

type Arguments = { path: string; commit: boolean; options: ImportOptions }

function parseArguments(args: string[]): Arguments {
  try {
    const { values, positionals } = parseArgs({ args, options: FLAGS, allowPositionals: true })
    const [path] = positionals
    if (!path || positionals.length > 1) throw new Error('Name exactly one file.')
    const { data: options } = importOptions.safeParse({
      dateOrder: values['date-order'],
      expiresOn: values['expires-on'],
    })
    if (!options) throw new Error('--date-order must be dmy or mdy, and --expires-on YYYY-MM-DD.')
    return { path, commit: values.commit, options }
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\nUsage: import-riders ${USAGE}`)
  }
}

async function readListFile(path: string): Promise<Buffer> {
  // npm runs a script in the project's root, and passes the caller's directory as INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path)
  try {
    const { size } = await stat(absolutePath)
    if (size > MAX_IMPORT_BYTES) throw new Error(`it is larger than ${MAX_IMPORT_MEGABYTES} MB`)
    return await readFile(absolutePath)
  } catch (error) {
    throw new SetupError(`Cannot read ${path}: ${(error as Error).message}`)
  }
}

/** A commit waits for the same two answers as the Studio screen. */
function assertChoicesMade(list: ClientList, undatedLots: number, options: ImportOptions): void {
  if (list.ambiguousDate && !options.dateOrder) {
    const { text, dmy, mdy } = list.ambiguousDate
    throw new SetupError(
      `${text} can be read two ways. Add --date-order dmy for ${dmy}, or mdy for ${mdy}.`,
    )
  }
  if (undatedLots > 0 && !options.expiresOn) {
    throw new SetupError('Some credits have no expiry. Choose one with --expires-on YYYY-MM-DD.')
  }
}

export const importCommand: AdminCommand = {
  usage: USAGE,
  run: async (ctx, args, print) => {
    const { path, commit, options } = parseArguments(args)
    const list = await parseClientList(await readListFile(path), options, ctx.clock.now())
    const preview = await previewImport(ctx, list)
    if (!commit) {
      print(formatReport(preview).join('\n'))
      print('This is a preview. Nothing was saved: add --commit to import.')
      return true
    }

    assertChoicesMade(list, preview.totals.undatedLots, options)
    const report = await commitImport(ctx, list, null, ({ processedCount, totalCount }) =>
      print(`Processed ${processedCount} of ${totalCount}`),
    )
    print(formatReport(report).join('\n'))
    print('The import is complete.')
    return true
  },
}
