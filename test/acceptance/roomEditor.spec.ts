import { expect, test } from '../support/app'
import { seatRiders } from '../support/manager'
import { openTab, tap } from '../support/phone'

async function openRoom(studio, openApp) {
  const session = await studio.addClass()
  const [noor] = await seatRiders(studio, session, { Noor: 9 })
  const page = await openApp(await studio.addRider({ role: 'staff' }))
  await openTab(page, 'Studio')
  await tap(page, 'Rooms and bikes')
  return { page, herMap: () => noor.call('readBikeMap', { params: { id: session.id } }) }
}

test('a bike goes out of service once staff have seen who moves, and comes back', async ({
  studio,
  openApp,
}) => {
  const { page, herMap } = await openRoom(studio, openApp)
  await tap(page, /^Bike 9,/)
  await expect(page.getByRole('dialog')).toContainText(/Noor Ali.*Moves from bike 9 to 8/)
  await tap(page, 'Take out of service')

  await expect(page.getByText('23 of 24 in service')).toBeVisible()
  expect((await herMap()).bikes.slice(7, 9)).toMatchObject([
    { state: 'yours' },
    { state: 'out_of_service' },
  ])
  await tap(page, /^Bike 9,.*out of service/)
  await tap(page, 'Put back in service')
  await expect(page.getByText('24 of 24 in service')).toBeVisible()
})

test("what staff move, number, add and remove is on the rider's map", async ({
  studio,
  openApp,
}) => {
  const { page, herMap } = await openRoom(studio, openApp)
  await tap(page, 'Edit layout')
  await tap(page, 'More: Rows')
  await tap(page, /^Bike 9,/)
  await tap(page, 'Empty place, row 7, column 4')
  await tap(page, /^Bike 9,/)
  await tap(page, 'Number')
  await page.getByLabel('New number').fill('٣٠')
  await tap(page, 'Set number')
  for (const bike of [/^Bike 24,/, /^Bike 23,/]) {
    await tap(page, bike)
    await tap(page, 'Remove')
  }
  await tap(page, 'Undo')
  await page.getByRole('radio', { name: 'Fan' }).click()
  await tap(page, 'Empty place, row 7, column 5')

  await tap(page, 'Save room')
  await expect(page.getByRole('dialog')).toContainText('Her bike 9 becomes 30')
  await tap(page, 'Save and tell riders')

  await expect(page.getByText('23 of 23 in service')).toBeVisible()
  expect((await herMap()).bikes.slice(-2)).toMatchObject([
    { number: 23 },
    { number: 30, x: 3, y: 6, feature: 'fan', state: 'yours' },
  ])
})

test('bikes per row sets the bike count of a new room', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider({ role: 'staff' }))
  await openTab(page, 'Studio')
  await tap(page, 'Lay out the room')

  await tap(page, 'More: Bikes in a row')

  await expect(page.getByText('28 bikes')).toBeVisible()
})
