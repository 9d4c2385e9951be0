import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page, test } from '@playwright/test'
import { findClipping } from './findClipping'
import { readSetting, setSetting } from './phone'

type Look = {
  language: string
  dark?: boolean
  largeText?: boolean
  size?: { width: number; height: number }
}

/** The last two are there to show what clips, so axe skips them. */
const looks: Record<string, Look> = {
  'en-light': { language: 'en' },
  'en-dark': { language: 'en', dark: true },
  'ar-dark': { language: 'ar', dark: true },
  'ar-light': { language: 'ar' },
  narrow: { language: 'en', size: { width: 320, height: 568 } },
  large: { language: 'en', largeText: true },
}

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']
const MS_PER_SCENE = 60_000

async function applyVariant(page: Page, { language, dark, largeText = false, size }: Look) {
  await page.emulateMedia({ colorScheme: dark ? 'dark' : 'light' })
  // A render that reads `matchMedia().matches` before the next frame suppresses the change event.
  await page.evaluate(() => new Promise(requestAnimationFrame))
  if (size) await page.setViewportSize(size)
  await setSetting(page, 'largeText', largeText)
  await setSetting(page, 'deviceLanguage', language)
  await page.locator(`.app > [lang=${language}]`).waitFor()
  await page.evaluate(async () => {
    await document.fonts.ready
    // A measured layout takes a few frames to come to rest.
    for (let frame = 0; frame < 5; frame++) await new Promise(requestAnimationFrame)
  })
}

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    .withTags(WCAG_22_AA)
    .analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) =>
        `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`,
    ),
  )
}

/**
 * Draws what is on screen in each look, into screenshots/<look>/<name>.png, and checks it. The page
 * is left as it was found. SHOT=en-light,large draws only those looks.
 */
export async function shoot(page: Page, name: string) {
  test.setTimeout(test.info().timeout + MS_PER_SCENE)
  const before = {
    language: await readSetting(page, 'deviceLanguage'),
    size: page.viewportSize() ?? undefined,
  }
  await setSetting(page, 'systemBars', true)
  await page.mouse.move(0, 0)
  for (const lookName of process.env.SHOT?.split(',') ?? Object.keys(looks)) {
    const look = looks[lookName]
    await applyVariant(page, { ...before, ...look })
    await page.screenshot({ path: `screenshots/${lookName}/${name}.png`, animations: 'disabled' })
    const faults = await page.evaluate(findClipping)
    if (!look.size && !look.largeText) faults.push(...(await findViolations(page)))
    expect.soft(faults, `${lookName}/${name}`).toEqual([])
  }
  await applyVariant(page, before)
}
