import { DAY } from '@nabda/core/rules/time'
import { expect, test } from 'vitest'
import { ensureAccount } from '../../server/auth/accounts'
import { keyedHash } from '../../server/auth/hashes'
import { signIn } from '../../server/auth/signIn'
import { transact } from '../../server/db/transact'
import { addDesk } from '../support/desk'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
const reason = 'Bike 4 broke mid-class'

test('an addition is a new lot with an expiry, and the ledger says who and why', async () => {
  const [desk, rider] = [await addDesk(studio), await studio.addRider()]
  await desk.does('adjustCredits', rider, { amount: '٢', reason, expiresOn: '2027-01-07' })
  const again = () =>
    desk.call('adjustCredits', { params: rider, body: { amount: 1, reason } }, { key: 'once' })
  expect([await again(), await again()]).toEqual([{ balance: 3 }, { balance: 3 }])
  const rows = await studio.db
    .selectFrom('ledger')
    .innerJoin('creditLots', 'creditLots.id', 'lotId')
    .select(['delta', 'actorId', 'note', 'expiresAt'])
    .where('ledger.userId', '=', rider.id)
    .orderBy('ledger.id')
    .execute()
  expect(rows).toEqual([
    { delta: 2, actorId: desk.id, note: reason, expiresAt: new Date('2027-01-07T20:59:59.999Z') },
    { delta: 1, actorId: desk.id, note: reason, expiresAt: new Date('2027-02-06T20:59:59.999Z') },
  ])
})

test.each([
  ['reason', { amount: 1, reason: ' ' }],
  ['amount', { amount: 0, reason }],
  ['amount', { amount: 1.5, reason }],
  ['expiresOn', { amount: 1, reason, expiresOn: '2027-01-06' }],
])('an adjustment with a bad %s is refused', async (field, body) => {
  const desk = await addDesk(studio)
  const reply = await desk.attempt('adjustCredits', { params: desk, body })
  expect([reply.status, reply.body.field]).toEqual([400, field])
})

test('a deduction takes the earliest expiry or the lot named, and never goes past zero', async () => {
  const [desk, rider] = [await addDesk(studio), await studio.addRider({ credits: 'unlimited' })]
  await studio.addCredits(rider, 9, 0)
  const later = await studio.addCredits(rider, 5, 60)
  const sooner = await studio.addCredits(rider, 2, 10)
  studio.clock.advance(DAY)
  const deduct = (amount, lotId?) => desk.does('adjustCredits', rider, { amount, reason, lotId })
  const left = async () => {
    const { lots } = await rider.call('readWallet')
    return [sooner, later].map((id) => lots.find((lot) => lot.id === id).remaining)
  }
  expect(await deduct(-8)).toBe('not_enough_credits')
  expect(await deduct(-3, sooner)).toBe('not_enough_credits')
  await deduct(-1, later)
  expect(await left()).toEqual([2, 4])
  await deduct(-3)
  expect(await left()).toEqual([0, 3])
})

test('staff change a date of birth, but cannot confirm or accept anything for her', async () => {
  const [desk, rider] = [await addDesk(studio), await studio.addRider({ credits: 1 })]
  expect(await rider.refusal('updateMe', { body: { dob: '2012-01-01' } })).toBe('403 dob_locked')
  await desk.does('correctRider', rider, {
    dob: '2012-01-01',
    phone: '٥٥١٢ ٣٤٥٦',
    shareBookings: true,
  })
  expect(await rider.call('readMe')).toMatchObject({
    dob: '2012-01-01',
    phone: '+97455123456',
    shareBookings: false,
  })
  expect(await rider.refusal('createBooking', { body: (await studio.addClass()).seat(1) })).toBe(
    '403 under_age',
  )
  expect(await desk.does('correctRider', rider, { dob: '2027-01-08' })).toBe('bad_input')

  const fresh = await studio.addRider({ blank: true })
  await desk.does('correctRider', fresh, { womanConfirmed: true, waiverVersion: 1 })
  expect(await fresh.call('readMe')).toMatchObject({ womanConfirmed: false, waiverCurrent: false })
})

