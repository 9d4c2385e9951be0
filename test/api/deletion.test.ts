import { describe, expect, test } from 'vitest'
import { deleteAccount } from '../../server/account/deletion'
import { addDesk } from '../support/desk'
import { ask, byCode, byId, inviteTo } from '../support/friends'
import { sellPack } from '../support/riderLife'
import { sharedStudio } from '../support/sharedStudio'

describe('a rider who deletes her account', () => {
  const studio = sharedStudio()

  async function signUpAgain({ email }: { email: string }) {
    await studio.stranger.call('requestCode', { body: { email } })
    const code = /\d{6}/.exec(studio.mail.mails.at(-1).subject)[0]
    return (await studio.stranger.attempt('verifyCode', { body: { email, code } })).body
  }

  test('is warned, refunded even when late, written off, and frees her bike for the waitlist', async () => {
    const [rider, next] = await Promise.all([
      studio.addRider({ credits: 3 }),
      studio.addRider({ credits: 2 }),
    ])
    const [soon, later] = await Promise.all([
      studio.addClass({ inHours: 2, bikes: 1 }),
      studio.addClass({ bikes: 1 }),
    ])
    await Promise.all([rider.book(soon), next.book(later)])
    await studio.addCredits(rider, 'unlimited', 30)
    await next.call('joinWaitlist', { ...byId(soon), body: {} })
    await rider.call('joinWaitlist', { ...byId(later), body: {} })
    expect(await rider.call('readDeletionCost')).toEqual({
      credits: 3,
      returnedCredits: 1,
      membershipEndsAt: '2027-02-06T20:59:59.999Z',
      bookings: 1,
      waitlists: 1,
      hasPendingOrder: false,
      isLastStaff: false,
    })

    await rider.call('deleteMe')
    expect(await rider.refusal('readMe')).toBe('401 signed_out')
    expect((await next.call('listBookings')).upcoming).toHaveLength(2)
    expect((await next.call('readClass', byId(later))).waitlistLength).toBe(0)
    const ledger = await studio.db
      .selectFrom('ledger')
      .selectAll()
      .where('userId', '=', rider.id)
      .where('delta', '<>', 0)
      .orderBy('id')
      .execute()
    expect(ledger.map(({ kind, delta }) => `${kind} ${delta}`)).toEqual([
      'added 3',
      'spent -1',
      'returned 1',
      'written_off -3',
    ])
    const lots = await studio.db
      .selectFrom('creditLots')
      .select(['remaining', 'voidedAt'])
      .where('userId', '=', rider.id)
      .execute()
    expect(lots).toEqual(Array(2).fill({ remaining: 0, voidedAt: studio.clock.now() }))
  })

  test('gets no second trial, though deleting cancelled the first', async () => {
    const [tried, untried] = await Promise.all([studio.addRider(), studio.addRider()])
    await tried.book(await studio.addClass(), 1, true)
    await Promise.all([tried.call('deleteMe'), untried.call('deleteMe')])
    expect((await signUpAgain(tried)).user).toMatchObject({ trialUsed: true, firstName: null })
    expect((await signUpAgain(untried)).user).toMatchObject({ trialUsed: false })
  })

  test('gets no trial if she ever paid', async () => {
    const [rider, desk] = await Promise.all([studio.addRider(), addDesk(studio)])
    await sellPack(desk, rider)
    await rider.call('deleteMe')
    expect((await signUpAgain(rider)).user.trialUsed).toBe(true)
  })

  test('stays deactivated', async () => {
    const [rider, desk] = await Promise.all([studio.addRider(), addDesk(studio)])
    expect(await desk.does('deactivateRider', rider, { reason: 'Filmed a class' })).toBe('ok')
    await deleteAccount(studio.ctx, rider.id)
    expect((await signUpAgain(rider)).code).toBe('account_deactivated')
  })

  test('can go at the same instant as all her friends', async () => {
    const session = await studio.addClass()
    const circle = await Promise.all([1, 2, 3, 4].map(() => studio.addRider({ credits: 1 })))
    for (const [index, rider] of circle.entries()) {
      await rider.book(await studio.addClass())
      for (const friend of circle.slice(index + 1)) {
        await friend.call('acceptFriendRequest', byId(await ask(rider, friend)))
        await rider.call('sendInvite', inviteTo(session, friend), { key: 'once' })
        await friend.call('sendInvite', inviteTo(session, rider), { key: 'once' })
      }
    }
    await studio.runQueuedJobs()
    const replies = await Promise.all(circle.map((rider) => rider.attempt('deleteMe')))
    expect(replies.map((reply) => reply.status)).toEqual([204, 204, 204, 204])
  })

  test('leaves no booking or request behind when they race with it', async () => {
    const session = await studio.addClass()
    for (let round = 1; round <= 8; round++) {
      const [rider, other, third] = await Promise.all([
        studio.addRider({ credits: 1 }),
        studio.addRider(),
        studio.addRider(),
      ])
      const request = await ask(rider, third)
      const replies = await Promise.all([
        rider.attempt('createBooking', { body: session.seat(round) }),
        rider.attempt('requestFriend', byCode(other)),
        other.attempt('requestFriend', byCode(rider)),
        rider.attempt('deleteMe'),
        rider.attempt('blockRider', byId(other)),
        rider.attempt('beginPasskey'),
        rider.attempt('updateMe', { body: { firstName: 'Late' } }),
        third.attempt('acceptFriendRequest', byId(request)),
      ])
      expect(replies.filter((reply) => reply.status >= 500)).toEqual([])
      for (const left of [other, third])
        expect((await left.attempt('listFriends')).text).not.toContain(rider.id)
      expect((await other.call('readClass', byId(session))).spotsLeft).toBe(24)
      expect(
        await studio.db
          .selectFrom('friendBarriers')
          .selectAll()
          .where('userId', '=', rider.id)
          .execute(),
      ).toEqual([])
    }
  })
})

describe('the last staff account', () => {
  const studio = sharedStudio()

  test('stays, even when all staff delete theirs at once', async () => {
    const team = await Promise.all([1, 2, 3, 4].map(() => studio.addRider({ role: 'staff' })))
    const replies = await Promise.all(team.map((staff) => staff.attempt('deleteMe')))
    expect(replies.map((reply) => reply.body?.code ?? 'gone').sort()).toEqual([
      'gone',
      'gone',
      'gone',
      'last_staff',
    ])
    const last = team[replies.findIndex((reply) => !reply.ok)]
    expect((await last.call('readDeletionCost')).isLastStaff).toBe(true)
  })
})
