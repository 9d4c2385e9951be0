import type { Page } from '@playwright/test'
import { openTab, tap } from './phone'

export async function openImporter(page: Page) {
  await openTab(page, 'Studio')
  await tap(page, 'Import riders')
}

export async function chooseFile(page: Page, buffer: Buffer, buttonName = 'Choose a file') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)])
  await chooser.setFiles({ name: 'clients.csv', mimeType: 'text/csv', buffer })
}

export async function confirmImport(page: Page) {
  await tap(page, /^Import [\d,]+ riders?$/)
  await tap(page, 'Import now')
}
