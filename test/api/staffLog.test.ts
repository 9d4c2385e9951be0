import { expect } from 'vitest'
import type { ReportFixture } from '../support/reports'
import { test } from '../support/reportTest'
import { TEST_NOW } from '../support/studio'

function listEntries({ staff }: ReportFixture, query = {}) {
  return staff.call('listStaffLog', { query })
}

test('resolves the actor, rider and class of an entry', async ({ fixture, studio }) => {
  const rider = await studio.addRider({ credits: 1 })
  const session = await studio.addClass({ inHours: 0.1 })
  const booking = await rider.book(session, 7)
  await fixture.staff.call('markAttendance', { params: booking, body: { status: 'attended' } })
  expect((await listEntries(fixture)).entries[0]).toMatchObject({
    action: 'checked_in',
    createdAt: TEST_NOW,
    actor: { id: fixture.staff.id, name: 'Huda Nasser' },
    rider: { id: rider.id, name: 'Aisha Rahman' },
    class: { id: session.id, type: 'Climb', typeAr: 'صعود', startsAt: '2027-01-07T06:06:00.000Z' },
    amount: 7,
  })
})

test('names a product in both languages', async ({ fixture, studio }) => {
  await fixture.sellAt('2027-01-07 09:00', await studio.addRider())
  expect((await listEntries(fixture)).entries[0]).toMatchObject({
    subject: '5-pack',
    subjectAr: fixture.products.five.nameAr,
  })
})

test('has no name or note of a deleted rider', async ({ fixture, studio }) => {
  const rider = await studio.addRider()
  await fixture.staff.call('adjustCredits', {
    params: rider,
    body: { amount: 1, reason: "Aisha's birthday" },
  })
  await rider.call('deleteMe')
  expect((await listEntries(fixture)).entries[0]).toMatchObject({
    action: 'credits_adjusted',
    rider: { name: null },
    note: null,
  })
})

test('filters by category', async ({ fixture }) => {
  await fixture.runClass('2027-01-04 18:30', [{}, { status: 'no_show' }])
  await fixture.readExport('riders')
  const { entries } = await listEntries(fixture, { category: 'desk' })
  expect(entries.map((entry) => entry.action)).toEqual(['no_show_marked', 'checked_in'])
})

test('pages without gaps or duplicates while entries are added', async ({ fixture, studio }) => {
  const insertEntries = (amounts: number[]) =>
    studio.db
      .insertInto('staffLog')
      .values(
        amounts.map((amount) => ({
          action: amount % 3 ? 'checked_in' : 'walk_in_booked',
          amount,
          createdAt: studio.clock.now(),
        })),
      )
      .execute()
  const amounts = Array.from({ length: 60 }, (_, index) => index)
  await insertEntries(amounts)
  const first = await listEntries(fixture, { category: 'desk' })
  await insertEntries([100])
  const second = await listEntries(fixture, { category: 'desk', after: first.cursor })
  expect([...first.entries, ...second.entries].map((entry) => entry.amount)).toEqual(
    amounts.toReversed(),
  )
  expect(second.cursor).toBeNull()
})
