import { expect, type Page } from '@playwright/test'
import { openTab, tap } from './phone'

/** Text on the screen in front. Those under it stay mounted. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':not([aria-hidden=true] *)')).last()
}

/** Taps the last row or button whose name has this in it. */
export function tapRow(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click()
}

/** Opens one of today's classes from the Studio tab. */
export async function openRoster(page: Page, type = 'Climb') {
  await openTab(page, 'Studio')
  await page.getByRole('button', { name: type }).first().click()
  await expect(page.getByRole('heading', { name: 'Roster' })).toBeVisible()
}

export async function openFromStudio(page: Page, item: string) {
  await openTab(page, 'Studio')
  await tap(page, item)
}

/** Opens her sheet from the roster's list. */
export function openEntry(page: Page, name: string) {
  return tap(page, new RegExp(`^Bike \\d+ ${name}`))
}

export async function findRider(page: Page, typed: string, name: string) {
  await page.getByRole('searchbox').fill(typed)
  await tapRow(page, name)
}
