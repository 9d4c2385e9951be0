import pg from 'pg'
import { SetupError } from '../../server/environment'
import { administer, createDatabase, databaseUrl } from './databases'

/**
 * Creates the database if it is missing, marks it as ours and returns its address. One that has
 * tables and no mark is refused, so that test logins can never land in a live studio.
 */
export async function claimDevDatabase(name: string): Promise<string> {
  const known = await administer('select from pg_database where datname = $1', [name])
  const url = known.length > 0 ? databaseUrl(name) : await createDatabase(name)
  const client = new pg.Client(url)
  await client.connect()
  try {
    const { rows } = await client.query<{ schemaname: string }>(
      `select schemaname from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
    )
    if (rows.length === 0) {
      await client.query('create schema sample; create table sample.days (day date primary key)')
    } else if (!rows.some((table) => table.schemaname === 'sample')) {
      throw new SetupError(
        `The database "${name}" holds data that \`npm run dev\` did not make: set DATABASE_URL to a new or empty one.`,
      )
    }
    return url
  } finally {
    await client.end()
  }
}
