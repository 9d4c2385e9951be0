import { userInfo } from 'node:os'
import pg from 'pg'
import { SetupError } from '../../server/environment'

/** A database on the server that DATABASE_URL names, or on localhost as the current user. */
export function databaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost')
  url.username ||= encodeURIComponent(process.env.PGUSER || userInfo().username)
  url.pathname = name
  return url.href
}

/** Runs one statement outside any of our databases. */
export async function administer<Row extends object>(
  statement: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client(databaseUrl('postgres'))
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `PostgreSQL did not answer (${error.message || error.code}): start it, or set DATABASE_URL to postgres://user:password@host:5432/nabda_dev.`,
    )
  })
  try {
    return (await client.query<Row>(statement, values)).rows
  } finally {
    await client.end()
  }
}

export async function createDatabase(name: string, template?: string): Promise<string> {
  const source = template ? pg.escapeIdentifier(template) : `template0 encoding 'UTF8'`
  await administer(`create database ${pg.escapeIdentifier(name)} template ${source}`)
  return databaseUrl(name)
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`)
}
