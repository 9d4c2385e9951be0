import { expect, test } from '../support/app'
import { addBusyClass } from '../support/busyClass'
import { addDesk, setMinutesToStart } from '../support/desk'
import { findRider, openEntry, openRoster, shown, tapRow } from '../support/deskScreens'
import { failRoute, openTab, setOffline, tap } from '../support/phone'
import { shoot } from '../support/shoot'

test('the roster on a phone', async ({ studio, openApp }) => {
  const page = await openApp((await addBusyClass(studio)).desk)
  await openRoster(page, 'Rhythm')
  await expect(shown(page, '3 of 7')).toBeVisible()
  await shoot(page, 'roster')
  await openEntry(page, 'Hessa')
  await shoot(page, 'roster-rider')
  await tap(page, 'Change bike')
  await tapRow(page, 'Bike 11, Priya')
  await shoot(page, 'roster-swap')
  await tap(page, 'Close')
  await openEntry(page, 'Hessa')
  await tap(page, 'Cancel her booking')
  await shoot(page, 'roster-cancel')
  await tap(page, 'Keep her bike')
  await tap(page, 'More for this class')
  await shoot(page, 'roster-menu')
  await tap(page, 'Message the class')
  await shoot(page, 'roster-message')
  await tap(page, 'Close')
  await openTab(page, 'Room')
  await shoot(page, 'roster-room')
  await openTab(page, 'List')
  await setOffline(page, true)
  await shoot(page, 'roster-offline')
})

test("the roster on the desk's tablet", async ({ studio, openApp }) => {
  const { desk, session, seats } = await addBusyClass(studio)
  setMinutesToStart(studio, session, 4)
  await desk.mark(seats[1].booking, 'no_show')
  const page = await openApp(desk, { viewport: { width: 1080, height: 810 } })
  await openRoster(page, 'Rhythm')
  await expect(shown(page, '3 of 6')).toBeVisible()
  await shoot(page, 'tablet-roster')
  await page.setViewportSize({ width: 810, height: 1080 })
  await shoot(page, 'tablet-roster-upright')
})

test('a full class in its last minutes', async ({ studio, openApp }) => {
  const session = await studio.addClass({ inHours: 2, bikes: 2 })
  const [aisha, hessa, ...waiting] = await Promise.all(
    ['Aisha', 'Hessa', 'Noor', 'Sara'].map((firstName) =>
      studio.addRider({ firstName, credits: 1, earlierRides: 3, shoeSize: 38 }),
    ),
  )
  await aisha.book(session, 1)
  const givenUp = await hessa.book(session, 2)
  for (const rider of waiting) await rider.call('joinWaitlist', { params: session, body: {} })
  await hessa.cancel(givenUp, true)
  setMinutesToStart(studio, session, 4)
  const page = await openApp(await addDesk(studio))
  await openRoster(page)
  await tap(page, 'Book a walk-in')
  await shoot(page, 'walk-in-full')
  await tap(page, 'Go back')
  await tap(page, 'Mark Noor Rahman as a no-show')
  await expect(page.getByRole('button', { name: 'Undo for Noor' })).toBeEnabled()
  await shoot(page, 'roster-waitlist')
  await openEntry(page, 'Noor')
  await shoot(page, 'roster-no-show')
})

test('a roster that fails to load, and an empty one', async ({ studio, openApp }) => {
  await studio.addClass({ inHours: 2 })
  const page = await openApp(await addDesk(studio))
  const recover = await failRoute(page, 'readRoster')
  await openRoster(page)
  await expect(shown(page, "This didn't load")).toBeVisible()
  await shoot(page, 'roster-error')
  recover()
  await tap(page, 'Try again')
  await expect(shown(page, 'Nobody is booked')).toBeVisible()
  await shoot(page, 'roster-empty')
})

test('booking a walk-in', async ({ studio, openApp }) => {
  const { desk } = await addBusyClass(studio)
  await studio.addRider({ firstName: 'Fatima', lastName: 'Yousef', email: 'fatima@example.com' })
  await studio.addRider({ blank: true, email: 'new@example.com' })
  const page = await openApp(desk)
  await openRoster(page, 'Rhythm')
  await tap(page, 'Book a walk-in')
  await expect(shown(page, 'Fatima Yousef')).toBeVisible()
  await shoot(page, 'walk-in-search')
  await findRider(page, 'fat', 'Fatima')
  await expect(shown(page, 'Her first ride is free')).toBeVisible()
  await shoot(page, 'walk-in-bike')
  await tap(page, 'Back')
  await findRider(page, 'new@', 'new@example.com')
  await expect(shown(page, 'She cannot be booked')).toBeVisible()
  await shoot(page, 'walk-in-no-profile')
})

test("an instructor's classes", async ({ studio, openApp }) => {
  const { dana, session } = await addBusyClass(studio)
  await studio.addClass({
    startsAt: '2027-01-09T15:30:00Z',
    instructorId: session.instructorId,
    playlistTitle: '',
  })
  const page = await openApp(dana)
  await openTab(page, 'My classes')
  await expect(shown(page, '7 riders')).toBeVisible()
  await shoot(page, 'teaching')
  await tapRow(page, 'Rhythm')
  await expect(shown(page, 'Priya Nair')).toBeVisible()
  await shoot(page, 'teaching-roster')
  await tapRow(page, 'Afro House Ascent')
  await shoot(page, 'teaching-playlist')

  const unlinked = await openApp(await studio.addRider({ role: 'instructor' }))
  await openTab(unlinked, 'My classes')
  await expect(shown(unlinked, 'Almost there')).toBeVisible()
  await shoot(unlinked, 'teaching-unlinked')
})

test('an instructor with no classes', async ({ studio, openApp }) => {
  const account = await studio.addRider({ role: 'instructor' })
  await studio.addInstructor({ userId: account.id })
  const page = await openApp(account)
  await openTab(page, 'My classes')
  await expect(shown(page, 'No classes coming up')).toBeVisible()
  await shoot(page, 'teaching-empty')
})

test('the roster of a cancelled class', async ({ studio, openApp }) => {
  const { desk, session } = await addBusyClass(studio)
  const page = await openApp(desk)
  await openRoster(page, 'Rhythm')
  await desk.does('cancelClass', session, { returnForfeits: false })
  await expect(shown(page, 'This class is cancelled')).toBeVisible()
  await shoot(page, 'roster-cancelled')
})