test('deactivation ends her sign-ins, refunds even late bookings, clears waitlists, and is undone', async () => {
  const desk = await addDesk(studio)
  const [rider, other] = await Promise.all([1, 2].map(() => studio.addRider({ credits: 2 })))
  const [soon, full] = await Promise.all(
    [2, 48].map((inHours) => studio.addClass({ inHours, bikes: 1 })),
  )
  await rider.book(soon)
  await other.book(full)
  await rider.call('joinWaitlist', { params: full, body: {} })
  await other.call('joinWaitlist', { params: soon, body: {} })

  expect(await desk.does('deactivateRider', rider, { reason: '' })).toBe('bad_input')
  const record = await desk.call('deactivateRider', {
    params: rider,
    body: { reason: 'Filmed in class' },
  })
  expect(record.deactivationReason).toBe('Filmed in class')
  expect(await rider.refusal('readMe')).toBe('401 signed_out')
  await expect(signIn(studio.ctx, rider.id)).rejects.toMatchObject({ code: 'account_deactivated' })
  expect(await desk.call('listRiderBookings', { params: rider })).toMatchObject({
    upcoming: [],
    waitlist: [],
  })
  expect((await desk.roster(soon)).entries).toMatchObject([{ userId: other.id }])
  const { riders } = await desk.call('searchRiders', { query: { group: 'deactivated' } })
  expect(riders).toMatchObject([{ id: rider.id, balance: 2 }])

  expect(await desk.call('reactivateRider', { params: rider })).toMatchObject({
    deactivationReason: null,
  })
  expect(await rider.refusal('readMe')).toBe('401 signed_out')
  expect((await signIn(studio.ctx, rider.id)).user.id).toBe(rider.id)
})

test('reactivating lifts a deactivation that was inherited from a deleted account', async () => {
  const { ctx, db } = studio
  const email = 'returning@example.com'
  const departed = { emailHash: keyedHash(ctx, email), trialUsed: true, deactivated: true }
  await db.insertInto('departedAddresses').values(departed).execute()
  const id = await transact(ctx, {}, (unit) => ensureAccount(ctx, unit, email))
  await (await addDesk(studio)).call('reactivateRider', { params: { id } })
  expect((await signIn(ctx, id)).user.trialUsed).toBe(true)
  expect(await db.selectFrom('departedAddresses').selectAll().execute()).toEqual([
    { ...departed, deactivated: false },
  ])
})

test('a role takes effect at once, and the last working staff account keeps it', async () => {
  await studio.db.updateTable('users').set({ role: 'rider' }).execute()
  const [desk, rider] = [await addDesk(studio), await studio.addRider()]
  await desk.does('setRole', rider, { role: 'staff' })
  expect((await rider.call('readRider', { params: desk })).role).toBe('staff')
  await desk.does('setRole', rider, { role: 'instructor' })
  expect(await rider.refusal('readRider', { params: desk })).toBe('403 forbidden')

  await desk.does('setRole', rider, { role: 'staff' })
  await desk.does('deactivateRider', rider, { reason: 'Left the studio' })
  expect(await desk.does('setRole', desk, { role: 'rider' })).toBe('last_staff')
  expect(await desk.does('deactivateRider', desk, { reason: 'Leaving' })).toBe('last_staff')
  expect(await desk.does('setRole', desk, { role: 'staff' })).toBe('ok')
})

test("a deleted rider's credits cannot be adjusted", async () => {
  const [desk, rider] = [await addDesk(studio), await studio.addRider()]
  await rider.call('deleteMe')
  expect(await desk.does('adjustCredits', rider, { amount: 1, reason: 'Sorry' })).toBe('not_found')
})

test('the search excludes deleted riders', async () => {
  const [desk, rider] = [await addDesk(studio), await studio.addRider()]
  await rider.call('deleteMe')
  expect((await desk.call('searchRiders', { query: { q: rider.email } })).riders).toEqual([])
})
