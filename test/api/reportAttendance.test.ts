import { describe, expect } from 'vitest'
import { parseStudioTime } from '../support/reports'
import { test } from '../support/reportTest'

describe('occupancy', () => {
  test('counts each booking under its status, and an unmarked one as a ride', async ({
    fixture,
  }) => {
    const statuses = [
      'attended',
      'attended',
      'booked',
      'no_show',
      'late_cancelled',
      'cancelled',
    ] as const
    await fixture.runClass(
      '2027-01-04 18:30',
      statuses.map((status) => ({ status })),
    )
    expect((await fixture.readReport()).attendance.totals).toEqual({
      classCount: 1,
      soldOutCount: 0,
      capacity: 10,
      rides: 3,
      noShows: 1,
      lateCancels: 1,
    })
  })

  test('bounds the period at studio midnight', async ({ fixture }) => {
    for (const time of [
      '2026-12-31 23:59',
      '2027-01-01 00:00',
      '2027-01-03 23:59',
      '2027-01-04 00:00',
    ]) {
      await fixture.runClass(time, [])
    }
    const { attendance } = await fixture.readReport('2027-01-01', '2027-01-03')
    expect(attendance.series.map(({ from, classCount }) => [from, classCount])).toEqual([
      ['2027-01-01', 1],
      ['2027-01-02', 0],
      ['2027-01-03', 1],
    ])
    expect(attendance.totals.classCount).toBe(2)
  })

  test('groups by studio weekday and time in any database time zone', async ({
    fixture,
    studio,
  }) => {
    await fixture.runClass('2026-12-27 01:00', [{}])
    await fixture.runClass('2027-01-03 01:00', [{}, {}])
    await fixture.runClass('2027-01-04 18:30', [{}])
    studio.ctx.pool.on('acquire', (client) => void client.query(`set time zone 'Pacific/Honolulu'`))
    expect((await fixture.readReport('2026-12-27')).attendance.byTime).toMatchObject([
      { weekday: 0, time: '01:00', classCount: 2, capacity: 20, rides: 3 },
      { weekday: 1, time: '18:30', classCount: 1, capacity: 10, rides: 1 },
    ])
  })

  test('ranks instructors by share of capacity', async ({ fixture, studio }) => {
    const dana = await studio.addInstructor({ name: 'Dana' })
    const layla = await studio.addInstructor({ name: 'Layla' })
    await fixture.runClass('2027-01-03 09:00', [{}, {}], { instructorId: dana.id })
    await fixture.runClass('2027-01-04 09:00', [{}], { instructorId: dana.id })
    await fixture.runClass('2027-01-05 09:00', [{}], { instructorId: layla.id, bikes: 4 })
    expect((await fixture.readReport()).attendance.byInstructor).toMatchObject([
      { name: 'Layla', classCount: 1, rides: 1, capacity: 4 },
      { name: 'Dana', classCount: 2, rides: 3, capacity: 20 },
    ])
  })

  test('counts a fully booked class as sold out despite a no-show', async ({ fixture }) => {
    await fixture.runClass('2027-01-04 18:30', [{}, { status: 'no_show' }], { bikes: 2 })
    expect((await fixture.readReport()).attendance.totals.soldOutCount).toBe(1)
  })

  test('keeps the capacity frozen at completion', async ({ fixture, studio }) => {
    await fixture.runClass('2027-01-04 18:30', [{}])
    await studio.db.updateTable('bikes').set({ inService: false }).execute()
    expect((await fixture.readReport()).attendance.totals.capacity).toBe(10)
  })

  test('excludes a cancelled class and its late cancels', async ({ fixture, studio }) => {
    const session = await studio.addClass({ inHours: 1 })
    const rider = await studio.addRider({ credits: 1 })
    await rider.cancel(await rider.book(session), true)
    await fixture.staff.call('cancelClass', { params: session, body: { returnForfeits: false } })
    studio.clock.set(parseStudioTime('2027-01-07 23:00'))
    await studio.runJob('completeClasses')
    expect((await fixture.readReport()).attendance.totals).toMatchObject({
      classCount: 0,
      capacity: 0,
      lateCancels: 0,
    })
  })

  test('excludes a class that has not ended', async ({ fixture, studio }) => {
    const rider = await studio.addRider({ credits: 1 })
    await rider.book(await studio.addClass({ inHours: 1 }))
    expect((await fixture.readReport()).attendance.totals).toMatchObject({ capacity: 0, rides: 0 })
  })

  test('counts a moved booking only in its destination class', async ({ fixture, studio }) => {
    const source = await studio.addClass({ inHours: 24 })
    const destination = await studio.addClass({ inHours: 48 })
    const rider = await studio.addRider({ credits: 1 })
    await rider.call('moveBooking', { params: await rider.book(source), body: destination.seat(1) })
    studio.clock.set(destination.endsAt)
    await studio.runJob('completeClasses')
    expect((await fixture.readReport('2027-01-08', '2027-01-09')).attendance.series).toMatchObject([
      { classCount: 1, rides: 0, lateCancels: 0 },
      { classCount: 1, rides: 1, lateCancels: 0 },
    ])
  })

  test('compares with the preceding period', async ({ fixture }) => {
    await fixture.runClass('2026-12-29 18:30', [{}])
    await fixture.runClass('2026-12-30 18:30', [{}, {}])
    const { previous } = await fixture.readReport('2027-01-01', '2027-01-02')
    expect(previous.attendance).toMatchObject({ classCount: 1, rides: 2 })
  })
})

