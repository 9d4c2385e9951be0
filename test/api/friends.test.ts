import { describe, expect, test } from 'vitest'
import type { Changes } from '../../server/context'
import type { TestRider } from '../support/builders'
import { ask, byCode, byId, inviteTo, share } from '../support/friends'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()

function addPair() {
  return Promise.all([
    studio.addRider({ credits: 2 }),
    studio.addRider({ firstName: 'Noor', lastName: 'Karim', credits: 2 }),
  ])
}

async function noticesOf({ id }: TestRider) {
  const queued = await studio.db
    .selectFrom('noticeOutbox')
    .select('event')
    .where('userId', '=', id)
    .execute()
  return queued.map((notice) => notice.event)
}

/** Whose phones are told that something changed. */
async function announcedBy(work: () => Promise<unknown>) {
  const ids: string[] = []
  const listen = (changes: Changes) => void ids.push(...changes.riderIds)
  studio.ctx.commits.on('commit', listen)
  await work()
  studio.ctx.commits.off('commit', listen)
  return ids
}

describe('requests', () => {
  test('a friendship takes both riders, and each hears of her part', async () => {
    const [aisha, noor] = await addPair()
    const request = await ask(aisha, noor)
    expect(await aisha.call('listFriends')).toMatchObject({ friends: [], outgoing: [request] })
    expect((await noor.call('listFriends')).incoming).toMatchObject([
      { id: request.id, rider: { id: aisha.id } },
    ])
    expect(await aisha.refusal('acceptFriendRequest', byId(request))).toBe('404 not_found')

    const told = await announcedBy(() => noor.call('acceptFriendRequest', byId(request)))
    expect(told.sort()).toEqual([aisha.id, noor.id].sort())
    expect(await aisha.call('listFriends')).toMatchObject({
      friends: [{ id: noor.id }],
      outgoing: [],
    })
    expect(await noticesOf(noor)).toEqual([{ kind: 'friend_request', friendName: 'Aisha R.' }])
    expect(await noticesOf(aisha)).toEqual([{ kind: 'friend_accepted', friendName: 'Noor K.' }])
    expect(await aisha.refusal('requestFriend', byCode(noor))).toBe('409 already_friends')
  })

  test("another rider's request is not found", async () => {
    const [aisha, noor] = await addPair()
    const [request, other] = await Promise.all([ask(aisha, noor), studio.addRider()])
    for (const name of [
      'acceptFriendRequest',
      'declineFriendRequest',
      'withdrawFriendRequest',
    ] as const) {
      expect(await other.refusal(name, byId(request))).toBe('404 not_found')
    }
  })

  test('requests that cross, even at the same instant, make one friendship', async () => {
    for (let round = 0; round < 5; round++) {
      const [aisha, noor] = await addPair()
      const replies = await Promise.all([ask(aisha, noor), ask(noor, aisha)])
      expect(replies.map((reply) => reply.status).sort()).toEqual(['accepted', 'pending'])
      expect(await noor.call('listFriends')).toMatchObject({
        friends: [{ id: aisha.id }],
        incoming: [],
        outgoing: [],
      })
    }
  })

  test('asking and withdrawing over and over brings her one notice', async () => {
    const [aisha, noor] = await addPair()
    for (let round = 0; round < 3; round++) {
      await aisha.call('withdrawFriendRequest', byId(await ask(aisha, noor)))
    }
    await ask(aisha, noor)
    expect((await noor.call('listFriends')).incoming).toHaveLength(1)
    expect(await noticesOf(noor)).toHaveLength(1)
  })

  test('a rider who declined can change her mind', async () => {
    const [aisha, noor] = await addPair()
    await noor.call('declineFriendRequest', byId(await ask(aisha, noor)))
    expect((await ask(noor, aisha)).status).toBe('accepted')
  })
})

