import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import sharp from 'sharp'
import { expect, test } from '../support/app'
import { openTab, tap } from '../support/phone'
import { bike, expectBooked } from '../support/rideSteps'
import { fillProfile, signInByCode } from '../support/signInSteps'

test('a studio opens from an empty database, and its first rider is checked in', async ({
  studio,
  openApp,
}) => {
  test.slow()

  async function signUp(address: string, firstName: string) {
    const page = await openApp(null)
    await signInByCode(page, studio, address)
    await fillProfile(page, { 'First name': firstName })
    await tap(page, 'Continue')
    await tap(page, 'I accept')
    return page
  }

  const command = ['--import', 'tsx', 'server/admin.ts', 'grant-staff', 'huda@example.com']
  await promisify(execFile)(process.execPath, command, {
    env: { ...process.env, ...studio.variables },
  })
  const desk = await signUp('huda@example.com', 'Huda')
  await openTab(desk, 'Studio')

  await test.step('a room', async () => {
    await tap(desk, 'Lay out the room')
    await tap(desk, 'Less: Bikes')
    await tap(desk, 'Save room')
  })

  await test.step('an instructor', async () => {
    await tap(desk, 'Add an instructor')
    await desk.getByLabel('Name', { exact: true }).fill('Maya')
    const create = { width: 90, height: 120, channels: 3, background: '#8A1538' } as const
    const buffer = await sharp({ create }).png().toBuffer()
    const [chooser] = await Promise.all([desk.waitForEvent('filechooser'), tap(desk, 'Add photo')])
    await chooser.setFiles({ name: 'maya.png', mimeType: 'image/png', buffer })
    await desk.getByRole('button', { name: 'Change photo' }).waitFor()
    await tap(desk, 'Save')
  })

  await test.step('prices', async () => {
    await tap(desk, 'Set your prices')
    await desk.getByLabel('Single ride (QAR)').fill('95')
    await tap(desk, 'Put on sale')
    await desk.getByRole('heading', { name: 'On sale' }).waitFor()
    await tap(desk, 'Back')
  })

  await test.step('a week of classes', async () => {
    await tap(desk, 'Add classes')
    await desk.getByLabel('Class name').fill('Climb')
    await desk.getByLabel('Start time').fill('09:30')
    await desk.getByRole('switch', { name: 'Repeat' }).click()
    for (const name of ['Saturday', 'Sunday', 'Monday', 'Tuesday', 'Wednesday']) {
      await desk.getByRole('checkbox', { name }).click()
    }
    await tap(desk, 'Review classes')
    await tap(desk, 'Publish 6 classes')
    await desk.getByRole('heading', { name: 'Schedule' }).waitFor()
    await tap(desk, 'Back')
    await expect(desk.getByRole('button', { name: 'Add your address and phone' })).toBeVisible()
  })

  await test.step('a rider books', async () => {
    const phone = await signUp('noor@example.com', 'Noor')
    await expect(phone.locator('img[src*="/photos/"]').first()).toHaveJSProperty(
      'naturalWidth',
      512,
    )
    await tap(phone, /^Book\b/)
    await bike(phone, 7).click()
    await tap(phone, 'Use free trial')
    await expectBooked(phone, 7)
  })

  await test.step('the desk sees it, and checks her in', async () => {
    await tap(desk, /Climb.*1 of 23/)
    await tap(desk, 'Check in Noor Karim')
    await tap(desk, 'Back')
    await expect(desk.getByRole('button', { name: /Climb.*1 checked in/ })).toBeVisible()
  })
})
