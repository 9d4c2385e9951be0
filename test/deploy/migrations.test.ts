import { readdirSync } from 'node:fs'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { runProgram } from '../../bench/support/serverProcess'
import { createDatabase } from '../../dev/server/databases'
import { connect, type Database } from '../../server/db/connect'
import { migrate } from '../../server/db/migrate'
import { createLog } from '../../server/log'
import { findBreaches } from '../../server/verify/verify'
import { readAllRows } from '../support/readAllRows'
import { newDatabaseName } from '../support/studio'

const FIXTURE_DIRECTORY = 'test/deploy/databases'

async function describeSchema(database: Database) {
  const { rows } = await database.pool.query(`
    select concat_ws(' ', table_name, column_name, udt_name, is_nullable) as definition
    from information_schema.columns where table_schema = 'public'
    union all select indexname from pg_indexes where schemaname = 'public'
    union all select conname from pg_constraint
      where connamespace = 'public'::regnamespace and contype <> 'n'
    order by 1`)
  return rows.map(({ definition }) => definition)
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('the database fixture %s', (filename) => {
  let databaseUrl: string
  let database: Database
  let originalRows: Record<string, object[]>

  beforeAll(async () => {
    databaseUrl = await createDatabase(newDatabaseName())
    const path = `${FIXTURE_DIRECTORY}/${filename}`
    await runProgram('psql', ['--no-psqlrc', '--set=ON_ERROR_STOP=1', '--file', path, databaseUrl])
    originalRows = await readAllRows(databaseUrl)
    database = connect(databaseUrl, 5, createLog('silent'))
    await migrate(database)
  })

  afterAll(() => database.pool.end())

  test('has rows in every table that stores data between requests', () => {
    const emptyTables = Object.keys(originalRows).filter((name) => originalRows[name].length === 0)

    expect(emptyTables).toEqual(['import_runs'])
  })

  test('keeps every row and value through the migrations', async () => {
    const migratedRows = await readAllRows(databaseUrl)

    for (const [table, rows] of Object.entries(originalRows)) {
      const expected = expect.arrayContaining(rows.map((row) => expect.objectContaining(row)))
      expect(migratedRows[table], table).toEqual(expected)
    }
  })

  test('satisfies every invariant after the migrations', async () => {
    expect(await findBreaches(database.db)).toEqual([])
  })

  // This fails if a released migration was edited instead of followed by a new one.
  test('migrates to the columns, indexes and constraints of a new database', async () => {
    const newUrl = await createDatabase(newDatabaseName(), process.env.NABDA_TEST_TEMPLATE)
    const newDatabase = connect(newUrl, 1, createLog('silent'))
    const expected = await describeSchema(newDatabase)
    await newDatabase.pool.end()

    expect(await describeSchema(database)).toEqual(expected)
  })
})
