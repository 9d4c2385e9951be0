import { expect, test } from 'vitest'
import { addDesk, setMinutesToStart } from '../support/desk'
import { sharedStudio } from '../support/sharedStudio'
import { addProducts, buy, refund } from '../support/shop'

const studio = sharedStudio()

async function bookedClass({ bikes = 2, useTrial = false } = {}) {
  const desk = await addDesk(studio)
  const session = await studio.addClass({ inHours: 2, bikes })
  const rider = await studio.addRider({ credits: 3 })
  const booking = await rider.book(session, 1, useTrial)
  const seats = async () =>
    (await desk.roster(session)).entries
      .map((entry) => `${entry.bikeNumber} ${entry.status}`)
      .sort()
  return { desk, session, rider, booking, seats }
}

async function noShow(options?) {
  const scene = await bookedClass(options)
  setMinutesToStart(studio, scene.session, 4)
  expect(await scene.desk.mark(scene.booking, 'no_show')).toBe('ok')
  return scene
}

const waitFor = (rider, session) =>
  rider.call('joinWaitlist', { params: { id: session.id }, body: { onlyWhileRefundable: false } })

test('staff check her in and undo it, and nobody becomes a no-show by default', async () => {
  const { desk, session, rider, booking, seats } = await bookedClass()
  const own = { params: { id: booking.id }, body: { status: 'attended' } }
  expect(await rider.refusal('markAttendance', own)).toBe('403 forbidden')
  await desk.mark(booking, 'attended')
  expect(await seats()).toEqual(['1 attended'])
  await desk.mark(booking, 'booked')
  setMinutesToStart(studio, session, -60)
  await studio.runJob('completeClasses')
  expect((await desk.roster(session)).class.status).toBe('completed')
  expect(await seats()).toEqual(['1 booked'])
})

test('a no-show can be marked from exactly 5 minutes before the start', async () => {
  const { desk, session, rider, booking } = await bookedClass()
  setMinutesToStart(studio, session, 5)
  studio.clock.advance(-1)
  expect(await desk.mark(booking, 'no_show')).toBe('no_show_too_early')
  studio.clock.advance(1)
  expect(await desk.mark(booking, 'no_show')).toBe('ok')
  expect(await rider.balance()).toBe(2)
})

test('neither a rider who is checked in nor one who cancelled can be made a no-show', async () => {
  const { desk, session, rider, booking } = await bookedClass()
  setMinutesToStart(studio, session, 3)
  await desk.mark(booking, 'attended')
  expect(await desk.mark(booking, 'no_show')).toBe('already_checked_in')
  await rider.cancel(booking, true)
  expect(await desk.mark(booking, 'no_show')).toBe('booking_not_active')
  expect(await desk.mark(booking, 'booked')).toBe('booking_not_active')
})

test('a no-show books nobody from the waitlist, and the desk gives her bike to who is there', async () => {
  const { desk, session, booking, seats } = await bookedClass({ bikes: 1 })
  const [atHome, atDesk] = [
    await studio.addRider({ credits: 1 }),
    await studio.addRider({ credits: 1 }),
  ]
  await waitFor(atHome, session)
  await waitFor(atDesk, session)
  setMinutesToStart(studio, session, 2)
  await desk.mark(booking, 'no_show')
  expect(await seats()).toEqual(['1 no_show'])
  await desk.walkIn(atDesk, session, 1, { checkIn: true })
  expect(await seats()).toEqual(['1 attended', '1 no_show'])
  expect((await desk.roster(session)).waitlist).toMatchObject([{ userId: atHome.id, position: 1 }])
})

test('undoing a no-show needs a free bike, also after the start', async () => {
  const { desk, session, rider, booking, seats } = await noShow({ bikes: 3 })
  await desk.walkIn(await studio.addRider({ credits: 1 }), session, 1)
  await studio.db
    .updateTable('bikes')
    .set({ inService: false })
    .where('id', '=', session.seat(3).bikeId)
    .execute()
  setMinutesToStart(studio, session, -3)
  expect(await desk.mark(booking, 'booked')).toBe('bike_taken')
  expect(await desk.mark(booking, 'booked', session.seat(3).bikeId)).toBe('bike_out_of_service')
  const elsewhere = (await studio.addClass()).seat(1).bikeId
  expect(await desk.mark(booking, 'booked', elsewhere)).toBe('bike_out_of_service')
  expect(await desk.mark(booking, 'attended', session.seat(2).bikeId)).toBe('ok')
  expect(await seats()).toEqual(['1 booked', '2 attended'])
  expect(await rider.balance()).toBe(2)
})

