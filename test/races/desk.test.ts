import { expect, test } from 'vitest'
import { addDesk, setMinutesToStart } from '../support/desk'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
const often = { repeats: 4 }
const twoStaff = () => Promise.all([addDesk(studio), addDesk(studio)])

async function bookedRider() {
  const [session, rider] = [
    await studio.addClass({ inHours: 1 }),
    await studio.addRider({ credits: 1 }),
  ]
  const booking = await rider.book(session)
  setMinutesToStart(studio, session, 2)
  return { session, rider, booking }
}

test('two staff book one walk-in onto two bikes: she gets one and pays once', often, async () => {
  const [session, rider] = [await studio.addClass(), await studio.addRider({ credits: 5 })]
  const outcomes = await Promise.all(
    (await twoStaff()).map((desk, index) => desk.walkIn(rider, session, index + 1)),
  )
  expect(outcomes.sort()).toEqual(['already_booked', 'ok'])
  expect(await rider.balance()).toBe(4)
})

test('two deductions at once never go past zero', often, async () => {
  const rider = await studio.addRider({ credits: 3 })
  const body = { amount: -2, reason: 'Added twice' }
  const outcomes = await Promise.all(
    (await twoStaff()).map((desk) => desk.does('adjustCredits', rider, body)),
  )
  expect(outcomes.sort()).toEqual(['not_enough_credits', 'ok'])
  expect(await rider.balance()).toBe(1)
})

test('a check-in and a no-show at once leave her checked in', often, async () => {
  const [[huda, mona], { session, booking }] = [await twoStaff(), await bookedRider()]
  await Promise.all([huda.mark(booking, 'attended'), mona.mark(booking, 'no_show')])
  expect((await huda.roster(session)).entries).toMatchObject([{ status: 'attended' }])
})

test('a forfeit returned twice at once comes back once', often, async () => {
  const { rider, booking } = await bookedRider()
  await rider.cancel(booking, true)
  const outcomes = await Promise.all(
    (await twoStaff()).map((desk) => desk.does('returnForfeit', booking)),
  )
  expect(outcomes.sort()).toEqual(['forfeit_already_returned', 'ok'])
  expect(await rider.balance()).toBe(1)
})

test("an undo and a walk-in race for a no-show's bike: one gets it", often, async () => {
  const [[huda, mona], { session, booking }] = [await twoStaff(), await bookedRider()]
  const walkIn = await studio.addRider({ credits: 1 })
  await huda.mark(booking, 'no_show')
  const outcomes = await Promise.all([
    huda.mark(booking, 'booked'),
    mona.walkIn(walkIn, session, 1),
  ])
  expect(outcomes.sort()).toEqual(['bike_taken', 'ok'])
})

test.for([
  ['setRole', { role: 'rider' }],
  ['deactivateRider', { reason: 'Left the studio' }],
])('the last two staff turn on each other with %s: one stays', often, async ([name, body]) => {
  await studio.db.updateTable('users').set({ role: 'rider' }).execute()
  const [huda, mona] = await twoStaff()
  await Promise.all([huda.does(name, mona, body), mona.does(name, huda, body)])
  const stillStaff = await Promise.all([huda, mona].map((desk) => desk.does('readRider', desk)))
  expect(stillStaff.filter((outcome) => outcome === 'ok')).toHaveLength(1)
})
