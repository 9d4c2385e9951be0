import type { Page } from '@playwright/test'
import { findRider, openFromStudio } from './deskScreens'
import { openTab, tap } from './phone'

export async function openFromAccount(page: Page, screen: string) {
  await openTab(page, 'Account')
  await tap(page, new RegExp(`^${screen}`))
}

/** From the Shop, through the stand-in's payment sheet. */
export async function payFor(page: Page, product: string, choice: 'Pay' | 'Cancel' = 'Pay') {
  await tap(page, new RegExp(`^Buy ${product}`))
  await tap(page.getByRole('dialog', { name: 'Test store' }), choice)
}

export async function openProducts(page: Page) {
  await openTab(page, 'Studio')
  await tap(page, /^Products and prices/)
}

export async function openCreditsOf(page: Page, firstName: string) {
  await openFromStudio(page, 'Riders')
  await findRider(page, firstName, firstName)
  await openTab(page, 'Credits')
}