test('after the class her no-show is undone on a bike that broke since, but not on one given away', async () => {
  const broken = await noShow()
  const given = await noShow()
  await given.desk.walkIn(await studio.addRider({ credits: 1 }), given.session, 1)
  await studio.db
    .updateTable('bikes')
    .set({ inService: false })
    .where('id', '=', broken.booking.bikeId)
    .execute()
  setMinutesToStart(studio, given.session, -120)
  expect(await broken.desk.mark(broken.booking, 'attended')).toBe('ok')
  expect(await given.desk.mark(given.booking, 'attended')).toBe('bike_taken')
})

test('a no-show who was booked again, here or next door, does not get two bikes', async () => {
  const again = await noShow()
  await again.rider.book(again.session, 2)
  expect(await again.desk.mark(again.booking, 'booked')).toBe('already_booked')

  const { desk, session, rider, booking } = await noShow()
  await rider.book(await studio.addClass({ startsAt: session.startsAt }))
  expect(await desk.mark(booking, 'booked')).toBe('overlapping_booking')
})

test('undoing a no-show takes her off the waitlist that she joined meanwhile', async () => {
  const { desk, session, rider, booking } = await noShow({ bikes: 1 })
  const other = await (await studio.addRider({ credits: 1 })).book(session)
  await waitFor(rider, session)
  await desk.mark(other, 'no_show')
  await desk.mark(booking, 'attended')
  expect((await desk.roster(session)).waitlist).toEqual([])
})

test('a returned no-show cannot be undone into a free ride', async () => {
  const { desk, rider, booking } = await noShow()
  await desk.does('returnForfeit', booking)
  expect(await desk.mark(booking, 'attended')).toBe('forfeit_already_returned')
  expect(await rider.balance()).toBe(3)
})

test('a rider deactivated since her no-show does not come back into the class', async () => {
  const { desk, rider, booking } = await noShow()
  await desk.does('deactivateRider', rider, { reason: 'Filmed in class' })
  expect(await desk.mark(booking, 'booked')).toBe('account_deactivated')
})

test('a no-show uses up the trial, and returning it gives the trial back', async () => {
  const { desk, rider, booking } = await noShow({ useTrial: true })
  expect((await rider.call('readWallet')).trialAvailable).toBe(false)
  expect(await desk.call('returnForfeit', { params: booking })).toMatchObject({ returned: 'trial' })
  expect((await rider.call('readWallet')).trialAvailable).toBe(true)
})

test('a late cancel is returned in one step and once, and a standing booking not at all', async () => {
  const { desk, rider, booking } = await bookedClass()
  expect(await desk.does('returnForfeit', booking)).toBe('no_forfeit')
  await rider.cancel(booking, true)
  expect(await desk.does('returnForfeit', booking)).toBe('ok')
  expect(await desk.does('returnForfeit', booking)).toBe('forfeit_already_returned')
  expect(await rider.balance()).toBe(3)
})

test('a no-show cannot be undone after its order is refunded', async () => {
  const [desk, rider, session] = [
    await addDesk(studio),
    await studio.addRider(),
    await studio.addClass(),
  ]
  const order = await buy(rider, (await addProducts(studio)).single)
  const booking = await rider.book(session)
  setMinutesToStart(studio, session, 4)
  await desk.mark(booking, 'no_show')
  await refund(desk, order)
  expect(await desk.mark(booking, 'attended')).toBe('booking_not_active')
})

test("a deleted rider's no-show stays on the roster, anonymised", async () => {
  const { desk, session, rider } = await noShow()
  await rider.call('deleteMe')
  expect((await desk.roster(session)).entries).toMatchObject([
    { rider: { firstName: null, phone: null } },
  ])
})

test("a deleted rider's no-show cannot be undone", async () => {
  const { desk, rider, booking } = await noShow()
  await rider.call('deleteMe')
  expect(await desk.mark(booking, 'booked')).toBe('booking_not_active')
})
