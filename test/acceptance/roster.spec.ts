import { expect, test } from '../support/app'
import { addDesk } from '../support/desk'
import { openEntry, openRoster, shown, tapRow } from '../support/deskScreens'
import { newsFor } from '../support/manager'
import { failRoute, holdRoute, openTab, tap } from '../support/phone'
import { createRosterFixture } from '../support/rosterFixture'

async function openRosterFixture(studio, openApp, options = {}) {
  const fixture = await createRosterFixture(studio, options)
  const page = await openApp(fixture.desk)
  await openRoster(page)
  await expect(shown(page, '0 of 1')).toBeVisible()
  return { ...fixture, page }
}

test('a check-in shows before the server responds', async ({ studio, openApp }) => {
  const { page, readEntries } = await openRosterFixture(studio, openApp)
  await holdRoute(page, 'markAttendance')

  await tap(page, 'Check in Aisha Rahman')

  await expect(shown(page, '1 of 1')).toBeVisible()
  expect(await readEntries()).toEqual(['Aisha 1 booked'])
})

test('a double tap on Check in leaves the rider checked in', async ({ studio, openApp }) => {
  const { page, readEntries } = await openRosterFixture(studio, openApp)

  await page.getByRole('button', { name: 'Check in Aisha Rahman' }).dblclick()

  await expect(page.getByRole('button', { name: 'Undo for Aisha Rahman' })).toBeEnabled()
  await expect.poll(readEntries).toEqual(['Aisha 1 attended'])
})

test('a check-in can be undone', async ({ studio, openApp }) => {
  const { page, readEntries } = await openRosterFixture(studio, openApp)
  await tap(page, 'Check in Aisha Rahman')
  await expect.poll(readEntries).toEqual(['Aisha 1 attended'])

  await tap(page, 'Undo for Aisha Rahman')

  await expect.poll(readEntries).toEqual(['Aisha 1 booked'])
})

test('a failed check-in is rolled back', async ({ studio, openApp }) => {
  const { page } = await openRosterFixture(studio, openApp)
  await failRoute(page, 'markAttendance')

  await tap(page, 'Check in Aisha Rahman')

  await expect(page.getByRole('status')).toContainText('went wrong')
  await expect(shown(page, '0 of 1')).toBeVisible()
})

test('the no-show button is hidden 20 minutes before the start', async ({ studio, openApp }) => {
  const { page } = await openRosterFixture(studio, openApp, { minutesToStart: 20 })

  await expect(page.getByRole('button', { name: 'as a no-show' })).toHaveCount(0)
})

test('undoing a no-show asks for another bike when hers is taken', async ({ studio, openApp }) => {
  const { page, readEntries, bookRider } = await openRosterFixture(studio, openApp)
  await tap(page, 'Mark Aisha Rahman as a no-show')
  await expect.poll(readEntries).toEqual(['Aisha 1 no_show'])
  await bookRider('Noor', 1)

  await tap(page, 'Undo for Aisha Rahman')
  await tap(page.getByRole('dialog'), /^Bike 2/)
  await tap(page, 'Put her on bike 2')

  await expect.poll(readEntries).toEqual(['Noor 1 booked', 'Aisha 2 booked'])
})

test('a new booking appears without a refresh', async ({ studio, openApp }) => {
  const { page, bookRider } = await openRosterFixture(studio, openApp)

  await bookRider('Noor', 2)

  await expect(shown(page, 'Noor Rahman')).toBeVisible()
})

test("a colleague's check-in appears without a refresh", async ({ studio, openApp }) => {
  const { page, booking } = await openRosterFixture(studio, openApp)
  const colleague = await addDesk(studio)

  await colleague.mark(booking, 'attended')

  await expect(shown(page, '1 of 1')).toBeVisible()
})

test('one tap returns a forfeited credit', async ({ studio, openApp }) => {
  const { page, aisha, booking } = await openRosterFixture(studio, openApp)
  await aisha.cancel(booking, true)

  await tap(page, 'Return credit, Aisha Rahman')

  await expect(shown(page, 'Ride returned')).toBeVisible()
  expect(await aisha.balance()).toBe(1)
})

test("a rider's sheet offers to call her emergency contact", async ({ studio, openApp }) => {
  const { page } = await openRosterFixture(studio, openApp)

  await openEntry(page, 'Aisha')

  await expect(page.getByRole('dialog')).toContainText(/Mona Rahman.*5500 0001/)
  await expect(page.getByRole('button', { name: 'Call her emergency contact' })).toBeVisible()
})

