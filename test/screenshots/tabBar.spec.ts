import { expect, test } from '../support/app'
import { shoot } from '../support/shoot'

for (const role of ['staff', 'instructor'] as const) {
  test(`five tabs of the ${role} role`, async ({ studio, openApp }) => {
    await studio.addClass()
    const page = await openApp(await studio.addRider({ role }))
    await expect(page.getByRole('button', { name: /^Book: Climb/ })).toBeVisible()
    await shoot(page, `tab-bar-${role}`)
  })
}
