import { DAY } from '@nabda/core/rules/time'
import { beforeAll, describe, expect, test } from 'vitest'
import { sharedStudio } from '../support/sharedStudio'
import { addProducts, buy, refund, report, type TestProducts } from '../support/shop'

const studio = sharedStudio()
let shop: TestProducts
beforeAll(async () => void (shop = await addProducts(studio)))

describe('lots', () => {
  test("count from the studio's day, and work at 23:30 on their last", async () => {
    studio.clock.set('2027-01-08T00:30:00+03:00')
    const rider = await studio.addRider()
    await buy(rider, shop.single)
    await buy(rider, shop.single)
    studio.clock.set('2027-02-07T23:30:00+03:00')
    await rider.book(await studio.addClass())
    expect(await rider.balance()).toBe(1)

    studio.clock.set('2027-02-08T00:00:00+03:00')
    const lapsed = async () => {
      const { balance, lots } = await rider.call('readWallet')
      return [balance, lots.map((lot) => `${lot.state} ${lot.lapsed}`).sort()]
    }
    expect(await lapsed()).toEqual([0, ['expired 0', 'expired 1']])
    await studio.runJob('expireLots')
    expect(await lapsed()).toEqual([0, ['expired 0', 'expired 1']])
  })

  test('are listed in the order that they pay, with the used ones last', async () => {
    const rider = await studio.addRider()
    for (const product of [shop.ten, shop.single, shop.five]) await buy(rider, product)
    await rider.book(await studio.addClass())
    const { lots } = await rider.call('readWallet')
    expect(lots.map((lot) => [lot.product?.name, lot.remaining, lot.state])).toEqual([
      ['5-pack', 5, 'active'],
      ['10-pack', 10, 'active'],
      ['Single ride', 0, 'used'],
    ])
  })
})

describe('a membership', () => {
  test('is never counted or decremented, and wins a tie with a credit', async () => {
    const rider = await studio.addRider()
    await buy(rider, shop.single)
    await buy(rider, shop.monthly)
    const before = await rider.call('readWallet')
    expect(before).toMatchObject({ balance: 1, membershipEndsAt: '2027-02-06T20:59:59.999Z' })
    for (const inHours of [24, 48]) {
      expect((await rider.book(await studio.addClass({ inHours }))).paidWith).toBe('membership')
    }
    expect(await rider.call('readWallet')).toEqual(before)
  })

  test("bought while another runs lasts from that one's end", async () => {
    const rider = await studio.addRider()
    await buy(rider, shop.monthly)
    studio.clock.advance(5 * DAY)
    await buy(rider, shop.monthly)
    expect((await rider.call('readWallet')).membershipEndsAt).toBe('2027-03-08T20:59:59.999Z')
  })
})

describe('the free trial', () => {
  test('outlasts pending and failed orders and a gift, whose credit pays first', async () => {
    const rider = await studio.addRider({ credits: 1 })
    await report(rider, shop.five, 'pending')
    await report(rider, shop.ten, 'declined')
    expect((await rider.book(await studio.addClass())).paidWith).toBe('credit')
    expect((await rider.call('readWallet')).trialAvailable).toBe(true)
  })

  test('ends when she buys, and a refund does not bring it back', async () => {
    const rider = await studio.addRider()
    const order = await buy(rider, shop.single)
    expect((await rider.call('readWallet')).trialAvailable).toBe(false)
    await refund(await studio.addRider({ role: 'staff' }), order)
    expect((await rider.call('readWallet')).trialAvailable).toBe(false)
  })

  test('comes back as a complimentary credit once she has paid for something', async () => {
    const rider = await studio.addRider()
    const booking = await rider.book(await studio.addClass(), 1, true)
    await buy(rider, shop.five)
    await rider.cancel(booking)
    expect(await rider.call('readWallet')).toMatchObject({
      balance: 6,
      trialAvailable: false,
      lots: [{ reason: 'complimentary', total: 1, product: null }, { total: 5 }],
    })
  })
})

describe('the statement', () => {
  test('explains every credit, newest first, with the balance after it', async () => {
    const rider = await studio.addRider({ credits: 2, validityDays: 1 })
    await buy(rider, shop.five)
    await rider.cancel(await rider.book(await studio.addClass()))
    studio.clock.advance(2 * DAY)
    await studio.runJob('expireLots')
    expect((await rider.call('readStatement', { query: {} })).entries).toMatchObject([
      { kind: 'expired', delta: -2, balanceAfter: 5 },
      { kind: 'returned', delta: 1, balanceAfter: 7, booking: { cancelReason: 'rider' } },
      { kind: 'spent', delta: -1, balanceAfter: 6, booking: { type: 'Climb' } },
      { kind: 'added', delta: 5, balanceAfter: 7, product: { name: '5-pack' } },
      { kind: 'added', delta: 2, balanceAfter: 2, reason: 'staff' },
    ])
  })

  test('is paged with no gap or repeat', async () => {
    const rider = await studio.addRider()
    for (let turn = 0; turn < 35; turn++) await studio.addCredits(rider, 1)
    const first = await rider.call('readStatement', { query: {} })
    const second = await rider.call('readStatement', { query: { after: first.cursor ?? '' } })
    expect([...first.entries, ...second.entries].map((entry) => entry.balanceAfter)).toEqual(
      Array.from({ length: 35 }, (_, index) => 35 - index),
    )
    expect(second.cursor).toBeNull()
  })
})
