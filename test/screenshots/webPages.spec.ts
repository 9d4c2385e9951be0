import { AxeBuilder } from '@axe-core/playwright'
import { expect, test } from '../support/app'
import { latestCode } from '../support/signInSteps'

const variants = {
  'en-light': {},
  'en-dark': { colorScheme: 'dark' },
  'ar-light': { language: 'ar' },
  'ar-dark': { language: 'ar', colorScheme: 'dark' },
  narrow: { width: 320 },
  large: { fontSize: '200%' },
}

for (const [variantName, variant] of Object.entries(variants)) {
  const { language = 'en', colorScheme = 'light', width = 390, fontSize = '100%' } = variant

  test(`the web pages, ${variantName}`, async ({ studio, page }) => {
    const rider = await studio.addRider({ email: 'aisha@example.com', credits: 4 })
    await rider.book(await studio.addClass())
    await page.emulateMedia({ colorScheme })
    await page.setViewportSize({ width, height: 844 })

    async function capturePage(name: string) {
      await page.addStyleTag({ content: `html { font-size: ${fontSize} }` })
      await page.screenshot({ path: `screenshots/${variantName}/web-${name}.png`, fullPage: true })
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width)
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])
    }

    async function submitForm(text?: string) {
      if (text) await page.getByRole('textbox').fill(text)
      await Promise.all([page.waitForEvent('load'), page.getByRole('button').last().click()])
    }

    await page.goto(`${studio.url}/privacy?lang=${language}`)
    await capturePage('privacy')
    await page.goto(`${studio.url}/delete-account?lang=${language}`)
    await capturePage('delete')
    await submitForm(rider.email)
    await submitForm('12')
    await capturePage('delete-code')
    await submitForm(latestCode(studio))
    await capturePage('delete-confirm')
    await submitForm()
    await capturePage('delete-done')
  })
}
