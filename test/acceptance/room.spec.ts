import type { Locator } from '@playwright/test'
import { expect, test } from '../support/app'
import { tap } from '../support/phone'
import { bike, expectBooked, openMap } from '../support/rideSteps'

async function boxOf(locator: Locator) {
  return (await locator.boundingBox())!
}

test('in Arabic the days run right to left, and the room does not', async ({ studio, openApp }) => {
  await studio.addClass()
  const page = await openApp(await studio.addRider(), { language: 'ar' })
  const xOf = async (role: 'tab' | 'button' | 'img', name: string) =>
    (await boxOf(page.getByRole(role, { name }))).x
  expect(await xOf('tab', 'الخميس، 7 يناير')).toBeGreaterThan(await xOf('tab', 'الجمعة، 8 يناير'))

  await tap(page, /^احجزي:/)
  expect(await xOf('button', 'دراجة 1،')).toBeLessThan(40)
  expect(await xOf('button', 'دراجة 6،')).toBeGreaterThan(290)
  expect(await xOf('img', 'الباب')).toBeLessThan(40)
})

test('a large room keeps 44-point bikes, and zooms by its buttons', async ({ studio, openApp }) => {
  await studio.addClass({ room: await studio.addRoom({ bikes: 96, cols: 16 }) })
  const page = await openApp(await studio.addRider())
  const width = async () => (await boxOf(bike(page, 8))).width
  await openMap(page)
  expect(await width()).toBe(44)
  await expect(bike(page, 96)).not.toBeInViewport()

  await tap(page, 'Zoom in')
  await expect.poll(width).toBeGreaterThan(60)
  await tap(page, 'Zoom out')
  await expect.poll(width).toBeCloseTo(44, 1)
  await tap(page, 'Show the whole room')
  for (const number of [1, 96]) await expect(bike(page, number)).toBeInViewport({ ratio: 0.95 })
})

test('a large room is pinched and dragged, and a drag picks no bike', async ({
  studio,
  openApp,
}) => {
  await studio.addClass({ room: await studio.addRoom({ bikes: 48, cols: 12 }) })
  const page = await openApp(await studio.addRider({ credits: 1 }), { hasTouch: true })
  const screen = await page.context().newCDPSession(page)
  await openMap(page)
  const y = (await boxOf(bike(page, 18))).y + 20
  async function slide(...fingers: [from: number, to: number][]) {
    for (let step = 0; step <= 12; step++) {
      const touchPoints = fingers.map(([from, to], id) => ({
        id,
        y,
        x: from + ((to - from) * step) / 12,
      }))
      await screen.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      })
    }
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  }

  await slide([135, 95], [255, 295])
  await expect.poll(async () => (await boxOf(bike(page, 18))).width).toBeGreaterThan(50)
  await expect(bike(page, 24)).not.toBeInViewport()
  await slide([350, 30])
  await expect(bike(page, 24)).toBeInViewport({ ratio: 0.9 })
  await expect(page.getByRole('button', { name: /selected/ })).toHaveCount(0)

  await bike(page, 24).tap()
  await tap(page, 'Confirm')
  await expectBooked(page, 24)
})
