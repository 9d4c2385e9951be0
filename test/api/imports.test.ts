import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { UNLIMITED } from '@nabda/core/rules/orders'
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { buildCsv, createEmail, LIST_HEADER, listProblems, readFixture } from '../support/imports'
import { sharedStudio } from '../support/sharedStudio'
import { startStudio } from '../support/studio'

const studio = sharedStudio()
let staff
beforeAll(async () => void (staff = await studio.addRider({ role: 'staff' })))

const commitFile = (body, query = {}) =>
  staff.call('importRiders', { body, query: { ...query, commit: 'true' } })

const queryRows = async (text: string, ...values: unknown[]) =>
  (await studio.ctx.pool.query(text, values)).rows

async function countRecords() {
  const tables = ['users', 'credit_lots', 'ledger', 'staff_log']
  return queryRows(`select ${tables.map((name) => `(select count(*) from ${name}) as ${name}`)}`)
}

/** Imports one rider, then signs her in. */
async function importRider(credits: string, expiry = '2031-03-25', query = {}) {
  const email = createEmail()
  const file = buildCsv(LIST_HEADER, `Hessa,Mansour,${email},${credits},${expiry}`)
  await commitFile(file, query)
  return { file, ...(await studio.addRider({ email, blank: true })) }
}

test('a preview writes nothing', async () => {
  const before = await countRecords()
  const body = buildCsv(LIST_HEADER, `A,B,${createEmail()},4,2031-03-25`)
  await staff.call('importRiders', { body, query: { commit: 'false' } })
  expect(await countRecords()).toEqual(before)
})

test('a commit reports exactly what its preview did', async () => {
  const body = buildCsv(LIST_HEADER, `A,B,${createEmail()},4,`, `C,D,${createEmail()},999,`, 'E,F')
  const preview = await staff.call('importRiders', { body, query: {} })
  expect(await commitFile(body)).toEqual(preview)
})

test('the totals count riders, credits, memberships and skipped rows', async () => {
  const email = createEmail()
  const rows = [`A,B,${email},4,2031-03-25`, `A,B,${email},6,`, `C,D,${createEmail()},999,`, 'E,F']
  expect((await commitFile(buildCsv(LIST_HEADER, ...rows))).totals).toEqual({
    created: 2,
    updated: 0,
    unchanged: 0,
    credits: 10,
    memberships: 1,
    undatedLots: 2,
    skippedRows: 1,
  })
})

describe('imported credits', () => {
  test('last to the close of their studio day', async () => {
    const rider = await importRider('4')
    expect(await rider.call('readWallet')).toMatchObject({
      balance: 4,
      lots: [{ reason: 'import', total: 4, expiresAt: '2031-03-25T20:59:59.999Z' }],
    })
  })

  test('take the expiry that staff chose where they have none', async () => {
    const rider = await importRider('4', '', { expiresOn: '2027-06-30' })
    const { lots } = await rider.call('readWallet')
    expect(lots).toMatchObject([{ expiresAt: '2027-06-30T20:59:59.999Z' }])
  })

  test('cannot be given an expiry in the past', async () => {
    const input = { body: readFixture('plain.csv'), query: { expiresOn: '2027-01-06' } }
    const { status, body } = await staff.attempt('importRiders', input)
    expect([status, body.field]).toEqual([400, 'expiresOn'])
  })

  test('are a membership from 999 up', async () => {
    const rider = await importRider('999')
    expect(await rider.call('readWallet')).toMatchObject({
      balance: 0,
      lots: [{ unlimited: true }],
    })
  })

  test('are not sales', async () => {
    const rider = await importRider('4')
    expect(await queryRows('select from orders where user_id = $1', rider.id)).toEqual([])
  })

  test('are in the ledger under the staff member who imported them', async () => {
    const { id } = await importRider('4')
    const rows = await queryRows('select kind, delta, actor_id from ledger where user_id = $1', id)
    expect(rows).toEqual([{ kind: 'added', delta: 4, actor_id: staff.id }])
  })
})

describe('an imported rider', () => {
  const profile = {
    phone: '55123456',
    dob: '1998-03-14',
    emergencyContact: 'Huda, 5500 1122',
    womanConfirmed: true,
  }

  test('cannot book before she confirms her profile', async () => {
    const [rider, session] = [await importRider('4'), await studio.addClass()]
    const refusal = await rider.refusal('createBooking', { body: session.seat(1) })
    expect(refusal).toMatch(/profile_incomplete$/)
  })

  test('cannot book before she accepts the waiver', async () => {
    const [rider, session] = [await importRider('4'), await studio.addClass()]
    await rider.call('updateMe', { body: profile })
    const refusal = await rider.refusal('createBooking', { body: session.seat(1) })
    expect(refusal).toMatch(/waiver_required$/)
  })

  test.each([
    ['4', false],
    ['Unlimited', false],
    ['0', true],
  ])('with %s credits has trialAvailable %s', async (credits, expected) => {
    const rider = await importRider(credits)
    expect((await rider.call('readWallet')).trialAvailable).toBe(expected)
  })

  test('keeps her visits as earlier rides', async () => {
    const email = createEmail()
    await commitFile(buildCsv('Email,Total Visits', `${email},49`))
    const rows = await queryRows('select earlier_rides from users where email = $1', email)
    expect(rows).toEqual([{ earlier_rides: 49 }])
  })
})

