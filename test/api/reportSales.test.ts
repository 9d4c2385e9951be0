import { describe, expect } from 'vitest'
import { grantLot } from '../../server/credits/grantLot'
import { transact } from '../../server/db/transact'
import { parseStudioTime } from '../support/reports'
import { test } from '../support/reportTest'

const NO_SALES = {
  orderCount: 0,
  grossQar: '0.00',
  refundCount: 0,
  refundedQar: '0.00',
  netQar: '0.00',
}

describe('sales', () => {
  test('sums amounts exactly', async ({ fixture, studio }) => {
    const rider = await studio.addRider()
    for (const amountQar of ['0.10', '0.20', '999999.99']) {
      await fixture.sellAt('2027-01-04 10:00', rider, { amountQar })
    }
    expect((await fixture.readReport()).sales.totals).toEqual({
      ...NO_SALES,
      orderCount: 3,
      grossQar: '1000000.29',
      netQar: '1000000.29',
    })
  })

  test('groups by product, highest net first', async ({ fixture, studio }) => {
    const rider = await studio.addRider()
    await fixture.sellAt('2027-01-04 10:00', rider, { productId: fixture.products.ten.id })
    await fixture.sellAt('2027-01-04 11:00', rider)
    await fixture.sellAt('2027-01-04 12:00', rider)
    expect((await fixture.readReport()).sales.byProduct).toMatchObject([
      { name: '5-pack', orderCount: 2, netQar: '900.00' },
      { name: '10-pack', orderCount: 1, netQar: '850.00' },
    ])
  })

  test('groups by payment method, net of refunds', async ({ fixture, studio }) => {
    const rider = await studio.addRider()
    await fixture.sellAt('2027-01-04 10:00', rider, { method: 'transfer', amountQar: '399.95' })
    await fixture.refundAt('2027-01-05 10:00', await fixture.sellAt('2027-01-04 11:00', rider))
    expect((await fixture.readReport()).sales.byProvider).toMatchObject([
      { provider: 'transfer', netQar: '399.95' },
      { provider: 'cash', grossQar: '450.00', refundedQar: '450.00', netQar: '0.00' },
    ])
  })

  test('bounds each day at studio midnight', async ({ fixture, studio }) => {
    const rider = await studio.addRider()
    await fixture.sellAt('2026-12-31 23:59:59.999', rider, { amountQar: '1' })
    await fixture.sellAt('2027-01-01 00:00', rider, { amountQar: '20' })
    await fixture.sellAt('2027-01-02 23:59:59.999', rider, { amountQar: '300' })
    await fixture.sellAt('2027-01-03 00:00', rider, { amountQar: '4000' })
    expect((await fixture.readReport('2027-01-01', '2027-01-02')).sales).toMatchObject({
      totals: { netQar: '320.00' },
      series: [{ netQar: '20.00' }, { netQar: '300.00' }],
    })
  })

  test('books a refund on its own date, leaving the sale month unchanged', async ({
    fixture,
    studio,
  }) => {
    const order = await fixture.sellAt('2026-12-20 10:00', await studio.addRider())
    await fixture.refundAt('2027-01-02 10:00', order)
    const december = await fixture.readReport('2026-12-01', '2026-12-31')
    expect(december.sales.totals.netQar).toBe('450.00')
    expect((await fixture.readReport()).sales.totals).toEqual({
      ...NO_SALES,
      refundCount: 1,
      refundedQar: '450.00',
      netQar: '-450.00',
    })
  })

  test('excludes a sandbox order and its refund', async ({ fixture, studio }) => {
    const order = await fixture.sellAt('2027-01-04 10:00', await studio.addRider())
    await fixture.markSandbox(order)
    await fixture.refundAt('2027-01-05 10:00', order)
    expect((await fixture.readReport()).sales.totals).toEqual(NO_SALES)
  })

  test('excludes pending and failed orders', async ({ fixture, studio }) => {
    for (const error of ['pending', 'declined']) {
      const rider = await studio.addRider()
      await rider.call('createOrder', { body: { productId: fixture.products.five.id, error } })
    }
    expect((await fixture.readReport()).sales.totals).toEqual(NO_SALES)
  })

  test('is unchanged by an account deletion', async ({ fixture, studio }) => {
    const rider = await studio.addRider()
    await fixture.sellAt('2027-01-04 10:00', rider)
    const { sales: expected } = await fixture.readReport()
    await rider.call('deleteMe')
    expect((await fixture.readReport()).sales).toEqual(expected)
  })

  test('compares a partial day with the same part of the previous day', async ({
    fixture,
    studio,
  }) => {
    const rider = await studio.addRider()
    await fixture.sellAt('2027-01-06 08:59', rider, { amountQar: '100' })
    await fixture.sellAt('2027-01-06 09:01', rider, { amountQar: '2000' })
    const { previous } = await fixture.readReport('2027-01-07', '2027-01-07')
    expect(previous.sales.netQar).toBe('100.00')
  })
})

