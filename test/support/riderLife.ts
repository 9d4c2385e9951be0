import { randomUUID } from 'node:crypto'
import { HOUR } from '@nabda/core/rules/time'
import { createAuthenticator } from './authenticator'
import type { TestRider } from './builders'
import { addDesk } from './desk'
import { ask, byCode, byId, inviteTo, share } from './friends'
import type { Studio } from './studio'

export const PERSONAL = {
  firstName: 'Zumurrud',
  lastName: 'Qahtaniya',
  email: 'pearl.diver@example.com',
  phone: '+97466778899',
  dob: '1988-11-23',
  emergencyContact: 'Balqis, 5512 0077',
}

/** With a key, as the app sends every write, so that the reply is stored. */
function keyed(rider: TestRider): TestRider {
  return { ...rider, call: (name, input) => rider.call(name, input, { key: randomUUID() }) }
}

export async function sellPack(desk: TestRider, rider: TestRider) {
  const product = await desk.call('createProduct', {
    body: { name: '5-pack', kind: 'pack', credits: 5, priceQar: '450.00', validityDays: 60 },
  })
  return desk.call('sellAtDesk', {
    ...byId(rider),
    body: { productId: product.id, method: 'cash' },
  })
}

async function makeFriends(studio: Studio, her: TestRider, session: { id: string }) {
  const [friend, asked, pest, wary] = (
    await Promise.all(
      ['Noor', 'Sara', 'Reem', 'Dana'].map((firstName) =>
        studio.addRider({ firstName, credits: 1 }),
      ),
    )
  ).map(keyed)
  await share(her)
  await her.call('acceptFriendRequest', byId(await ask(friend, her)))
  await ask(her, asked)
  await pest.call('findFriend', byCode(her))
  await her.call('blockRider', byId(pest))
  await wary.call('blockRider', byId(her))
  await friend.call('sendInvite', inviteTo(session, her))
  return friend
}

/** A rider who has left a trace in every table that can hold one. */
export async function liveFullLife(studio: Studio) {
  const desk = keyed(await addDesk(studio))
  const her = keyed(await studio.addRider({ ...PERSONAL, role: 'staff' }))
  const named = `For ${PERSONAL.firstName}, ${PERSONAL.phone}`
  await studio.addInstructor({ userId: her.id })
  await her.call('updateMe', { body: { shoeSize: 38, saddleHeight: '6' } })
  await her.call('updateNoticeSettings', { body: { emailReminders: true } })
  await her.call('addPasskey', {
    body: createAuthenticator().create(await her.call('beginPasskey')),
  })
  await her.call('beginPasskey')
  await desk.call('correctRider', { ...byId(her), body: { dob: PERSONAL.dob } })
  await desk.call('adjustCredits', { ...byId(her), body: { amount: 2, reason: named } })
  await desk.call('refundOrder', { ...byId(await sellPack(desk, her)), body: { reason: named } })

  const [past, future, full] = await Promise.all([
    studio.addClass({ inHours: 1 }),
    studio.addClass({ inHours: 30 }),
    studio.addClass({ inHours: 50, bikes: 1 }),
  ])
  await Promise.all([her.book(past), her.book(future, 7)])
  const friend = await makeFriends(studio, her, future)
  await friend.book(full)
  await her.call('joinWaitlist', { ...byId(full), body: {} })
  studio.clock.advance(3 * HOUR)
  await studio.runQueuedJobs()

  // These leave a notice, a mail and a code still waiting.
  await her.call('sendInvite', inviteTo(future, friend))
  await friend.call('sendInvite', inviteTo(full, her))
  await sellPack(desk, her)
  await studio.stranger.call('requestCode', { body: { email: her.email } })
  return { her, desk, friend }
}
