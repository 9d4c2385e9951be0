import { expect, test } from '../support/app'
import { addDesk } from '../support/desk'
import { openFromStudio } from '../support/deskScreens'
import { seatRiders } from '../support/manager'
import { loseReply, tap } from '../support/phone'

async function openScheduleWithClass(studio, openApp) {
  const session = await studio.addClass()
  await seatRiders(studio, session, { Noor: 1 })
  const desk = await addDesk(studio)
  const page = await openApp(desk)
  await openFromStudio(page, 'Schedule')
  return { desk, page, session }
}

async function openCancelSheet(page) {
  await tap(page, /Climb/)
  await tap(page, 'Cancel class')
  await expect(page.getByText('1 rider will be told.')).toBeVisible()
}

/** Taps the button, drops the response, and waits for the preview's refetch on reconnection. */
async function confirmWithLostResponse(page, routeName, buttonName) {
  await loseReply(page, routeName)
  const refetch = page.waitForEvent('requestfailed').then(() => page.waitForResponse(/\/preview$/))
  await tap(page, buttonName)
  await refetch
}

test('a preview that became stale is shown again instead of confirmed', async ({
  studio,
  openApp,
}) => {
  const { desk, page, session } = await openScheduleWithClass(studio, openApp)
  await openCancelSheet(page)
  await seatRiders(studio, session, { Sara: 2 })

  await tap(page, 'Cancel class and refund')

  await expect(page.getByText('2 riders will be told.')).toBeVisible()
  expect((await desk.roster(session)).class.status).toBe('scheduled')
})

test('a cancellation can be retried after a lost response', async ({ studio, openApp }) => {
  const { page } = await openScheduleWithClass(studio, openApp)
  await openCancelSheet(page)
  await confirmWithLostResponse(page, 'cancelClass', 'Cancel class and refund')

  await tap(page, 'Cancel class and refund')

  await expect(page.getByRole('status')).toHaveText('Class cancelled')
})

test('a week copy can be retried after a lost response', async ({ studio, openApp }) => {
  const { page } = await openScheduleWithClass(studio, openApp)
  await tap(page, 'Copy week')
  await confirmWithLostResponse(page, 'copyWeek', 'Publish 1 class')

  await tap(page, 'Publish 1 class')

  await expect(page.getByRole('status')).toHaveText('Class published')
})

test('a week copy targets the first unpublished week', async ({ studio, openApp }) => {
  await studio.addClass({ inHours: 7 * 24 })
  await studio.addClass({ inHours: 14 * 24 })
  const { page } = await openScheduleWithClass(studio, openApp)

  await tap(page, 'Copy week')

  await expect(page.getByRole('dialog')).toContainText('24 Jan – 30 Jan')
})

test('an outage preview lists a rider who loses her booking first', async ({ studio, openApp }) => {
  const room = await studio.addRoom({ bikes: 2 })
  await seatRiders(studio, await studio.addClass({ room, inHours: 24 }), { Noor: 1 })
  await seatRiders(studio, await studio.addClass({ room, inHours: 48 }), { Sara: 1, Reem: 2 })
  const page = await openApp(await addDesk(studio))
  await openFromStudio(page, 'Rooms and bikes')

  await tap(page, /^Bike 1,/)

  await expect(page.getByRole('dialog')).toContainText(/Sara Ali.*Noor Ali/)
})