describe('credits outstanding', () => {
  test('values unspent credits at the price paid', async ({ fixture, studio }) => {
    const rider = await studio.addRider()
    await fixture.sellAt('2027-01-04 10:00', rider, { amountQar: '399.99' })
    await rider.book(await studio.addClass())
    expect((await fixture.readReport()).credits).toMatchObject({
      outstanding: 4,
      purchased: 4,
      riderCount: 1,
      prepaidQar: '319.99',
    })
  })

  test('counts imported credits as outstanding but not as sales', async ({ fixture, studio }) => {
    const { id: userId } = await studio.addRider()
    const expiresAt = parseStudioTime('2027-06-01 23:59')
    await transact(studio.ctx, { riderIds: [userId] }, (unit) =>
      grantLot(unit, { userId, credits: 8, expiresAt, reason: 'import', actorId: null }),
    )
    expect(await fixture.readReport()).toMatchObject({
      credits: { outstanding: 8, purchased: 0, prepaidQar: '0.00' },
      sales: { totals: NO_SALES },
    })
  })

  test('gives sandbox credits no value', async ({ fixture, studio }) => {
    await fixture.markSandbox(await fixture.sellAt('2027-01-04 10:00', await studio.addRider()))
    expect((await fixture.readReport()).credits).toMatchObject({ purchased: 0, prepaidQar: '0.00' })
  })

  test('buckets by expiry after 7 and 30 studio days', async ({ fixture, studio }) => {
    const rider = await studio.addRider()
    for (const [credits, validityDays] of [
      [1, 0],
      [2, 7],
      [4, 8],
      [8, 30],
      [16, 31],
    ]) {
      await studio.addCredits(rider, credits, validityDays)
    }
    expect((await fixture.readReport()).credits).toMatchObject({
      expiringInWeek: 3,
      expiringInMonth: 12,
      expiringLater: 16,
      expiringRiders: [{ id: rider.id, credits: 3, expiresAt: '2027-01-07T20:59:59.999Z' }],
    })
  })

  test('excludes an expired lot before the expiry job runs', async ({ fixture, studio }) => {
    await studio.addRider({ credits: 3, validityDays: 0 })
    studio.clock.set(parseStudioTime('2027-01-08 00:00'))
    expect((await fixture.readReport()).credits.outstanding).toBe(0)
  })

  test('counts a renewed member once, by her latest end date', async ({ fixture, studio }) => {
    await studio.addRider({ credits: 'unlimited', validityDays: 3 })
    const renewed = await studio.addRider({ credits: 'unlimited', validityDays: 3 })
    await studio.addCredits(renewed, 'unlimited', 33)
    expect((await fixture.readReport()).credits).toMatchObject({
      outstanding: 0,
      memberCount: 2,
      membersEndingInWeek: 1,
    })
  })

  test('excludes a refunded membership', async ({ fixture, studio }) => {
    const productId = fixture.products.monthly.id
    const order = await fixture.sellAt('2027-01-04 10:00', await studio.addRider(), { productId })
    await fixture.refundAt('2027-01-05 10:00', order)
    expect((await fixture.readReport()).credits.memberCount).toBe(0)
  })
})

test('rejects a period longer than 366 days', async ({ fixture }) => {
  const query = { from: '2026-01-01', to: '2027-01-02' }
  expect(await fixture.staff.refusal('readReport', { query })).toBe('400 bad_input')
})
