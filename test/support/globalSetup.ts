import { randomBytes } from 'node:crypto'
import { administer, createDatabase, dropDatabase } from '../../dev/server/databases'
import { connect } from '../../server/db/connect'
import { migrate } from '../../server/db/migrate'
import { createLog } from '../../server/log'
import { runCommand } from '../../server/runCommand'

/** Migrates one template for the run to copy. Afterwards, drops it and any copy left behind. */
export default async function setUp() {
  const template = `nabda_test_${randomBytes(4).toString('hex')}`
  await runCommand(async () => {
    const database = connect(await createDatabase(template), 5, createLog('silent'))
    await migrate(database).finally(() => database.pool.end())
  })
  process.env.NABDA_TEST_TEMPLATE = template

  return async () => {
    const left = await administer<{ datname: string }>(
      'select datname from pg_database where starts_with(datname, $1)',
      [template],
    )
    for (const { datname } of left) await dropDatabase(datname)
  }
}
