import { expect, type Page } from '@playwright/test'
import { tap } from './phone'

/** A bike on the map, whatever its state. */
export function bike(page: Page, number: number) {
  return page.getByRole('button', { name: new RegExp(`^Bike ${number}, (front )?row`) })
}

/** The part of a class's card that opens Class Detail. */
export function classCard(page: Page, type = 'Climb') {
  return page.getByRole('button', { name: new RegExp(`min ${type} with`) })
}

export function openMap(page: Page, type = 'Climb') {
  return tap(page, new RegExp(`^Book: ${type}`))
}

export function openDay(page: Page, day: string) {
  return page.getByRole('tab', { name: day }).click()
}

/** Text on the screen in front, and not on one that it covers. */
export function shown(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true })
}

export async function expectBooked(page: Page, number: number, title = "You're booked") {
  await expect(page.getByRole('heading', { name: title })).toBeVisible()
  await expect(page.getByRole('img', { name: `Bike ${number}, yours` })).toBeVisible()
}
