import { randomUUID } from 'node:crypto'
import { addMillis, HOUR, studioDateOf } from '@nabda/core/rules/time'
import { afterEach, beforeEach, describe, expect, test } from 'vitest'
import { writeReceipt } from '../../dev/billing/receipt'
import { createClient } from '../support/client'
import { createFakeStudio } from '../support/fakeStudio'
import { gridRoom, testProfile } from '../support/samples'
import { startStudio } from '../support/studio'

const backends = {
  async 'the server'() {
    const studio = await startStudio()
    const codeFor = (email) =>
      studio.mail.mails.findLast(({ to }) => to === email).subject.match(/\d{6}/)[0]
    return { ...studio, codeFor, client: (token) => createClient(studio.url, token) }
  },
  async 'the in-memory fake'() {
    const fake = createFakeStudio()
    const client = (token) => createClient(fake.api.baseUrl, token, fake.api.fetch)
    return { ...fake, codeFor: (email) => fake.state.codes.get(email), client }
  },
}

describe.each(Object.entries(backends))('%s', (_, start) => {
  let backend, staff
  beforeEach(async () => {
    backend = await start()
    staff = await addRider({ role: 'staff' })
  })
  afterEach(() => backend.stop?.())

  async function addRider(fields) {
    const { token, user } = await backend.addRider(fields)
    const client = backend.client(token)
    return { ...user, ...client, wallet: () => client.call('readWallet') }
  }

  async function publish(inHours, bikes = 12) {
    const room = await staff.call('createRoom', { body: gridRoom({ bikes }) })
    const instructor = await staff.call('createInstructor', {
      body: { name: 'Maya', bio: 'Climbs' },
    })
    const startsAt = addMillis(backend.clock.now(), inHours * HOUR)
    const body = {
      roomId: room.id,
      instructorId: instructor.id,
      type: 'Climb',
      startsAt,
      durationMin: 45,
      playlistTitle: 'Hills',
      playlistTags: ['House'],
    }
    const { id } = await staff.call('createClass', { body })
    return {
      id,
      seat: (number) => ({
        classId: id,
        bikeId: room.bikes.find((bike) => bike.number === number).id,
      }),
    }
  }

  test('takes a new rider from a code to her trial ride', async () => {
    const [email, stranger, session] = ['new@example.com', backend.client(), await publish(48)]
    expect(await stranger.refusal('readWallet')).toBe('401 signed_out')
    await stranger.call('requestCode', { body: { email } })
    const verify = { body: { email, code: backend.codeFor(email) } }
    const rider = backend.client((await stranger.call('verifyCode', verify)).token)
    expect(await stranger.refusal('verifyCode', verify)).toBe('400 wrong_code')

    const trial = { body: { ...session.seat(7), useTrial: true } }
    expect(await rider.refusal('createBooking', trial)).toBe('403 profile_incomplete')
    expect((await rider.attempt('updateMe', { body: { phone: '12' } })).body.field).toBe('phone')
    await rider.call('updateMe', { body: testProfile })
    expect(await rider.refusal('createBooking', trial)).toBe('403 waiver_required')
    await rider.call('acceptWaiver', { body: await rider.call('readWaiver') })
    expect(await rider.refusal('createBooking', { body: session.seat(7) })).toBe('402 no_credit')

    expect(await rider.call('createBooking', trial)).toMatchObject({
      source: 'trial',
      bikeNumber: 7,
    })
    expect((await rider.call('readWallet')).trialAvailable).toBe(false)
    expect(await rider.refusal('cancelClass', { params: session })).toBe('403 forbidden')
  })

  test('gives a bike once, and answers a repeat as it did the first time', async () => {
    const session = await publish(48)
    const [first, second] = [await addRider({ credits: 1 }), await addRider({ credits: 1 })]
    const request = { body: session.seat(7) }
    const booking = await first.call('createBooking', request, { key: 'one' })

    expect(await first.call('createBooking', request, { key: 'one' })).toEqual(booking)
    expect(await second.attempt('createBooking', request)).toMatchObject({
      status: 409,
      body: { code: 'bike_taken', message: 'Bike just taken' },
    })
    const maps = await Promise.all(
      [first, second].map((rider) => rider.call('readBikeMap', { params: session })),
    )
    expect(maps.map(({ bikes, balance }) => [bikes[6].state, balance])).toEqual([
      ['yours', 0],
      ['taken', 1],
    ])
  })

  test('moves, changes bike and cancels by the window', async () => {
    const [first, second, rider] = [
      await publish(48),
      await publish(13),
      await addRider({ credits: 2 }),
    ]
    const refunded = await rider.call('createBooking', { body: first.seat(1) })
    await rider.call('cancelBooking', { params: refunded })
    const old = await rider.call('createBooking', { body: first.seat(1) })
    const params = await rider.call('moveBooking', { params: old, body: second.seat(3) })

    backend.clock.advance(2 * HOUR)
    expect((await rider.call('changeBike', { params, body: second.seat(4) })).bikeNumber).toBe(4)
    expect(await rider.refusal('moveBooking', { params, body: first.seat(1) })).toBe(
      '409 move_too_late',
    )
    expect(await rider.refusal('cancelBooking', { params })).toBe('409 forfeit_unconfirmed')
    await rider.call('cancelBooking', { params, body: { acceptForfeit: true } })

    const { past } = await rider.call('listBookings')
    expect(past.map(({ status }) => status).sort()).toEqual([
      'cancelled',
      'late_cancelled',
      'moved',
    ])
    expect((await rider.wallet()).balance).toBe(1)
  })

  test('promotes from the waitlist, and refunds a cancelled class', async () => {
    const session = await publish(48, 1)
    const [holder, waiting] = [await addRider({ credits: 1 }), await addRider({ credits: 1 })]
    expect(await waiting.refusal('joinWaitlist', { params: session })).toBe('409 class_not_full')
    const booking = await holder.call('createBooking', { body: session.seat(1) })
    expect((await waiting.call('joinWaitlist', { params: session })).position).toBe(1)

    await holder.call('cancelBooking', { params: booking })
    expect(await waiting.call('listBookings')).toMatchObject({
      upcoming: [{ fromWaitlist: true }],
      waitlist: [],
    })
    expect((await waiting.wallet()).balance).toBe(0)

    await staff.call('cancelClass', { params: session })
    expect((await waiting.wallet()).balance).toBe(1)
  })

  test('adds credits for a paid order only, and once', async () => {
    const rider = await addRider()
    const pack = { name: '5-pack', kind: 'pack', credits: 5, priceQar: '450.00', validityDays: 60 }
    const { id: productId, storeId } = await staff.call('createProduct', { body: pack })
    const order = (report) => rider.call('createOrder', { body: { productId, ...report } })
    expect(await order({ error: 'declined', message: 'No funds' })).toMatchObject({
      status: 'failed',
      message: 'No funds',
    })
    const pending = await order({ error: 'pending', message: '' })
    expect([pending.status, (await rider.wallet()).balance]).toEqual(['pending', 0])

    const accountTag = (await rider.call('listProducts')).purchaseTag
    const receipt = writeReceipt({ id: randomUUID(), storeId, accountTag })
    expect([await order({ receipt }), await order({ receipt })]).toMatchObject(
      Array(2).fill({ id: pending.id, status: 'paid' }),
    )

    const { balance, lots } = await rider.wallet()
    expect([balance, ...lots.map((lot) => studioDateOf(lot.expiresAt))]).toEqual([5, '2027-03-08'])
  })

  test('shows a friend once she shares, and carries an invite', async () => {
    const session = await publish(48)
    const [me, noor] = [
      await addRider(),
      await addRider({ firstName: 'Noor', lastName: 'Karim', credits: 1 }),
    ]
    const request = await me.call('requestFriend', { body: { friendCode: noor.friendCode } })
    await noor.call('acceptFriendRequest', { params: request })
    await me.call('sendInvite', { params: session, body: { toUserId: noor.id } })
    expect(await noor.call('listFriends')).toMatchObject({
      friends: [{ id: me.id }],
      invites: [{ from: { id: me.id } }],
    })

    await noor.call('createBooking', { body: session.seat(8) })
    const seen = async () =>
      (await me.call('listClasses', { query: { from: '2027-01-09', to: '2027-01-09' } })).classes
    expect(await seen()).toMatchObject([{ capacity: 12, spotsLeft: 11, friends: [] }])
    await noor.call('updateMe', { body: { shareBookings: true } })
    expect(await seen()).toMatchObject([{ friends: [{ initials: 'NK', bikeNumber: 8 }] }])
  })
})