describe('a rider who already has an account', () => {
  const buildList = ({ email }) =>
    buildCsv('Name,Email,Phone,Credits', `Other Name,${email.toUpperCase()},66778899,4`)

  test('gets the credits on top of her own', async () => {
    const rider = await studio.addRider({ credits: 2 })
    await commitFile(buildList(rider))
    expect(await rider.balance()).toBe(6)
  })

  test('keeps her own profile', async () => {
    const rider = await studio.addRider()
    await commitFile(buildList(rider))
    expect(await rider.call('readMe')).toEqual({ ...rider.user, trialUsed: true })
  })

  test('is pointed out if the row has another name', async () => {
    const report = await commitFile(buildList(await studio.addRider()))
    expect(listProblems(report)).toEqual(['2 name_differs'])
  })

  test('gets a credit instead of the trial when she cancels an earlier trial booking', async () => {
    const rider = await studio.addRider()
    const booking = await rider.book(await studio.addClass(), 1, true)
    await commitFile(buildCsv('Email,Last visit', `${rider.email},2026-11-02`))

    await rider.cancel(booking)

    expect(await rider.call('readWallet')).toMatchObject({ trialAvailable: false, balance: 1 })
  })

  test('stays deactivated', async () => {
    const rider = await studio.addRider()
    const params = { id: rider.id }
    await staff.call('deactivateRider', { params, body: { reason: 'Conduct' } })
    await commitFile(buildList(rider))
    expect((await staff.call('readRider', { params })).deactivatedAt).not.toBeNull()
  })
})

describe('a second run', () => {
  const [header, ...rows] = readFixture('plain.csv').toString().trim().split('\n')

  test.each([
    ['the same file', readFixture('plain.csv')],
    ['a re-saved copy', readFixture('spreadsheet.csv')],
    ['a re-ordered copy', buildCsv(header, ...rows.toReversed())],
  ])('of %s adds nothing', async (_name, file) => {
    await commitFile(readFixture('plain.csv'))
    const before = await countRecords()
    expect(await commitFile(file)).toMatchObject({ totals: { unchanged: 3 }, problems: [] })
    expect(await countRecords()).toEqual(before)
  })

  test('with another chosen expiry adds nothing', async () => {
    const rider = await importRider('4', '', { expiresOn: '2027-06-30' })
    await commitFile(rider.file, { expiresOn: '2027-12-31' })
    expect(await rider.balance()).toBe(4)
  })

  test('does not refill credits that are gone', async () => {
    const rider = await importRider('4')
    const body = { amount: -4, reason: 'Refunded in cash' }
    await staff.call('adjustCredits', { params: { id: rider.id }, body })
    await commitFile(rider.file)
    expect(await rider.balance()).toBe(0)
  })

  test('of a corrected file adds only the corrected row', async () => {
    const [validRow, email] = [`A,B,${createEmail()},4,2031-03-25`, createEmail()]
    await commitFile(buildCsv(LIST_HEADER, validRow, `C,D,${email},-3,2031-03-25`))
    const { totals } = await commitFile(
      buildCsv(LIST_HEADER, validRow, `C,D,${email},3,2031-03-25`),
    )
    expect(totals).toMatchObject({ created: 1, unchanged: 1, credits: 3 })
  })
})

describe("the studio's own riders export", () => {
  async function exportRider() {
    const rider = await studio.addRider({ firstName: '=1+1', credits: 5, earlierRides: 12 })
    await studio.addCredits(rider, 'unlimited', 10)
    return { rider, file: await staff.call('exportCsv', { query: { kind: 'riders' } }) }
  }

  test('changes nothing in the studio that it came from', async () => {
    const { file } = await exportRider()
    expect((await commitFile(file)).totals).toMatchObject({ created: 0, updated: 0, credits: 0 })
  })

  test('restores a rider, her credits and her membership in an empty database', async () => {
    const { rider, file } = await exportRider()
    const emptyStudio = await startStudio()
    onTestFinished(() => emptyStudio.stop())
    const manager = await emptyStudio.addRider({ role: 'staff' })
    const report = await manager.call('importRiders', { body: file, query: { commit: 'true' } })
    expect(report.riders.filter(({ email }) => email === rider.email)).toMatchObject([
      { firstName: '=1+1', phone: rider.user.phone, credits: 5, expiresOn: '2027-02-06' },
      { credits: UNLIMITED, expiresOn: '2027-01-17' },
    ])
  })
})

describe('a rider who deleted her account', () => {
  test('is not brought back', async () => {
    const rider = await importRider('4')
    await rider.call('deleteMe')
    expect(listProblems(await commitFile(rider.file))).toEqual(['2 account_deleted'])
    expect(await queryRows('select from users where email = $1', rider.email)).toEqual([])
  })

  test('does not get her written-off credits back after signing up again', async () => {
    const rider = await importRider('4')
    await rider.call('deleteMe')
    const newAccount = await studio.addRider({ email: rider.email })
    await commitFile(rider.file)
    expect(await newAccount.balance()).toBe(0)
  })

  test('is named nowhere in the database or the log', async () => {
    const email = createEmail()
    const body = buildCsv('Name,Email,Phone,Credits', `Zubaida Qahtani,${email},33445566,4`)
    const input = { body, query: { commit: 'true' } }
    await staff.call('importRiders', input, { key: 'first' })
    await (await studio.addRider({ email, blank: true })).call('deleteMe')
    await staff.call('importRiders', input, { key: 'second' })

    const { stdout } = await promisify(execFile)('pg_dump', [studio.variables.DATABASE_URL])
    const identifiers = new RegExp(`zubaida|qahtani|33445566|${email}`, 'i')
    expect(stdout + studio.logs.join()).not.toMatch(identifiers)
  })
})
