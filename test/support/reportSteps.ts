import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { openTab, tap } from './phone'

export async function openReportScreen(page: Page, name: 'Reports' | 'Staff log') {
  await openTab(page, 'Studio')
  await tap(page, name)
  await page.getByRole('heading', { name }).waitFor()
}

/** Requires the export sheet to be open. */
export async function downloadExport(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, `Save: ${name}`)])
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}
