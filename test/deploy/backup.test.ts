import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { runProgram } from '../../bench/support/serverProcess'
import { createDatabase } from '../../dev/server/databases'
import { createClient } from '../support/client'
import { populateDatabase } from '../support/populateDatabase'
import { readAllRows } from '../support/readAllRows'
import { runAdmin } from '../support/runCommands'
import { sharedStudio } from '../support/sharedStudio'
import { newDatabaseName } from '../support/studio'

const studio = sharedStudio()
let backupDirectory: string
let riderToken: string

// The pg_dump and pg_restore options are those of docs/deploying.md.
async function restoreBackup() {
  const url = await createDatabase(newDatabaseName())
  const args = ['--no-owner', '--single-transaction', '--dbname', url, 'nabda.dump']
  await runProgram('pg_restore', args, { cwd: backupDirectory })
  return url
}

beforeAll(async () => {
  riderToken = (await populateDatabase(studio)).rider.token
  backupDirectory = await mkdtemp(join(tmpdir(), 'nabda-backup-'))
  const args = ['--format=custom', '--file=nabda.dump', studio.variables.DATABASE_URL]
  await runProgram('pg_dump', args, { cwd: backupDirectory })
})

afterAll(() => rm(backupDirectory, { recursive: true }))

test('a restored backup has every row of the original', async () => {
  const restoredRows = await readAllRows(await restoreBackup())

  expect(restoredRows.bookings.length).toBeGreaterThan(0)
  expect(restoredRows).toEqual(await readAllRows(studio.variables.DATABASE_URL))
})

test('a restored backup passes verify', async () => {
  const variables = { ...studio.variables, DATABASE_URL: await restoreBackup() }

  expect((await runAdmin(['verify'], variables)).exitCode).toBe(0)
})

test('a server on a restored backup refunds a cancellation under an existing token', async () => {
  const server = await studio.addServer({ DATABASE_URL: await restoreBackup() })
  const rider = createClient(server.url, riderToken)
  const { balance } = await rider.call('readWallet')
  const { upcoming } = await rider.call('listBookings')

  await rider.call('cancelBooking', { params: upcoming.at(-1), body: {} })

  expect((await rider.call('readWallet')).balance).toBe(balance + 1)
})
