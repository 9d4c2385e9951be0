import { expect, test } from '../support/app'
import { addDesk } from '../support/desk'
import { openFromStudio, shown, tapRow } from '../support/deskScreens'
import { setOffline, tap } from '../support/phone'
import { shoot } from '../support/shoot'

test('settings', async ({ studio, openApp }) => {
  const page = await openApp(await addDesk(studio))
  await openFromStudio(page, 'Settings')
  await expect(shown(page, 'Booking rules')).toBeVisible()
  await shoot(page, 'settings')
  const editors = {
    rules: 'Booking rules',
    details: 'Studio details',
    'first-visit': 'First-visit notes',
    privacy: 'Privacy text',
  }
  for (const [name, row] of Object.entries(editors)) {
    await tapRow(page, row)
    await shoot(page, `settings-${name}`)
    await tap(page, 'Back')
  }
  await tapRow(page, 'Waiver')
  await page.getByLabel('In English').fill('I ride at my own risk.')
  await shoot(page, 'settings-waiver')
  await tap(page, 'Publish a new version')
  await shoot(page, 'settings-waiver-publish')
  await setOffline(page, true)
  await shoot(page, 'settings-offline')
})
