import { expect, test } from 'vitest'
import { byId, inviteTo, share } from '../support/friends'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()

async function addCircle(size = 1) {
  const [her, session] = await Promise.all([studio.addRider({ credits: 1 }), studio.addClass()])
  const friends = await Promise.all(
    Array.from({ length: size }, () => studio.addRider({ firstName: 'Noor', credits: 1 })),
  )
  for (const friend of friends) await studio.befriend(her, friend)
  const statuses = async () =>
    (await her.call('listSentInvites', byId(session))).invites.map((invite) => invite.status)
  return { her, session, friends, statuses }
}

async function storedStatus({ id }: { id: string }) {
  return (
    await studio.db
      .selectFrom('invites')
      .select('status')
      .where('id', '=', id)
      .executeTakeFirstOrThrow()
  ).status
}

test('an invite tells the friend, holds no bike, and does not say whether its sender rides', async () => {
  const { her, session, friends } = await addCircle()
  await her.book(session, 5)
  const invite = await her.call('sendInvite', inviteTo(session, friends[0]))
  await studio.runQueuedJobs()

  const circle = await friends[0].call('listFriends')
  expect(circle.invites).toMatchObject([
    { id: invite.id, from: { id: her.id }, class: { id: session.id }, myBikeNumber: null },
  ])
  expect(circle.friends[0].upcoming).toEqual([])
  expect((await friends[0].call('readClass', byId(session))).spotsLeft).toBe(23)
  expect((await friends[0].attempt('exportMyData')).text).toMatch(/Aisha R\. invite/)
})

test('three invites a class, even when sent at once, and removing a friend frees none', async () => {
  const { her, session, friends } = await addCircle(5)
  const replies = await Promise.all(
    friends.map((friend) => her.attempt('sendInvite', inviteTo(session, friend))),
  )
  expect(replies.map((reply) => reply.body.code ?? 'sent').sort()).toEqual([
    'invite_limit',
    'invite_limit',
    'sent',
    'sent',
    'sent',
  ])

  const invited = friends[replies.findIndex((reply) => reply.ok)]
  const leftOut = friends[replies.findIndex((reply) => !reply.ok)]
  expect(await her.refusal('sendInvite', inviteTo(session, invited))).toBe('409 already_invited')
  await her.call('removeFriend', byId(invited))
  expect((await invited.call('listFriends')).invites).toEqual([])
  expect(await her.refusal('sendInvite', inviteTo(session, leftOut))).toBe('409 invite_limit')
  expect((await her.call('sendInvite', inviteTo(await studio.addClass(), leftOut))).status).toBe(
    'sent',
  )
})

test('only an accepted friend can be invited, and only before the start', async () => {
  const { her, session, friends } = await addCircle()
  expect(await her.refusal('sendInvite', inviteTo(session, await studio.addRider()))).toBe(
    '404 not_found',
  )
  expect(await her.refusal('sendInvite', inviteTo(session, her))).toBe('404 not_found')
  studio.clock.set(session.startsAt)
  expect(await her.refusal('sendInvite', inviteTo(session, friends[0]))).toBe('409 class_started')
})

test('the sender sees "booked" while a friend who shares holds a bike', async () => {
  const { her, session, friends, statuses } = await addCircle()
  await share(friends[0])
  const invite = await her.call('sendInvite', inviteTo(session, friends[0]))
  const booking = await friends[0].book(session, 3)
  expect([await storedStatus(invite), await statuses()]).toEqual(['booked', ['booked']])
  expect((await friends[0].call('listFriends')).invites).toMatchObject([{ myBikeNumber: 3 }])

  await share(friends[0], false)
  expect(await statuses()).toEqual(['sent'])
  await share(friends[0])
  await friends[0].cancel(booking)
  expect(await statuses()).toEqual(['sent'])
  expect((await friends[0].call('listFriends')).invites).toEqual([])
})

test('friends who do not share look alike whether they booked before, after or never', async () => {
  const { her, session, friends, statuses } = await addCircle(3)
  const [early, late, never] = friends
  await early.book(session, 1)
  const invites = []
  for (const friend of friends)
    invites.push(await her.call('sendInvite', inviteTo(session, friend)))
  expect(invites.map((invite) => invite.status)).toEqual(['sent', 'sent', 'sent'])

  const allSheSees = async () => [
    (await her.attempt('listSentInvites', byId(session))).text,
    (await her.attempt('listFriends')).text,
    (await her.attempt('exportMyData')).text,
    (await her.attempt('sendInvite', inviteTo(session, late))).text,
  ]
  const before = await allSheSees()
  expect(before.join()).not.toContain('server_error')
  await late.book(session, 2)
  await never.call('dismissInvite', byId(invites[2]))
  expect(await allSheSees()).toEqual(before)

  studio.clock.set(session.startsAt)
  expect(await statuses()).toEqual(['expired', 'expired', 'expired'])
  await studio.runJob('expireInvites')
  expect(await Promise.all(invites.map(storedStatus))).toEqual(['booked', 'booked', 'expired'])
  expect(await statuses()).toEqual(['expired', 'expired', 'expired'])
})

test('an invite lasts until the start, and only its invitee can dismiss it', async () => {
  const { her, session, friends } = await addCircle()
  const invite = await her.call('sendInvite', inviteTo(session, friends[0]))
  expect(await her.refusal('dismissInvite', byId(invite))).toBe('404 not_found')
  studio.clock.set(session.startsAt.getTime() - 1)
  await studio.runJob('expireInvites')
  expect((await friends[0].call('listFriends')).invites).toHaveLength(1)
  studio.clock.set(session.startsAt)
  expect((await friends[0].call('listFriends')).invites).toEqual([])
})
