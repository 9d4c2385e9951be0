import { expect, test } from '../support/app'
import { addBookedRider, cancelOnlyBooking, proxyLiveSocket } from '../support/liveSteps'
import { holdRoute, openTab, tap } from '../support/phone'
import { addFullClass } from '../support/rideScenes'
import { bike, expectBooked, openMap, shown } from '../support/rideSteps'

const TODAY = { inHours: 13 }

test('a rider is told before confirming that another took her selected bike', async ({
  studio,
  openApp,
}) => {
  await studio.addClass(TODAY)
  const winnerPage = await openApp(await studio.addRider({ credits: 1 }))
  const loserPage = await openApp(await studio.addRider({ credits: 1 }))
  for (const page of [winnerPage, loserPage]) {
    await openMap(page)
    await bike(page, 7).click()
  }

  await tap(winnerPage, 'Confirm')

  await expectBooked(winnerPage, 7)
  await expect(shown(loserPage, 'Bike just taken – pick another').first()).toBeVisible()
  await expect(bike(loserPage, 7)).toHaveAccessibleName(/taken/)
})

test("a cancel frees the bike on another rider's open map", async ({ studio, openApp }) => {
  const { rider } = await addBookedRider(studio, TODAY)
  const observerPage = await openApp(await studio.addRider())
  await openMap(observerPage)
  await expect(bike(observerPage, 7)).toHaveAccessibleName(/taken/)

  await cancelOnlyBooking(await openApp(rider))

  await expect(bike(observerPage, 7)).toHaveAccessibleName(/free/)
})

test('spots left update without a timetable request', async ({ studio, openApp }) => {
  const session = await studio.addClass(TODAY)
  const otherRider = await studio.addRider({ credits: 1 })
  const page = await openApp(await studio.addRider())
  await proxyLiveSocket(page)
  await expect(shown(page, '24 of 24 left')).toBeVisible()
  await holdRoute(page, 'listClasses')

  await otherRider.book(session)

  await expect(shown(page, '23 of 24 left')).toBeVisible()
})

test('a delayed map response does not overwrite a newer live state', async ({
  studio,
  openApp,
}) => {
  const session = await studio.addClass(TODAY)
  const otherRider = await studio.addRider({ credits: 1 })
  const page = await openApp(await studio.addRider())
  const proxy = await proxyLiveSocket(page)
  // Only the first map request is answered, so a refetch cannot correct the map.
  await holdRoute(page, 'readBikeMap')
  await page.route(
    /\/bikes$/,
    async (route) => {
      const staleResponse = await route.fetch()
      await otherRider.book(session, 7)
      await proxy.waitForMessage('"taken":[7]')
      await route.fulfill({ response: staleResponse })
    },
    { times: 1 },
  )

  await openMap(page)

  await expect(bike(page, 7)).toHaveAccessibleName(/taken/)
})

test('a dropped socket reconnects and fetches the missed changes', async ({ studio, openApp }) => {
  const session = await studio.addClass(TODAY)
  const otherRider = await studio.addRider({ credits: 1 })
  const page = await openApp(await studio.addRider())
  const proxy = await proxyLiveSocket(page)
  await openMap(page)
  await expect(bike(page, 7)).toHaveAccessibleName(/free/)
  await proxy.blockConnection()
  await otherRider.book(session, 7)
  await expect(bike(page, 7)).toHaveAccessibleName(/free/)

  proxy.unblockConnection()

  await expect(bike(page, 7)).toHaveAccessibleName(/taken/)
})

test("a friend's booking adds her initials to the open map", async ({ studio, openApp }) => {
  const session = await studio.addClass(TODAY)
  const rider = await studio.addRider()
  const friend = await studio.addRider({ firstName: 'Noor', credits: 1, shareBookings: true })
  await studio.befriend(rider, friend)
  const page = await openApp(rider)
  await openMap(page)
  await expect(bike(page, 8)).toHaveAccessibleName(/free/)

  await friend.book(session, 8)

  await expect(bike(page, 8)).toHaveText('NR')
})

test('a friend who stops sharing becomes anonymous on the open map', async ({
  studio,
  openApp,
}) => {
  const rider = await studio.addRider()
  const friend = await studio.addRider({ firstName: 'Noor', credits: 1, shareBookings: true })
  await studio.befriend(rider, friend)
  await friend.book(await studio.addClass(TODAY), 8)
  const page = await openApp(rider)
  await openMap(page)
  await expect(bike(page, 8)).toHaveText('NR')

  await friend.call('updateMe', { body: { shareBookings: false } })

  await expect(bike(page, 8)).toHaveText('8')
  await expect(bike(page, 8)).toHaveAccessibleName(/taken$/)
})

test('a cancel promotes the rider who joined the waitlist', async ({ studio, openApp }) => {
  const holder = await studio.addRider({ credits: 1 })
  await holder.book(await studio.addClass({ ...TODAY, bikes: 1 }))
  const page = await openApp(await studio.addRider({ credits: 1 }))
  await tap(page, /^Waitlist: Climb/)
  await tap(page, 'Join waitlist')
  await expect(page.getByRole('button', { name: /^#1 in line/ })).toBeVisible()
  await openTab(page, 'Bookings')

  await cancelOnlyBooking(await openApp(holder))

  await expect(page.getByTestId('ride')).toContainText('From the waitlist')
})

test('a skipped rider is no longer offered a bike that another has booked', async ({
  studio,
  openApp,
}) => {
  const session = await addFullClass(studio)
  const otherRider = await studio.addRider({ credits: 1 })
  const rider = await studio.addRider()
  await rider.call('joinWaitlist', { params: { id: session.id }, body: {} })
  const page = await openApp(rider)
  await proxyLiveSocket(page)
  await openTab(page, 'Bookings')
  await openTab(page, 'Waitlist')
  await session.freeABike()
  const bookButton = page.getByRole('button', { name: 'Book a bike' })
  await expect(bookButton).toBeVisible()

  await otherRider.book(session, 2)

  await expect(bookButton).toBeHidden()
})
