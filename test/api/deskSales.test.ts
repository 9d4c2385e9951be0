import { DAY } from '@nabda/core/rules/time'
import { beforeAll, describe, expect, test } from 'vitest'
import type { TestRider } from '../support/builders'
import { sharedStudio } from '../support/sharedStudio'
import { addProducts, buy, noticesOf, refund, report, type TestProducts } from '../support/shop'

const studio = sharedStudio()
let shop: TestProducts
let staff: TestRider
beforeAll(async () => {
  shop = await addProducts(studio)
  staff = await studio.addRider({ role: 'staff' })
})

const saleTo = ({ id }: TestRider, fields = {}) => ({
  params: { id },
  body: { productId: shop.five.id, method: 'cash' as const, ...fields },
})
const preview = ({ id }: { id: string }) => staff.call('previewRefund', { params: { id } })
const logOf = ({ id }: TestRider) =>
  studio.db.selectFrom('staffLog').selectAll().where('riderId', '=', id).execute()

describe('a desk sale', () => {
  test('is a real paid order, with a lot, a receipt and a line in the staff log', async () => {
    const rider = await studio.addRider()
    const order = await staff.call('sellAtDesk', saleTo(rider, { amountQar: '399.95' }))
    expect(order).toMatchObject({ status: 'paid', provider: 'cash', amountQar: '399.95' })
    expect(await staff.call('listRiderOrders', { params: rider, query: {} })).toMatchObject({
      buyer: { name: 'Aisha Rahman', balance: 5, trialAvailable: false },
      orders: [order],
    })
    expect(await logOf(rider)).toMatchObject([{ action: 'sale_recorded', actorId: staff.id }])
    await studio.runQueuedJobs()
    expect(studio.mail.mails.at(-1)?.text).toMatch(/QAR 399\.95.*Cash/s)
  })

  test('happens once when it is retried', async () => {
    const rider = await studio.addRider()
    const sell = () => staff.call('sellAtDesk', saleTo(rider), { key: 'till' })
    const [first, second] = await Promise.all([sell(), sell()])
    expect([second, await rider.balance()]).toEqual([first, 5])
  })

  test('is refused to riders, for a deactivated account and for a retired product', async () => {
    const rider = await studio.addRider()
    expect(await rider.refusal('sellAtDesk', saleTo(rider))).toBe('403 forbidden')
    await staff.call('updateProduct', { params: shop.ten, body: { active: false } })
    const retired = saleTo(rider, { productId: shop.ten.id })
    expect(await staff.refusal('sellAtDesk', retired)).toBe('409 product_retired')
    const deactivatedAt = studio.clock.now()
    await studio.db.updateTable('users').set({ deactivatedAt }).where('id', '=', rider.id).execute()
    expect(await staff.refusal('sellAtDesk', saleTo(rider))).toBe('409 buyer_deactivated')
  })
})

describe('a refund', () => {
  test('voids what is left, cancels only the future bookings it paid for, and tells her', async () => {
    const [rider, waiting] = [await studio.addRider(), await studio.addRider({ credits: 1 })]
    const order = await buy(rider, shop.five)
    await rider.book(await studio.addClass({ inHours: 2 }))
    const full = await studio.addClass({ inHours: 50, bikes: 1, type: 'Rhythm' })
    await rider.book(full)
    await waiting.call('joinWaitlist', { params: full, body: {} })
    await buy(rider, shop.single)
    const kept = await rider.book(await studio.addClass({ inHours: 72 }))
    studio.clock.advance(DAY)

    const expected = { creditsVoided: 3, ridesTaken: 1, classes: [{ id: full.id }] }
    expect(await preview(order)).toMatchObject(expected)
    expect((await refund(staff, order, 'Moving abroad')).status).toBe('refunded')

    const wallet = await rider.call('readWallet')
    expect(wallet.balance).toBe(0)
    expect(wallet.lots).toContainEqual(expect.objectContaining({ state: 'refunded', remaining: 0 }))
    expect(await rider.call('listBookings')).toMatchObject({
      upcoming: [{ id: kept.id }],
      past: [{ status: 'cancelled', cancelReason: 'order_refunded' }, { status: 'booked' }],
    })
    expect((await waiting.call('listBookings')).upcoming).toMatchObject([{ classId: full.id }])
    expect(await noticesOf(studio, rider)).toEqual([expect.stringMatching(/5-pack.*Rhythm/s)])
    expect(await logOf(rider)).toMatchObject([{ action: 'sale_refunded', note: 'Moving abroad' }])
  })

  test('happens once, and only to a paid order', async () => {
    const rider = await studio.addRider()
    const order = await buy(rider, shop.five)
    const tries = await Promise.all(
      [1, 2].map(() => staff.attempt('refundOrder', { params: order })),
    )
    expect(tries.map((each) => each.status).sort()).toEqual([200, 409])
    const params = await report(rider, shop.five, 'pending')
    expect(await staff.refusal('refundOrder', { params })).toBe('409 order_not_paid')
  })

  test('leaves no booking that raced it', async () => {
    for (let round = 0; round < 5; round++) {
      const rider = await studio.addRider()
      const order = await buy(rider, shop.five)
      const classes = await Promise.all([24, 48, 72].map((inHours) => studio.addClass({ inHours })))
      await Promise.all([
        refund(staff, order),
        ...classes.map((session) => rider.attempt('createBooking', { body: session.seat(1) })),
      ])
      expect([(await rider.call('listBookings')).upcoming, await rider.balance()]).toEqual([[], 0])
    }
  })

  test('of a membership leaves the next one only its own days, and the classes they reach', async () => {
    const weekly = await staff.call('createProduct', {
      body: { name: 'Week', kind: 'membership', credits: -1, priceQar: '350', validityDays: 7 },
    })
    const rider = await studio.addRider()
    const first = await buy(rider, weekly)
    await buy(rider, weekly)
    const bookIn = async (days: number) => rider.book(await studio.addClass({ inHours: days * 24 }))
    const [paidByFirst, reached, tooLate] = [await bookIn(5), await bookIn(8), await bookIn(12)]
    studio.clock.advance(2 * DAY)

    const membershipEndsAt = '2027-01-16T20:59:59.999Z'
    expect(await preview(first)).toMatchObject({
      membershipEndsAt,
      classes: [{ id: paidByFirst.classId }, { id: tooLate.classId }],
    })
    await refund(staff, first)
    expect(await rider.call('readWallet')).toMatchObject({ membershipEndsAt })
    expect((await rider.call('listBookings')).upcoming).toMatchObject([{ id: reached.id }])
  })
})
