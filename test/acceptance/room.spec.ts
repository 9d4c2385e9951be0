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
    // Lifting a moving finger starts a fling, and Chromium uses the next tap to stop it.
    await page.waitForTimeout(200)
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

test('a bike outside the viewport is booked from the list, without gestures', async ({
  studio,
  openApp,
}) => {
  await studio.addClass({ room: await studio.addRoom({ bikes: 96, cols: 16 }) })
  const page = await openApp(await studio.addRider({ credits: 1 }))
  for (const name of [/^Book: Climb/, 'List the free bikes', 'Bike 96 Row 6', 'Confirm'])
    await page.getByRole('button', { name }).press('Enter')
  await expectBooked(page, 96)
})

test('a live update to one bike re-renders only that bike', async ({ studio, openApp }) => {
  const session = await studio.addClass()
  const otherRider = await studio.addRider({ credits: 1 })
  const page = await openApp(await studio.addRider({ credits: 1 }))
  await openMap(page)
  await bike(page, 1).click()
  await page.mouse.move(0, 0)
  await expect(bike(page, 1)).toHaveCSS('opacity', '1')

  // React stores a new props object on a DOM node each time that it renders the node.
  const findRenderedBikes = await page.evaluateHandle(() => {
    const nodes = [...document.querySelectorAll('[data-testid=pannable] [role=button]')]
    const propsKey = Object.keys(nodes[0]).find((key) => key.startsWith('__reactProps'))
    const initialProps = nodes.map((node) => node[propsKey])
    return () =>
      nodes
        .filter((node, index) => node[propsKey] !== initialProps[index])
        .map((node) => node.ariaLabel)
  })
  await otherRider.book(session, 7)
  await expect(bike(page, 7)).toBeDisabled()
  expect(await findRenderedBikes.evaluate((find) => find())).toEqual(['Bike 7, row 2, taken'])
})

test('the selected bike survives a rotation', async ({ studio, openApp }) => {
  await studio.addClass()
  const page = await openApp(await studio.addRider({ credits: 1 }))
  await openMap(page)
  await bike(page, 7).click()
  await page.setViewportSize({ width: 844, height: 390 })
  await expect(page.getByRole('button', { name: 'Confirm' })).not.toBeInViewport()
  await tap(page, 'Confirm')
  await expectBooked(page, 7)
})

test('on a small phone a 24-bike room scrolls above a pinned Confirm', async ({
  studio,
  openApp,
}) => {
  await studio.addClass()
  const page = await openApp(await studio.addRider({ credits: 1 }), {
    viewport: { width: 320, height: 568 },
  })
  await openMap(page)
  await bike(page, 24).click()
  await expect(page.getByRole('button', { name: 'Zoom in' })).toHaveCount(0)
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeInViewport({ ratio: 1 })
})
