import { AxeBuilder } from '@axe-core/playwright'
import { expect, test } from '../support/app'
import { latestCode } from '../support/signInSteps'

for (const language of ['en', 'ar']) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`the web pages, ${language} and ${colorScheme}`, async ({ studio, page }) => {
      const rider = await studio.addRider({ email: 'aisha@example.com', credits: 4 })
      await rider.book(await studio.addClass())
      await page.emulateMedia({ colorScheme })

      async function draw(name: string) {
        await page.screenshot({ path: `screenshots/${language}-${colorScheme}/web-${name}.png` })
        expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])
      }

      async function submit(typed?: string) {
        if (typed) await page.getByRole('textbox').fill(typed)
        await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()])
      }

      await page.goto(`${studio.url}/privacy?lang=${language}`)
      await draw('privacy')
      await page.goto(`${studio.url}/delete-account?lang=${language}`)
      await draw('delete')
      await submit(rider.email)
      await submit('12')
      await draw('delete-code')
      await submit(latestCode(studio))
      await draw('delete-confirm')
      await submit()
      await draw('delete-done')
    })
  }
}
