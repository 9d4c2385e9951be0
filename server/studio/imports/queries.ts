import type { ExistingAccount, RiderChange } from '@nabda/core/rules/imports/plan'
import { UNLIMITED } from '@nabda/core/rules/orders'
import { endOfStudioDay, studioDateOf } from '@nabda/core/rules/time'
import { sql } from 'kysely'
import { isoOf, rowsOf } from '../../db/fragments'
import type { Db } from '../../db/tables'
import type { Unit } from '../../db/transact'

export async function readAccountIds(db: Db, emails: string[]): Promise<string[]> {
  const accounts = await rowsOf(
    db,
    sql<{ id: string }>`select id from users where email in (select unnest(${emails}::text[]))`,
  )
  return accounts.map((account) => account.id)
}

type AccountRow = Omit<ExistingAccount, 'importedLots'> & {
  email: string
  lots: { total: number; unlimited: boolean; expiresAt: string }[]
}

export async function readAccounts(
  db: Db,
  emails: string[],
): Promise<Map<string, ExistingAccount>> {
  const accounts = await rowsOf(
    db,
    sql<AccountRow>`
      select id, email, first_name, last_name, phone, earlier_rides, trial_used,
        has_imported_history, (
        select coalesce(json_agg(json_build_object('total', total, 'unlimited', unlimited,
          'expiresAt', ${sql.raw(isoOf('expires_at'))})), '[]')
        from credit_lots where user_id = u.id and reason = 'import') as lots
      from users u where email in (select unnest(${emails}::text[]))`,
  )
  return new Map(
    accounts.map(({ email, lots, ...account }) => {
      const importedLots = lots.map(({ total, unlimited, expiresAt }) => ({
        credits: unlimited ? UNLIMITED : total,
        expiresOn: studioDateOf(expiresAt),
      }))
      return [email, { ...account, importedLots }]
    }),
  )
}

/** The indexes in `emailHashes` of the addresses whose account was deleted. */
export async function readDeletedIndexes(db: Db, emailHashes: Buffer[]): Promise<Set<number>> {
  const matches = await rowsOf(
    db,
    sql<{ index: number }>`
      select position - 1 as index
      from unnest(${emailHashes}::bytea[]) with ordinality as listed (email_hash, position)
      join departed_addresses using (email_hash)`,
  )
  return new Set(matches.map((match) => match.index))
}

/** `friendCode` is null for an existing account, which keeps its own. */
export type AccountChange = RiderChange & { accountId: string; friendCode: string | null }

/** A set of `users` rows in one JSON parameter, so that the statement is prepared only once. */
function serializeProfiles(changes: AccountChange[]): string {
  return JSON.stringify(
    changes.map(({ accountId, email, friendCode, profile }) => ({
      id: accountId,
      email,
      first_name: profile.firstName,
      last_name: profile.lastName,
      phone: profile.phone,
      earlier_rides: profile.earlierRides,
      trial_used: profile.trialUsed,
      has_imported_history: profile.hasImportedHistory,
      friend_code: friendCode,
    })),
  )
}

async function insertAccounts({ db, now }: Unit, changes: AccountChange[]): Promise<void> {
  if (changes.length === 0) return
  await sql`
    insert into users (id, email, first_name, last_name, phone, earlier_rides, trial_used,
      has_imported_history, friend_code, created_at)
    select id, email, first_name, last_name, phone, earlier_rides, trial_used,
      has_imported_history, friend_code, ${now}
    from json_populate_recordset(null::users, ${serializeProfiles(changes)})
  `.execute(db)
}

async function updateAccounts({ db }: Unit, changes: AccountChange[]): Promise<void> {
  if (changes.length === 0) return
  await sql`
    update users u set first_name = c.first_name, last_name = c.last_name, phone = c.phone,
      earlier_rides = c.earlier_rides, trial_used = c.trial_used,
      has_imported_history = c.has_imported_history
    from json_populate_recordset(null::users, ${serializeProfiles(changes)}) c where c.id = u.id
  `.execute(db)
}

/** The set-based form of `grantLot`: each lot is filled by its ledger row. */
async function insertLots(
  { db, now }: Unit,
  changes: AccountChange[],
  actorId: string | null,
): Promise<void> {
  const lots = changes.flatMap(({ accountId, newLots }) =>
    newLots.map(({ credits, expiresOn }) => ({
      user_id: accountId,
      unlimited: credits === UNLIMITED,
      total: credits === UNLIMITED ? 0 : credits,
      expires_at: endOfStudioDay(expiresOn),
    })),
  )
  if (lots.length === 0) return
  await sql`
    with lots as (
      insert into credit_lots (user_id, reason, unlimited, total, expires_at, created_at)
      select user_id, 'import', unlimited, total, expires_at, ${now}
      from json_populate_recordset(null::credit_lots, ${JSON.stringify(lots)})
      returning id, user_id, total
    )
    insert into ledger (user_id, lot_id, kind, delta, actor_id, created_at)
    select user_id, id, 'added', total, ${actorId}, ${now} from lots
  `.execute(db)
}

/** Existing accounts must be locked. */
export async function writeChanges(
  unit: Unit,
  changes: AccountChange[],
  actorId: string | null,
): Promise<void> {
  const created = changes.filter(({ outcome }) => outcome === 'created')
  const updated = changes.filter(({ outcome }) => outcome === 'updated')
  await insertAccounts(unit, created)
  await updateAccounts(unit, updated)
  await insertLots(unit, changes, actorId)
}

/**
 * Every connection caches plans, including those of foreign key checks and triggers. Plans made for
 * nearly empty tables scan them whole, and only new statistics replace them.
 */
export async function refreshStatistics(db: Db): Promise<void> {
  await sql`analyze (skip_locked) users (id, email), credit_lots, ledger`.execute(db)
}

/**
 * One staff log entry covers a whole run. Each batch adds its riders in its own transaction, so the
 * entry is also right after an interruption. Returns the entry's id.
 */
export async function addToLogEntry(
  { db, now }: Unit,
  entryId: number | null,
  { actorId, riderCount }: { actorId: string | null; riderCount: number },
): Promise<number> {
  if (entryId !== null) {
    await sql`update staff_log set amount = amount + ${riderCount} where id = ${entryId}`.execute(
      db,
    )
    return entryId
  }
  const { id } = await db
    .insertInto('staffLog')
    .values({ actorId, action: 'riders_imported', amount: riderCount, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow()
  return id
}