test('staff swap the bikes of two riders', async ({ studio, openApp }) => {
  const { page, readEntries, bookRider } = await openRosterFixture(studio, openApp)
  await bookRider('Noor', 2)

  await openEntry(page, 'Aisha')
  await tap(page, 'Change bike')
  await tapRow(page, 'Bike 2, Noor Rahman')
  await tap(page, 'Swap with Noor Rahman')

  await expect.poll(readEntries).toEqual(['Noor 1 booked', 'Aisha 2 booked'])
})

test('staff message the class', async ({ studio, openApp }) => {
  const { page, aisha } = await openRosterFixture(studio, openApp)

  await tap(page, 'More for this class')
  await tap(page, 'Message the class')
  await page.getByRole('textbox', { name: 'Message' }).fill('Use the side door')
  await tap(page, 'Send to 1 rider')

  await expect(page.getByRole('status')).toHaveText('Sent to 1 rider.')
  expect(await newsFor(studio, aisha)).toContainEqual(
    expect.objectContaining({ kind: 'class_message', text: 'Use the side door' }),
  )
})

test("staff cancel a rider's booking with a refund", async ({ studio, openApp }) => {
  const { page, aisha } = await openRosterFixture(studio, openApp)

  await openEntry(page, 'Aisha')
  await tap(page, 'Cancel her booking')
  await tap(page, 'Cancel booking')

  await expect(shown(page, 'Nobody is booked')).toBeVisible()
  expect(await aisha.balance()).toBe(1)
})

test('a tap in the room view checks a rider in', async ({ studio, openApp }) => {
  const { page, readEntries } = await openRosterFixture(studio, openApp)

  await openTab(page, 'Room')
  await tap(page, /^Bike 1, Aisha/)

  await expect.poll(readEntries).toEqual(['Aisha 1 attended'])
})

test('three hours before the start, a tap in the room view opens her sheet', async ({
  studio,
  openApp,
}) => {
  const { page } = await openRosterFixture(studio, openApp, { minutesToStart: 180 })

  await openTab(page, 'Room')
  await tap(page, /^Bike 1, Aisha/)

  await expect(page.getByRole('dialog')).toContainText('Bike 1 · 1 credit · Booked')
})

test('a bike taken out of service from the roster reseats its rider', async ({
  studio,
  openApp,
}) => {
  await studio.addRoom({ name: 'Annex' })
  const { page } = await openRosterFixture(studio, openApp)

  await tap(page, 'More for this class')
  await tap(page, 'Take a bike out of service')
  await tap(page, /^Bike 1,/)
  await tap(page, 'Take out of service')
  await tap(page, 'Back')

  await expect(page.getByRole('button', { name: /^Bike 2 Aisha/ })).toBeVisible()
})

test('the roster of a cancelled class offers no actions', async ({ studio, openApp }) => {
  const { page } = await openRosterFixture(studio, openApp)

  await tap(page, 'More for this class')
  await tap(page, 'Edit or cancel the class')
  await tap(page, 'Cancel class')
  await tap(page, 'Cancel class and refund')

  await expect(shown(page, 'This class is cancelled')).toBeVisible()
  await expect(page.getByRole('button', { name: /walk-in|More for this class/ })).toHaveCount(0)
})

test('a double tap on Undo does not mark a no-show', async ({ studio, openApp }) => {
  const { page, desk, booking, readEntries } = await openRosterFixture(studio, openApp)
  await desk.mark(booking, 'attended')

  await page.getByRole('button', { name: 'Undo for Aisha Rahman' }).dblclick({ delay: 200 })

  await expect(page.getByRole('button', { name: 'as a no-show' })).toBeEnabled()
  expect(await readEntries()).toEqual(['Aisha 1 booked'])
})

test('the room view adds a last initial to a shared first name', async ({ studio, openApp }) => {
  const { page, session } = await openRosterFixture(studio, openApp)
  const namesake = await studio.addRider({ lastName: 'Karim', credits: 1 })
  await namesake.book(session, 2)

  await openTab(page, 'Room')

  await expect(page.getByText(/^Aisha [A-Z]$/)).toHaveText(['Aisha R', 'Aisha K'])
})
