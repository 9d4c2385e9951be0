import { AxeBuilder } from '@axe-core/playwright'
import type { Language } from '@nabda/core/contract/account'
import { expect, test } from '@playwright/test'
import { codeMail } from '../../server/mail/codeMail'
import { layOutLetter } from '../../server/mail/letter'
import type { MailContent } from '../../server/mail/mailer'
import { channels } from '../../server/notices/channels'
import { noticeLetter } from '../../server/notices/letter'
import { receiptLetter } from '../../server/wallet/receiptLetter'
import { noticeKinds, sampleEvent } from '../support/notices'
import { TEST_NOW } from '../support/samples'

const now = new Date(TEST_NOW)
const order = {
  number: 1042,
  name: '5-pack',
  nameAr: '',
  credits: 5,
  amountQar: '450.00',
  provider: 'app_store',
  paidAt: TEST_NOW,
}

const mailRenderers: Record<string, (language: Language) => MailContent> = {
  sign_in: (language) => codeMail('042917', 'sign_in', language),
  deletion: (language) => codeMail('042917', 'deletion', language),
  receipt: (language) =>
    layOutLetter(receiptLetter(order, new Date('2027-03-08'), language), language),
}
for (const kind of noticeKinds.filter((candidate) => channels[candidate].byMail)) {
  mailRenderers[kind] = (language) =>
    layOutLetter(noticeLetter(sampleEvent(kind), language, now), language)
}

const variants = [
  { name: 'en-light' },
  { name: 'en-dark', colorScheme: 'dark' },
  { name: 'ar-light', language: 'ar' },
  { name: 'ar-dark', language: 'ar', colorScheme: 'dark' },
  { name: 'narrow', width: 320 },
  { name: 'large', fontScale: 2 },
]

function scaleFontSizes(html: string, fontScale: number) {
  return html.replace(/font-size:(\d+)px/g, (_, size) => `font-size:${size * fontScale}px`)
}

function findOverflowingText() {
  return [...document.querySelectorAll('html, h1, p, th, td')]
    .filter((element) => element.scrollWidth > element.clientWidth + 1)
    .map((element) => element.textContent)
}

for (const [kind, renderMail] of Object.entries(mailRenderers)) {
  test(`the ${kind} e-mail`, async ({ page }) => {
    for (const {
      name,
      language = 'en',
      colorScheme = 'light',
      width = 390,
      fontScale = 1,
    } of variants) {
      await page.emulateMedia({ colorScheme })
      await page.setViewportSize({ width, height: 568 })
      await page.setContent(scaleFontSizes(renderMail(language).html, fontScale))
      await page.screenshot({ path: `screenshots/${name}/mail-${kind}.png`, fullPage: true })
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .analyze()
      expect.soft(violations, name).toEqual([])
      expect.soft(await page.evaluate(findOverflowingText), name).toEqual([])
    }
  })
}
