import { expect, test } from '../support/app'
import { addDesk } from '../support/desk'
import { shown, tapRow } from '../support/deskScreens'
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

/** `buttons` is the path to the screen from the Studio tab. */
const staffScreens = [
  { name: 'studio', route: 'readOpeningProgress', buttons: [] },
  { name: 'schedule', route: 'readSchedule', buttons: [/^Schedule/] },
  { name: 'schedule-new', route: 'listClassTypes', buttons: [/^Schedule/, /^Add class/] },
  { name: 'rooms', route: 'listRooms', buttons: [/^Rooms and bikes/] },
  { name: 'instructors', route: 'listInstructors', buttons: [/^Instructors/] },
  { name: 'riders', route: 'searchRiders', buttons: [/^Riders/] },
  { name: 'rider-profile', route: 'readRider', buttons: [/^Riders/, /Huda Nasser/] },
] as const

for (const { name, route, buttons } of staffScreens) {
  test(`${name} fails to load`, async ({ studio, openApp }) => {
    const page = await openApp(await addDesk(studio))
    await failRoute(page, route)
    await openTab(page, 'Studio')
    for (const button of buttons) await page.getByRole('button', { name: button }).click()
    await captureFailureStates(page, name)
  })
}

test('My classes fails to load', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider({ role: 'instructor' }))
  await failRoute(page, 'listTaughtClasses')
  await openTab(page, 'My classes')
  await captureFailureStates(page, 'teaching')
})