describe.each(['decline', 'block'])('a %s', (how) => {
  function turnDown(her: TestRider, sender: TestRider, request: { id: string }) {
    return how === 'block'
      ? her.call('blockRider', byId(sender))
      : her.call('declineFriendRequest', byId(request))
  }

  test("changes no byte of the sender's replies, and nothing reaches her phone", async () => {
    const [aisha, noor] = await addPair()
    const [request, session] = await Promise.all([ask(aisha, noor), studio.addClass()])
    const allSheSees = async () =>
      [
        await aisha.attempt('listFriends'),
        await aisha.attempt('findFriend', byCode(noor)),
        await aisha.attempt('requestFriend', byCode(noor)),
        await aisha.attempt('removeFriend', byId(noor)),
        await aisha.attempt('sendInvite', inviteTo(session, noor)),
        await aisha.attempt('exportMyData'),
      ].map(({ status, text }) => `${status} ${text}`)

    const before = await allSheSees()
    expect(before.map((reply) => parseInt(reply))).toEqual([200, 200, 201, 404, 404, 200])
    expect(await announcedBy(() => turnDown(noor, aisha, request))).toEqual([noor.id])
    expect(await allSheSees()).toEqual(before)
    expect(await noticesOf(aisha)).toEqual([])
  })

  test('holds when the sender withdraws and asks again', async () => {
    const [aisha, noor] = await addPair()
    const request = await ask(aisha, noor)
    await turnDown(noor, aisha, request)
    await aisha.call('withdrawFriendRequest', byId(request))
    expect((await aisha.call('listFriends')).outgoing).toEqual([])

    expect((await ask(aisha, noor)).status).toBe('pending')
    expect((await noor.call('listFriends')).incoming).toEqual([])
    expect(await noticesOf(noor)).toHaveLength(1)
  })
})

describe('blocking', () => {
  test('a blocked rider cannot become a friend by any route until she is unblocked', async () => {
    const [aisha, noor] = await addPair()
    await ask(noor, aisha)
    await noor.call('blockRider', byId(aisha))
    const request = await ask(aisha, noor)
    expect(request.status).toBe('pending')
    expect(await noor.refusal('requestFriend', byCode(aisha))).toBe('409 blocked_by_her')
    expect(await noor.refusal('acceptFriendRequest', byId(request))).toBe('404 not_found')
    expect(await noor.call('listFriends')).toMatchObject({
      friends: [],
      blocked: [{ id: aisha.id }],
    })

    await noor.call('unblockRider', byId(aisha))
    expect((await noor.call('listFriends')).incoming).toMatchObject([{ id: request.id }])
  })

  test('unblocking does not bring back a request that she had declined', async () => {
    const [aisha, noor] = await addPair()
    await noor.call('declineFriendRequest', byId(await ask(aisha, noor)))
    await noor.call('blockRider', byId(aisha))
    expect(await announcedBy(() => noor.call('unblockRider', byId(aisha)))).toEqual([noor.id])
    expect(await noor.call('listFriends')).toMatchObject({ incoming: [], blocked: [] })
  })
})

describe('sharing', () => {
  async function addRidingFriend() {
    const [aisha, noor] = await addPair()
    const session = await studio.addClass()
    await studio.befriend(aisha, noor)
    await noor.book(session, 8)
    const seen = async () => {
      const map = await aisha.call('readBikeMap', byId(session))
      const { friends } = await aisha.call('listFriends')
      const rides = friends.flatMap((friend) => friend.upcoming)
      return {
        bike: map.bikes[7].state,
        badge: map.class.friends.length,
        rides: rides.map((ride) => ride.bikeNumber),
      }
    }
    return { aisha, noor, seen }
  }

  const hidden = { bike: 'taken', badge: 0, rides: [] }

  test.each([
    ['she turns it off', (noor: TestRider) => share(noor, false)],
    [
      'she removes the friend',
      (noor: TestRider, aisha: TestRider) => noor.call('removeFriend', byId(aisha)),
    ],
    [
      'she blocks the friend',
      (noor: TestRider, aisha: TestRider) => noor.call('blockRider', byId(aisha)),
    ],
  ])('is off until she turns it on, and ends as soon as %s', async (_, end) => {
    const { aisha, noor, seen } = await addRidingFriend()
    expect(await seen()).toEqual(hidden)
    await share(noor)
    expect(await seen()).toEqual({ bike: 'friend', badge: 1, rides: [8] })
    await end(noor, aisha)
    expect(await seen()).toEqual(hidden)
  })

  test('a pending request shows no booking in either direction', async () => {
    const [aisha, noor] = await addPair()
    const session = await studio.addClass()
    await Promise.all([
      share(aisha),
      share(noor),
      aisha.book(session, 1),
      noor.book(session, 2),
      ask(aisha, noor),
    ])
    for (const rider of [aisha, noor]) {
      expect((await rider.attempt('listFriends')).text).not.toContain(session.id)
      expect((await rider.call('readClass', byId(session))).friends).toEqual([])
    }
  })

  test('is offered to both after a first friendship, until each has answered', async () => {
    const [aisha, noor] = await addPair()
    const offers = () =>
      Promise.all(
        [aisha, noor].map(async (rider) => (await rider.call('listFriends')).offerSharing),
      )
    const request = await ask(aisha, noor)
    expect(await offers()).toEqual([false, false])
    await noor.call('acceptFriendRequest', byId(request))
    expect(await offers()).toEqual([true, true])
    await share(aisha, false)
    expect(await offers()).toEqual([false, true])
  })
})
