import { sql } from 'kysely'
import type { AdminCommand } from '../area'
import { rowsOf } from '../db/fragments'
import type { Db } from '../db/tables'
import { invariants } from './invariants'

const EXAMPLES = 10

export type Breach = { invariant: string; ids: string[] }

/** Each check is one statement, so it sees one moment of a database that is in use. */
export async function findBreaches(db: Db): Promise<Breach[]> {
  const breaches: Breach[] = []
  for (const [invariant, query] of Object.entries(invariants)) {
    const rows = await rowsOf(
      db,
      // Materialised, or the limit tempts the planner into a plan that is slow to find nothing.
      sql.raw<{ id: string }>(
        `with broken (id) as materialized (${query}) select id from broken limit ${EXAMPLES}`,
      ),
    )
    if (rows.length > 0) breaches.push({ invariant, ids: rows.map((row) => row.id) })
  }
  return breaches
}

export const verifyCommand: AdminCommand = {
  usage: '',
  run: async ({ db }, _args, print) => {
    const breaches = await findBreaches(db)
    for (const invariant of Object.keys(invariants)) {
      const breach = breaches.find((broken) => broken.invariant === invariant)
      print(breach ? `FAILED  ${invariant}: ${breach.ids.join(', ')}` : `ok      ${invariant}`)
    }
    return breaches.length === 0
  },
}
