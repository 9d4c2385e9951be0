import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely'
import pg from 'pg'
import type { Logger } from 'pino'
import type { Db, Tables } from './tables'

export type Database = { db: Db; pool: pg.Pool }

const CONNECT_TIMEOUT_MS = 10_000
// A new connection must prepare every statement again, so idle ones stay open between requests.
const IDLE_TIMEOUT_MS = 300_000
const KEEP_ALIVE_DELAY_MS = 10_000
const MAX_PREPARED_STATEMENTS = 1000
// Longer lists are bulk writes, whose text differs each time.
const MAX_PREPARED_PARAMETERS = 40

const types = new pg.TypeOverrides()
// A date has no zone, and our counts and serial ids are far below 2^53.
types.setTypeParser(pg.types.builtins.DATE, String)
types.setTypeParser(pg.types.builtins.INT8, Number)

const statementNames = new Map<string, string>()

function statementName(text: string, parameters: number): string | undefined {
  if (parameters === 0 || parameters > MAX_PREPARED_PARAMETERS) return undefined
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `nabda_${statementNames.size}`)
  }
  return statementNames.get(text)
}

/** Kysely sends statements unnamed, which PostgreSQL plans anew each time. A name prepares them. */
function enablePreparedStatements(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): unknown =>
    client.query({ name: statementName(text, values.length), text, values })
  return { query: query as PostgresPoolClient['query'], release: () => client.release() }
}

export function connect(url: string, poolSize: number, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    max: poolSize,
    // Compiling pays off only on queries far longer than any of ours.
    options: '-c jit=off',
    types,
  })
  // A lost connection fails its query and is replaced. Unheard, it would end the process.
  pool.on('error', () => {})
  pool.on('connect', (client) =>
    client.on('error', (error) => log.warn({ err: error }, 'database connection lost')),
  )
  const dialect = new PostgresDialect({
    pool: {
      connect: async () => enablePreparedStatements(await pool.connect()),
      end: () => pool.end(),
    },
  })
  const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })]
  return { db: new Kysely<Tables>({ dialect, plugins }), pool }
}
