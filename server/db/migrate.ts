import { Logger, runMigrations } from 'graphile-worker'
import { type Migration, Migrator, sql } from 'kysely'
import type { Database } from './connect'
import accounts from './migrations/001-accounts'
import studio from './migrations/002-studio'
import schedule from './migrations/003-schedule'
import shop from './migrations/004-shop'
import bookings from './migrations/005-bookings'
import friends from './migrations/006-friends'
import notices from './migrations/007-notices'
import staff from './migrations/008-staff'
import passkeys from './migrations/009-passkeys'
import desk from './migrations/010-desk'
import reports from './migrations/011-reports'
import imports from './migrations/012-imports'
import importedHistory from './migrations/013-imported-history'

function script(statements: string): Migration {
  return { up: async (db) => void (await sql.raw(statements).execute(db)) }
}

// A released migration is never edited: add the next one.
const migrations = {
  '001-accounts': script(accounts),
  '002-studio': script(studio),
  '003-schedule': script(schedule),
  '004-shop': script(shop),
  '005-bookings': script(bookings),
  '006-friends': script(friends),
  '007-notices': script(notices),
  '008-staff': script(staff),
  '009-passkeys': script(passkeys),
  '010-desk': script(desk),
  '011-reports': script(reports),
  '012-imports': script(imports),
  '013-imported-history': script(importedHistory),
}

/** Brings our tables and the job queue's up to date. Processes that start together take turns. */
export async function migrate({ db, pool }: Database): Promise<void> {
  const turn = await pool.connect()
  try {
    await turn.query(`select pg_advisory_lock(hashtext('nabda migrations'))`)
    const provider = { getMigrations: () => Promise.resolve(migrations) }
    const { error } = await new Migrator({ db, provider }).migrateToLatest()
    if (error) throw new Error('The database could not be migrated', { cause: error })
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) })
  } finally {
    // Closing the connection releases the lock.
    turn.release(true)
  }
}
