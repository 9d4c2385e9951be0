import { writeFile } from 'node:fs/promises'
import { runProgram } from '../../bench/support/serverProcess'
import manifest from '../../package.json' with { type: 'json' }
import createTemplateDatabase from '../support/globalSetup'
import { populateDatabase } from '../support/populateDatabase'
import { startStudio } from '../support/studio'

const dropDatabases = await createTemplateDatabase()
const studio = await startStudio()
await populateDatabase(studio)
const { stdout: dump } = await runProgram('pg_dump', [
  // graphile-worker creates and migrates its own schema.
  '--exclude-schema=graphile_worker',
  '--no-owner',
  '--no-privileges',
  '--no-comments',
  '--rows-per-insert=100',
  studio.variables.DATABASE_URL,
])
await studio.stop()
await dropDatabases()

// Without psql meta-commands and settings of newer servers, any supported version can restore it.
const portableDump = dump
  .replace(/^(--|\\(un)?restrict|SET transaction_timeout).*\n/gm, '')
  .replace(/\n{3,}/g, '\n\n')
await writeFile(`test/deploy/databases/${manifest.version}.sql`, portableDump.trim() + '\n')
