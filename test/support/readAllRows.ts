import pg from 'pg'

/** Returns every row of the application's tables as JSON, by table name. */
export async function readAllRows(databaseUrl: string) {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  const { rows: tables } = await client.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
  )
  const rowsByTable: Record<string, object[]> = {}
  for (const { tablename } of tables) {
    const { rows } = await client.query(
      `select to_jsonb(t) as json from ${pg.escapeIdentifier(tablename)} t order by 1`,
    )
    rowsByTable[tablename] = rows.map(({ json }) => json)
  }
  await client.end()
  return rowsByTable
}
