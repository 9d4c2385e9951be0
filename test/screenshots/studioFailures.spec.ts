import { expect, test } from '../support/app'
import { addDesk } from '../support/desk'
import { openFromStudio, shown, tapRow } from '../support/deskScreens'
import { failRoute, openTab, setOffline } from '../support/phone'
import { shoot } from '../support/shoot'

async function captureFailureStates(page, name: string) {
  await expect(shown(page, "This didn't load")).toBeVisible()
  await shoot(page, `${name}-error`)
  await setOffline(page, true)
  await tapRow(page, 'Try again')
  await expect(shown(page, 'No connection')).toBeVisible()
  await shoot(page, `${name}-no-connection`)
}

const PROFILE_PATH = [/^Riders/, /Huda Nasser/]
const WALK_IN_PATH = [/Climb/, /^Book a walk-in/]

/** `buttons` is the path to the screen from the Studio tab. */
const staffScreens = [
  { name: 'studio', route: 'readOpeningProgress', buttons: [] },
  { name: 'schedule', route: 'readSchedule', buttons: [/^Schedule/] },
  { name: 'schedule-new', route: 'listClassTypes', buttons: [/^Schedule/, /^Add class/] },
  { name: 'rooms', route: 'listRooms', buttons: [/^Rooms and bikes/] },
  { name: 'instructors', route: 'listInstructors', buttons: [/^Instructors/] },
  { name: 'riders', route: 'searchRiders', buttons: [/^Riders/] },
  { name: 'rider-profile', route: 'readRider', buttons: PROFILE_PATH },
  { name: 'sales-desk', route: 'listRiderOrders', buttons: [...PROFILE_PATH, /^Sell rides/] },
  { name: 'walk-in-classes', route: 'readSchedule', buttons: [...PROFILE_PATH, /^Book a class/] },
  { name: 'walk-in-search', route: 'searchRiders', buttons: WALK_IN_PATH },
  { name: 'walk-in-bike', route: 'checkWalkIn', buttons: [...WALK_IN_PATH, /Huda Nasser/] },
] as const

for (const { name, route, buttons } of staffScreens) {
  test(`${name} fails to load`, async ({ studio, openApp }) => {
    await studio.addClass({ inHours: 4 })
    const page = await openApp(await addDesk(studio))
    await failRoute(page, route)
    await openTab(page, 'Studio')
    for (const button of buttons) await page.getByRole('button', { name: button }).first().click()
    await captureFailureStates(page, name)
  })
}

test('My classes fails to load', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider({ role: 'instructor' }))
  await failRoute(page, 'listTaughtClasses')
  await openTab(page, 'My classes')
  await captureFailureStates(page, 'teaching')
})

test('settings fail to load', async ({ studio, openApp }) => {
  // Starting offline keeps `readStudioInfo` out of the cache until the route is intercepted.
  const page = await openApp(await addDesk(studio), { settings: { offline: true } })
  await failRoute(page, 'readStudioInfo')
  await setOffline(page, false)
  await openFromStudio(page, 'Settings')
  await captureFailureStates(page, 'settings')
})

test("an instructor's roster fails to load", async ({ studio, openApp }) => {
  const account = await studio.addRider({ role: 'instructor' })
  const instructor = await studio.addInstructor({ userId: account.id })
  await studio.addClass({ instructorId: instructor.id })
  const page = await openApp(account)
  await failRoute(page, 'readTaughtRoster')
  await openTab(page, 'My classes')
  await tapRow(page, '0 riders')
  await captureFailureStates(page, 'teaching-roster')
})
