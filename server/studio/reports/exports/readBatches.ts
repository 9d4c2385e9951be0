import { CamelCasePlugin, type CompiledQuery, type UnknownRow } from 'kysely'
import type { Pool } from 'pg'
import Cursor from 'pg-cursor'

const BATCH_SIZE = 500

const camelCase = new CamelCasePlugin()

/**
 * Reads `query` through a cursor, fetching each batch only on demand. Kysely's `stream()` is not
 * used: it awaits `Cursor.close()`, which never settles on a lost connection and so leaks it.
 */
export async function* readBatches<Row>(
  pool: Pool,
  { sql, parameters, queryId }: CompiledQuery<Row>,
): AsyncGenerator<Row[]> {
  const client = await pool.connect()
  let isCursorOpen = true
  try {
    const cursor = client.query(new Cursor<UnknownRow>(sql, [...parameters]))
    while (isCursorOpen) {
      const rows = await cursor.read(BATCH_SIZE)
      isCursorOpen = rows.length === BATCH_SIZE
      const result = await camelCase.transformResult({ queryId, result: { rows } })
      yield result.rows as Row[]
    }
  } finally {
    // Passing true destroys the connection, and with it the unfinished cursor.
    client.release(isCursorOpen)
  }
}
