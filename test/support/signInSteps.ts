import type { Page } from '@playwright/test'
import { expect } from './app'
import { tap } from './phone'
import type { Studio } from './studio'

export async function askForCode(page: Page, studio: Studio, address: string) {
  const before = studio.mail.mails.length
  await page.getByRole('textbox', { name: 'E-mail' }).fill(address)
  await tap(page, 'Send me a code')
  await expect.poll(() => studio.mail.mails.length).toBeGreaterThan(before)
  return latestCode(studio)
}

export function latestCode(studio: Studio) {
  return /\d{6}/.exec(studio.mail.mails.at(-1).subject)[0]
}

export function typeCode(page: Page, code: string) {
  return page.getByRole('textbox', { name: 'Code' }).fill(code)
}

/** From Welcome, with the code from her e-mail. */
export async function signInByCode(page: Page, studio: Studio, address: string) {
  await typeCode(page, await askForCode(page, studio, address))
}

export async function fillProfile(page: Page, changes: Record<string, string> = {}) {
  const fields = {
    'First name': 'Noor',
    'Last name': 'Karim',
    Phone: '5512 3456',
    'Date of birth': '1998-03-14',
    'Emergency contact': 'Huda Karim, 5500 1122',
    ...changes,
  }
  for (const [label, value] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).fill(value)
  await page.getByRole('checkbox', { name: 'I am a woman aged 16 or over' }).check()
}