describe('repeat absentees', () => {
  test('lists riders with two or more missed classes', async ({ fixture, studio }) => {
    const rider = await studio.addRider({ credits: 2, firstName: 'Reem' })
    await fixture.runClass('2027-01-03 18:30', [
      { rider, status: 'no_show' },
      { status: 'no_show' },
    ])
    await fixture.runClass('2027-01-04 18:30', [{ rider, status: 'late_cancelled' }])
    expect((await fixture.readReport()).attendance.repeatAbsentees).toEqual([
      { id: rider.id, name: 'Reem Rahman', noShows: 1, lateCancels: 1 },
    ])
  })

  test('omits a deleted account, whose no-shows stay in the totals', async ({
    fixture,
    studio,
  }) => {
    const rider = await studio.addRider({ credits: 2 })
    await fixture.runClass('2027-01-03 18:30', [{ rider, status: 'no_show' }])
    await fixture.runClass('2027-01-04 18:30', [{ rider, status: 'no_show' }])
    await rider.call('deleteMe')
    expect((await fixture.readReport()).attendance).toMatchObject({
      repeatAbsenteeCount: 0,
      repeatAbsentees: [],
      totals: { noShows: 2 },
    })
  })
})

describe('trial conversion', () => {
  test('counts riders who booked, rode and bought', async ({ fixture, studio }) => {
    const buyer = await studio.addRider()
    const prospect = await studio.addRider({ firstName: 'Noor' })
    await fixture.runClass('2027-01-03 18:30', [
      { rider: buyer, useTrial: true },
      { rider: prospect, useTrial: true },
      { useTrial: true, status: 'no_show' },
      { useTrial: true, status: 'cancelled' },
      {},
    ])
    await fixture.sellAt('2027-01-04 10:00', buyer)
    await fixture.sellAt('2027-01-05 10:00', buyer)
    expect((await fixture.readReport()).trials).toEqual({
      booked: 3,
      attended: 2,
      converted: 1,
      unconvertedRiderCount: 1,
      unconvertedRiders: [
        { id: prospect.id, name: 'Noor Rahman', rodeAt: '2027-01-03T15:30:00.000Z' },
      ],
    })
  })

  async function convertTrial({ fixture, studio }) {
    const rider = await studio.addRider()
    await fixture.runClass('2027-01-03 18:30', [{ rider, useTrial: true }])
    return fixture.sellAt('2027-01-05 10:00', rider)
  }

  test('counts a purchase made after the period', async ({ fixture, studio }) => {
    await convertTrial({ fixture, studio })
    expect((await fixture.readReport('2027-01-03', '2027-01-03')).trials.converted).toBe(1)
  })

  test('ignores a refunded purchase', async ({ fixture, studio }) => {
    await fixture.refundAt('2027-01-06 10:00', await convertTrial({ fixture, studio }))
    expect((await fixture.readReport()).trials).toMatchObject({ attended: 1, converted: 0 })
  })

  test('ignores a sandbox purchase', async ({ fixture, studio }) => {
    await fixture.markSandbox(await convertTrial({ fixture, studio }))
    expect((await fixture.readReport()).trials).toMatchObject({ attended: 1, converted: 0 })
  })
})
