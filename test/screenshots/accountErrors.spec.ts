import type { RouteName } from '@nabda/core/contract'
import type { Page } from '@playwright/test'
import { test } from '../support/app'
import { failRoute, openTab, setOffline, tap } from '../support/phone'
import { shoot } from '../support/shoot'
import { addProducts, buy } from '../support/shop'
import { openCreditsOf, openFromAccount, openProducts } from '../support/shopSteps'
import { signInByCode } from '../support/signInSteps'

async function openStatement(page: Page) {
  await openFromAccount(page, 'Wallet')
  await tap(page, /^Statement/)
}

async function openInvitePicker(page: Page) {
  await openTab(page, 'Classes')
  await page.getByText('Climb', { exact: true }).filter({ visible: true }).click()
  await tap(page, 'Invite friend')
}

async function openRiderOrders(page: Page) {
  await openCreditsOf(page, 'Hessa')
  await tap(page, /^Purchases and refunds/)
}

async function shootFailureStates(page: Page, name: string) {
  await page.getByRole('button', { name: 'Try again' }).waitFor()
  await shoot(page, `${name}-error`)
  await setOffline(page, true)
  await tap(page, 'Try again')
  await page.getByRole('heading', { name: 'No connection' }).waitFor()
  await shoot(page, `${name}-offline-uncached`)
}

const screens: [name: string, route: RouteName, openScreen: (page: Page) => Promise<void>][] = [
  ['wallet', 'readWallet', (page) => openFromAccount(page, 'Wallet')],
  ['wallet-statement', 'readStatement', openStatement],
  ['shop', 'listProducts', (page) => openFromAccount(page, 'Shop')],
  ['friends', 'listFriends', (page) => openTab(page, 'Friends')],
  ['friends-invite', 'listSentInvites', openInvitePicker],
  ['account-favourites', 'listBikeChoices', (page) => openFromAccount(page, 'Favourite bikes')],
  ['account-waiver', 'readAcceptedWaiver', (page) => openFromAccount(page, 'Waiver')],
  ['account-delete', 'readDeletionCost', (page) => openFromAccount(page, 'Delete account')],
  ['account-visit', 'readStudioInfo', (page) => openFromAccount(page, 'Your visit')],
  ['account-privacy', 'readStudioInfo', (page) => openFromAccount(page, 'Privacy')],
  ['account-passkeys', 'listPasskeys', (page) => openFromAccount(page, 'Passkeys')],
  ['sales-products', 'listAllProducts', openProducts],
  ['sales-orders', 'listRiderOrders', openRiderOrders],
]

for (const [name, route, openScreen] of screens) {
  test(`${name} with no data: server error, then offline`, async ({ studio, openApp }) => {
    await studio.addClass({ inHours: 9.5 })
    await studio.addRider({ firstName: 'Hessa' })
    const user = await studio.addRider({ role: name.startsWith('sales') ? 'staff' : 'rider' })
    const page = await openApp(null)
    await failRoute(page, route)
    await signInByCode(page, studio, user.email)
    await openScreen(page)
    await shootFailureStates(page, name)
  })
}

test('wallet-purchases with no data: server error, then offline', async ({ studio, openApp }) => {
  const { five } = await addProducts(studio)
  const rider = await studio.addRider()
  for (let count = 0; count < 4; count++) await buy(rider, five)
  const page = await openApp(rider)
  await failRoute(page, 'listOrders')
  await openFromAccount(page, 'Wallet')
  await tap(page, 'All purchases')
  await shootFailureStates(page, 'wallet-purchases')
})
