import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { liveCloseCodes } from '@nabda/core/contract/live'
import { describe, expect, test } from 'vitest'
import { transact } from '../../server/db/transact'
import { connectLive, type LivePhone, openLive, PATIENTLY } from '../support/liveClient'
import { queueFor, sampleEvent } from '../support/notices'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
const eventually = <Value>(read: () => Value) => expect.poll(read, PATIENTLY)

/** Changes are relayed in order, so once a later one is through she has heard of all before it. */
async function drain(phone: LivePhone) {
  const marker = await studio.addRider()
  const markers = await connectLive(studio.url, marker)
  await marker.call('signOut', { body: {} })
  await markers.closeCode
  phone.socket.ping()
  await once(phone.socket, 'pong')
  const topics = phone.topics()
  phone.messages.length = 0
  return topics
}

async function connectQuietly(rider: { token: string }, hello?: object) {
  const phone = await connectLive(studio.url, rider, hello)
  await drain(phone)
  return phone
}

describe('the state of a class', () => {
  test('a booking and a cancel reach a phone on another server, and name nobody', async () => {
    const session = await studio.addClass({ bikes: 12 })
    const { bikeId } = session.seat(2)
    await studio.db
      .updateTable('bikes')
      .set({ inService: false })
      .where('id', '=', bikeId)
      .execute()
    const watcher = await studio.addRider()
    const noor = await studio.addRider({ credits: 1, firstName: 'Noor', shareBookings: true })
    await studio.befriend(watcher, noor)
    const phone = await connectLive((await studio.addServer()).url, watcher)

    const booking = await noor.book(session, 7)
    const state = { id: session.id, capacity: 11, waitlistLength: 0, outOfService: [2] }
    await eventually(() => phone.stateOf(session)).toEqual({ ...state, spotsLeft: 10, taken: [7] })
    await noor.cancel(booking)
    await eventually(() => phone.stateOf(session)).toEqual({ ...state, spotsLeft: 11, taken: [] })
    await queueFor(studio, watcher, [sampleEvent('invite', { friendId: noor.id })], noor.id)
    await studio.runQueuedJobs()
    await eventually(phone.topics).toContain('inbox')

    const withoutClass = phone.raw.join().replaceAll(session.id, '')
    expect(withoutClass).not.toMatch(/Noor|NR|@|[\da-f]{8}-/)
  })

  test('a rush ends on the true state', async () => {
    const session = await studio.addClass({ bikes: 12 })
    const riders = await Promise.all(
      Array.from({ length: 12 }, () => studio.addRider({ credits: 1 })),
    )
    const phone = await connectLive(studio.url, await studio.addRider())
    await Promise.all(riders.map((rider, index) => rider.book(session, index + 1)))
    await eventually(() => phone.stateOf(session)?.spotsLeft).toBe(0)
  })

  test('a change too large for one NOTIFY arrives whole', async () => {
    const [session, rider] = [await studio.addClass(), await studio.addRider()]
    const phone = await connectQuietly(rider)
    const crowd = Array.from({ length: 2000 }, () => randomUUID())
    studio.ctx.commits.emit('commit', {
      classIds: new Set([...crowd, session.id]),
      riderIds: new Set([...crowd, rider.id]),
      studio: false,
    })
    await eventually(() => phone.stateOf(session)?.spotsLeft).toBe(24)
    await eventually(phone.topics).toEqual(['mine'])
  })

  test('after its database connection is cut, the server has phones catch up', async () => {
    const rider = await studio.addRider({ credits: 1 })
    const phone = await connectQuietly(rider)
    await studio.ctx.pool.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'nabda_changes'`)
    await eventually(phone.topics).toContain('everything')
    const session = await studio.addClass()
    await rider.book(session, 3)
    await eventually(() => phone.stateOf(session)?.taken).toEqual([3])
  })
})

describe('what is personal', () => {
  test("her own booking makes her data stale, and the desk's, but no other rider's", async () => {
    const rider = await studio.addRider({ credits: 1 })
    const hers = await connectQuietly(rider)
    const another = await connectQuietly(await studio.addRider())
    const desk = await connectLive(studio.url, await studio.addRider({ role: 'staff' }))
    await rider.book(await studio.addClass())
    await eventually(desk.topics).toContain('desk')
    expect(await drain(hers)).toEqual(['mine'])
    expect(await drain(another)).toEqual([])
  })

  test('a friend is heard of only while she shares, and only for what she shares', async () => {
    const [rider, friend] = [await studio.addRider(), await studio.addRider({ credits: 3 })]
    await studio.befriend(friend, rider)
    const phone = await connectQuietly(rider)
    const book = async (inHours: number) => friend.book(await studio.addClass({ inHours }))
    const share = (shareBookings: boolean) => friend.call('updateMe', { body: { shareBookings } })

    const steps: [() => Promise<unknown>, string[]][] = [
      [() => book(20), []],
      [() => share(true), ['friends']],
      [() => book(30), ['friends']],
      [() => studio.addCredits(friend, 5), []],
      [() => share(false), ['friends']],
      [() => book(40), []],
    ]
    for (const [step, topics] of steps) {
      await step()
      expect(await drain(phone)).toEqual(topics)
    }
  })

  test('a notice is announced to her registered phones, and not to the rider it names', async () => {
    const [rider, unregistered, named] = await Promise.all([1, 2, 3].map(() => studio.addRider()))
    const hers = await connectQuietly(rider)
    const silent = await connectQuietly(unregistered, { pushToken: undefined })
    const theirs = await connectQuietly(named)
    for (const each of [rider, unregistered]) {
      await queueFor(studio, each, [sampleEvent('friend_request')], named.id)
    }
    await studio.runQueuedJobs()
    expect(await drain(hers)).toContain('inbox')
    expect(await drain(silent)).not.toContain('inbox')
    expect(await drain(theirs)).toEqual([])
  })

  test('a change to the studio makes everything stale', async () => {
    const phone = await connectQuietly(await studio.addRider())
    await transact(studio.ctx, {}, async (unit) => void (unit.changes.studio = true))
    expect(await drain(phone)).toEqual(['everything'])
  })
})

describe('who may listen', () => {
  test.each([
    ['an unknown token', JSON.stringify({ token: 'nobody' }), liveCloseCodes.signedOut],
    ['text that is not JSON', 'hello', liveCloseCodes.badInput],
    ['JSON of another shape', '[[[]]]', liveCloseCodes.badInput],
    ['an oversized message', 'x'.repeat(5000), 1009],
  ])('%s is closed', async (_, text, code) => {
    const phone = await openLive(studio.url)
    phone.socket.send(text)
    expect(await phone.closeCode).toBe(code)
    expect(phone.raw).toEqual([])
  })

  test('a token in the address signs nobody in', async () => {
    const rider = await studio.addRider({ credits: 1 })
    const phone = await openLive(studio.url, `?token=${rider.token}`)
    await rider.book(await studio.addClass())
    expect(await phone.closeCode).toBe(liveCloseCodes.badInput)
    expect(phone.raw).toEqual([])
  }, 20_000)

  test('a second message is closed', async () => {
    const phone = await connectLive(studio.url, await studio.addRider())
    phone.socket.send('{}')
    expect(await phone.closeCode).toBe(liveCloseCodes.badInput)
  })

  test('her eleventh socket closes her first', async () => {
    const rider = await studio.addRider()
    const phones = []
    while (phones.length < 11) phones.push(await connectLive(studio.url, rider))
    expect(await phones[0].closeCode).toBe(liveCloseCodes.tooMany)
    expect(phones.filter(({ socket }) => socket.readyState === socket.OPEN)).toHaveLength(10)
  })

  test('signing out closes her socket and forgets her push token', async () => {
    const [rider, pushToken] = [await studio.addRider(), randomUUID()]
    const phone = await connectLive(studio.url, rider, { pushToken })
    const owners = studio.db
      .selectFrom('sessions')
      .select('userId')
      .where('pushToken', '=', pushToken)
    expect(await owners.execute()).toEqual([{ userId: rider.id }])
    await rider.call('signOut', { body: {} })
    expect(await phone.closeCode).toBe(liveCloseCodes.signedOut)
    expect(await owners.execute()).toEqual([])
  })

  test('deactivation closes her socket', async () => {
    const rider = await studio.addRider()
    const phone = await connectLive(studio.url, rider)
    await transact(studio.ctx, { riderIds: [rider.id] }, ({ db, now }) =>
      db.updateTable('users').set({ deactivatedAt: now }).where('id', '=', rider.id).execute(),
    )
    expect(await phone.closeCode).toBe(liveCloseCodes.signedOut)
  })
})
