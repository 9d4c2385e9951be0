import { expect, test } from '../support/app'
import { addBusyWeek } from '../support/busyWeek'
import { on, seatRiders } from '../support/manager'
import { openTab, setOffline, tap } from '../support/phone'
import { shoot } from '../support/shoot'

async function openBusyStudio(studio, openApp, options = {}) {
  const { staff, today, tomorrow, room } = await addBusyWeek(studio)
  await seatRiders(studio, today[1], { Noor: 9, Sara: 8, Reem: 3, Hessa: 4, Priya: 16 })
  await seatRiders(studio, tomorrow[1], { Mariam: 9, Fatima: 2 })
  await staff.call('cancelClass', on(today[2]))
  await staff.call('setBikeService', on(room.bikes[13], { inService: false }))
  await staff.call('closeDates', { body: { from: '2027-01-16', to: '2027-01-16' } })
  const page = await openApp(staff, options)
  await openTab(page, 'Studio')
  await page.getByText('Up next').waitFor()
  return page
}

test('opening a studio', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider({ role: 'staff' }))
  await openTab(page, 'Studio')
  await page.getByText('Open your studio').waitFor()
  await shoot(page, 'studio-opening')
  for (const [menu, text, name] of [
    ['Schedule', 'No classes this week', 'schedule'],
    ['Rooms and bikes', 'No room yet', 'rooms'],
    ['Instructors', 'No instructors yet', 'instructors'],
  ]) {
    await tap(page, menu)
    await page.getByText(text).waitFor()
    await shoot(page, `${name}-empty`)
    await tap(page, 'Back')
  }
  await tap(page, /^Your first week/)
  await page.getByText('A class needs a room first').waitFor()
  await shoot(page, 'schedule-needs-room')
  await tap(page, 'Add a room')
  await shoot(page, 'rooms-new')
})

test("the desk's day", async ({ studio, openApp }) => {
  const page = await openBusyStudio(studio, openApp)
  await shoot(page, 'studio-day')
  await setOffline(page, true)
  await shoot(page, 'studio-offline')
})

test('the week', async ({ studio, openApp }) => {
  const page = await openBusyStudio(studio, openApp)
  await tap(page, 'Schedule')
  await page.getByText('Show earlier days').waitFor()
  await shoot(page, 'schedule-week')
  await tap(page, 'Copy week')
  await page.getByText('Publish 38 classes').waitFor()
  await shoot(page, 'schedule-copy')
  await tap(page, 'Not now')
  await tap(page, /5 of 23/)
  await shoot(page, 'schedule-menu')
  await tap(page, 'Cancel class')
  await page.getByText('Noor Ali').waitFor()
  await shoot(page, 'schedule-cancel')
})

test('changes to many classes', async ({ studio, openApp }) => {
  const page = await openBusyStudio(studio, openApp)
  await tap(page, 'Schedule')
  await tap(page, 'More changes')
  await tap(page, /^Close dates/)
  await page.getByText('Noor Ali').waitFor()
  await shoot(page, 'schedule-close')
  await tap(page, 'Not now')
  await tap(page, 'More changes')
  await tap(page, /^Swap instructor/)
  await tap(page, /^Who is away/)
  await page.getByRole('radio', { name: 'Maya' }).click()
  await tap(page, /^Who covers/)
  await page.getByRole('radio', { name: 'Dana' }).click()
  await page.getByText('Mariam Ali').waitFor()
  await shoot(page, 'schedule-swap')
})

test('a class', async ({ studio, openApp }) => {
  const page = await openBusyStudio(studio, openApp)
  await tap(page, 'Schedule')
  await tap(page, /5 of 23/)
  await tap(page, 'Add another like it')
  await page.getByLabel('Start time').fill('09:30')
  await expect(page.getByRole('alert')).toContainText('The room has Rhythm')
  await shoot(page, 'schedule-new')
  await page.getByRole('switch', { name: /Repeat/ }).click()
  await page.getByRole('checkbox', { name: 'Friday' }).click()
  await page.getByRole('checkbox', { name: 'Monday' }).click()
  await page.getByLabel('Genres').scrollIntoViewIfNeeded()
  await shoot(page, 'schedule-repeat')
  await tap(page, 'Review classes')
  await page.getByText('2 classes will be left out').waitFor()
  await shoot(page, 'schedule-review')
})

test('a room', async ({ studio, openApp }) => {
  const page = await openBusyStudio(studio, openApp)
  await tap(page, 'Rooms and bikes')
  await page.getByText('23 of 24 in service').waitFor()
  await shoot(page, 'rooms-bikes')
  await tap(page, /^Bike 9,/)
  await page.getByRole('radio', { name: 'Out until a set time' }).click()
  await page.getByText('2 riders will be told').waitFor()
  await shoot(page, 'rooms-outage')
  await tap(page, 'Not now')
  await tap(page, 'Edit layout')
  await page.getByText('Columns').waitFor()
  await shoot(page, 'rooms-editor')
  await tap(page, /^Bike 9,/)
  await shoot(page, 'rooms-selected')
  await tap(page, 'Number')
  await shoot(page, 'rooms-number')
  await tap(page, 'Close')
  await tap(page, 'Remove this room')
  await shoot(page, 'rooms-remove')
})

test('instructors', async ({ studio, openApp }) => {
  const page = await openBusyStudio(studio, openApp)
  await tap(page, 'Instructors')
  await page.getByRole('button', { name: /^Maya/ }).waitFor()
  await shoot(page, 'instructors-list')
  await tap(page, /^Maya/)
  await page.getByText('Her account').waitFor()
  await shoot(page, 'instructors-editor')
  await page.getByText('Swap or cancel them first').scrollIntoViewIfNeeded()
  await shoot(page, 'instructors-account')
})

test("the desk's tablet", async ({ studio, openApp }) => {
  const page = await openBusyStudio(studio, openApp, { viewport: { width: 1080, height: 810 } })
  await shoot(page, 'studio-tablet')
  await tap(page, 'Schedule')
  await page.getByText('4 Jan').waitFor()
  await shoot(page, 'schedule-tablet')
  await page.setViewportSize({ width: 810, height: 1080 })
  await shoot(page, 'schedule-tablet-portrait')
  await page.setViewportSize({ width: 1080, height: 810 })
  await tap(page, 'Back')
  await tap(page, 'Rooms and bikes')
  await tap(page, 'Edit layout')
  await tap(page, /^Podium/)
  await shoot(page, 'rooms-tablet')
})

test('editing a class with bookings', async ({ studio, openApp }) => {
  const page = await openBusyStudio(studio, openApp)
  await tap(page, 'Schedule')
  await tap(page, /5 of 23/)
  await tap(page, 'Edit class')
  await page.getByLabel('Start time').fill('10:00')
  await shoot(page, 'schedule-edit')
  await tap(page, 'Save')
  await page.getByText('Noor Ali').waitFor()
  await shoot(page, 'schedule-edit-confirm')
})
