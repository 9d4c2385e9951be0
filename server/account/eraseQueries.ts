import { sql } from 'kysely'
import type { Db } from '../db/tables'

type Leaver = { id: string; email: string; emailHash: Buffer; idHash: Buffer }

async function eraseSignIns(db: Db, { id, emailHash, idHash }: Leaver): Promise<void> {
  for (const table of ['sessions', 'passkeys', 'passkeyChallenges'] as const) {
    await db.deleteFrom(table).where('userId', '=', id).execute()
  }
  await db.deleteFrom('oneTimeCodes').where('emailHash', '=', emailHash).execute()
  const limitKeys = [emailHash, idHash].map((hash) => hash.toString('base64url'))
  await sql`delete from rate_limits where split_part(key, ':', 2) = any(${limitKeys})`.execute(db)
}

async function eraseFriendships(db: Db, { id }: Leaver): Promise<void> {
  await sql`delete from friendships where ${id} in (requester_id, addressee_id)`.execute(db)
  await sql`delete from friend_barriers where ${id} in (user_id, other_id)`.execute(db)
  await sql`delete from invites where ${id} in (from_user_id, to_user_id)`.execute(db)
}

/** A reply stored for someone else names her only beside her id or her address. */
async function eraseMentions(db: Db, { id, email }: Leaver): Promise<void> {
  await sql`
    delete from stored_replies where user_id = ${id}
      or strpos(reply::text, ${id}) > 0 or strpos(reply::text, ${JSON.stringify(email)}) > 0
  `.execute(db)
  await sql`update ledger set note = null where user_id = ${id} and note is not null`.execute(db)
  await db.updateTable('orders').set({ message: null }).where('userId', '=', id).execute()
  await db.updateTable('staffLog').set({ note: null }).where('riderId', '=', id).execute()
  await db.updateTable('instructors').set({ userId: null }).where('userId', '=', id).execute()
}

/** Her row stays for the orders, bookings and ledger, and its purchase tag for a late payment. */
async function blankProfile(db: Db, { id }: Leaver, now: Date): Promise<void> {
  await sql`
    update users set deleted_at = ${now}, auth_id = default, role = default,
      email = null, first_name = null, last_name = null, phone = null, dob = null,
      emergency_contact = null, woman_confirmed = default, set_up_at = null, waiver_version = null,
      waiver_accepted_at = null, friend_code = null, share_bookings = default, language = default,
      favourite_bike_ids = default, own_shoes = default, shoe_size = null, saddle_height = default,
      saddle_distance = default, handlebar_height = default, deactivated_at = null,
      deactivation_reason = null, sharing_decided = default, earlier_rides = default,
      has_imported_history = default
    where id = ${id}
  `.execute(db)
}

export async function eraseRider(db: Db, leaver: Leaver, now: Date): Promise<void> {
  for (const erase of [eraseSignIns, eraseFriendships, eraseMentions]) await erase(db, leaver)
  await blankProfile(db, leaver, now)
}

export async function rememberAddress(db: Db, leaver: Leaver, trialUsed: boolean): Promise<void> {
  await sql`
    insert into departed_addresses (email_hash, trial_used, deactivated)
    select ${leaver.emailHash}, ${trialUsed}, deactivated_at is not null
    from users where id = ${leaver.id}
    on conflict (email_hash) do update
      set trial_used = excluded.trial_used, deactivated = excluded.deactivated
  `.execute(db)
}
