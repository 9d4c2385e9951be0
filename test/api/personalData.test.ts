import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { beforeAll, expect, test } from 'vitest'
import { keyedHash } from '../../server/auth/hashes'
import { liveFullLife, PERSONAL } from '../support/riderLife'
import { sharedStudio } from '../support/sharedStudio'

/**
 * Every column that points at a rider: whether it still does after she deletes her account, and
 * which part of her data copy has its rows. Null is a row that is another rider's or in transit.
 */
const decisions: Record<string, [deletion: 'erased' | 'kept', copy: string | null]> = {
  'bookings.user_id': ['kept', 'bookings'],
  'credit_lots.user_id': ['kept', 'creditLots'],
  'friend_barriers.other_id': ['erased', null],
  'friend_barriers.user_id': ['erased', 'blocked'],
  'friendships.addressee_id': ['erased', 'friends'],
  'friendships.requester_id': ['erased', 'requestsSent'],
  'instructors.user_id': ['erased', 'instructorProfile'],
  'invites.from_user_id': ['erased', 'invites'],
  'invites.to_user_id': ['erased', 'invites'],
  'ledger.actor_id': ['kept', null],
  'ledger.user_id': ['kept', 'ledger'],
  'mail_outbox.user_id': ['erased', null],
  'notice_outbox.about_user_id': ['erased', null],
  'notice_outbox.user_id': ['erased', null],
  'notice_settings.user_id': ['erased', 'noticeSettings'],
  'notifications.about_user_id': ['erased', null],
  'notifications.user_id': ['erased', 'notices'],
  'orders.refunded_by': ['kept', null],
  'orders.user_id': ['kept', 'orders'],
  'passkey_challenges.user_id': ['erased', null],
  'passkeys.user_id': ['erased', 'passkeys'],
  'sessions.user_id': ['erased', 'signIns'],
  'staff_log.actor_id': ['kept', null],
  'staff_log.rider_id': ['kept', 'staffRecords'],
  'stored_replies.user_id': ['erased', null],
  'waitlist_entries.user_id': ['erased', 'waitlists'],
}
const erased = Object.keys(decisions).filter((column) => decisions[column][0] === 'erased')

const studio = sharedStudio()
const rows = async (sql: string, ...values: string[]) =>
  (await studio.ctx.pool.query(sql, values)).rows

async function snapshot(riderId: string) {
  const pointing = []
  for (const name of erased) {
    const [table, column] = name.split('.')
    if ((await rows(`select from ${table} where ${column} = $1`, riderId)).length)
      pointing.push(name)
  }
  const { stdout } = await promisify(execFile)('pg_dump', [studio.variables.DATABASE_URL])
  const sales = await rows(
    'select status, count(*), sum(amount_qar) from orders group by 1 order by 1',
  )
  return { pointing, sales, dump: stdout.toLowerCase() }
}

let life, copy, before, after

beforeAll(async () => {
  life = await liveFullLife(studio)
  copy = (await life.her.attempt('exportMyData')).text
  before = await snapshot(life.her.id)
  await life.her.call('deleteMe')
  after = await snapshot(life.her.id)
})

test('deletion and the data copy have decided about every column that points at a rider', async () => {
  const columns = await rows(`
    select attrelid::regclass || '.' || attname as name
    from pg_attribute join pg_class t on t.oid = attrelid
    where relkind = 'r' and relnamespace = 'public'::regnamespace and (attname ~ '(user|rider)_id$'
      or exists (select from pg_constraint
        where conrelid = attrelid and attnum = any(conkey) and confrelid = 'users'::regclass))`)
  expect(columns.map((column) => column.name).sort()).toEqual(Object.keys(decisions).sort())
})

test('her copy has her profile and every part, and no id or address of anyone else', () => {
  const parts = JSON.parse(copy)
  expect(parts.profile).toMatchObject({ ...PERSONAL, shoeSize: 38 })
  expect(parts.bookings).toMatchObject([{ class: 'Climb', bike: 1 }, { bike: 7 }])
  for (const [, part] of Object.values(decisions)) {
    if (part) expect(Object.keys(parts[part]), part).not.toEqual([])
  }
  for (const other of [life.friend, life.desk]) {
    expect(copy).not.toContain(other.id)
    expect(copy).not.toContain(other.email)
  }
})

test.each([...Object.values(PERSONAL), '66778899', 'Balqis'])('a dump loses %s', (value) => {
  const linesWith = ({ dump }) =>
    dump.split('\n').filter((line) => line.includes(value.toLowerCase()))
  expect(linesWith(before)).not.toEqual([])
  expect(linesWith(after)).toEqual([])
})

test('no erased column points at her any longer', () => {
  expect(before.pointing).toEqual(erased)
  expect(after.pointing).toEqual([])
})

test('the hash of her address is left in one row, and in no code or rate limit', () => {
  const count = ({ dump }, encoding: BufferEncoding) =>
    dump.split(keyedHash(studio.ctx, PERSONAL.email).toString(encoding).toLowerCase()).length - 1
  expect(count(before, 'base64url')).toBe(1)
  expect([count(after, 'base64url'), count(after, 'hex')]).toEqual([0, 1])
})

test('her own row holds nothing but random ids and two dates', async () => {
  const [row] = await rows('select * from users where id = $1', life.her.id)
  const filled = Object.keys(row).filter((column) => row[column] && String(row[column]).trim())
  expect(filled).toEqual([
    'id',
    'auth_id',
    'purchase_tag',
    'role',
    'language',
    'created_at',
    'deleted_at',
  ])
  expect(row.role).toBe('rider')
})

test('sales totals are unchanged', () => {
  expect(after.sales).toEqual(before.sales)
  expect(after.sales).toEqual([
    { status: 'paid', count: 1, sum: '450.00' },
    { status: 'refunded', count: 1, sum: '450.00' },
  ])
})
