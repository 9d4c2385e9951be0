import { expect, test } from '../support/app'
import { openTab, setOffline, tap } from '../support/phone'
import { shoot } from '../support/shoot'
import { addProducts, report } from '../support/shop'
import { addVirtualAuthenticator } from '../support/virtualAuthenticator'

test('her account', async ({ studio, openApp }) => {
  const session = await studio.addClass()
  const favouriteBikeIds = [9, 14].map((number) => session.seat(number).bikeId)
  const rider = await studio.addRider({
    email: 'aisha@example.com',
    credits: 4,
    shoeSize: 38,
    saddleHeight: '6',
    favouriteBikeIds,
  })
  await rider.book(session)
  await report(rider, (await addProducts(studio)).five, 'pending')
  await studio.db
    .updateTable('settings')
    .set({
      address: 'Marina Walk, Lusail',
      addressAr: 'ممشى المارينا، لوسيل',
      phone: '+97444123456',
    })
    .execute()
  const page = await openApp(rider)
  await openTab(page, 'Account')
  await shoot(page, 'account')

  for (const [row, shown, scene] of [
    ['Profile', 'Emergency contact', 'profile'],
    ['Bike settings', 'Saddle distance', 'bike-settings'],
    ['Favourite bikes', 'Best first: 9, 14', 'favourites'],
    ['Your visit', 'Marina Walk', 'visit'],
    ['Waiver', 'hard exercise', 'waiver'],
    ['Privacy', 'keyed hash', 'privacy'],
    ['Delete account', 'You lose 4 credits', 'delete'],
  ]) {
    await tap(page, new RegExp(`^${row}`))
    await expect(page.getByText(shown)).toBeVisible()
    await shoot(page, `account-${scene}`)
    await tap(page, 'Back')
  }
  await tap(page, /^Language/)
  await shoot(page, 'account-language')
  await tap(page, 'Close')
  await tap(page, 'Sign out')
  await shoot(page, 'account-sign-out')
  await tap(page, 'Close')
  await tap(page, 'Delete account')
  await tap(page, 'Delete my account')
  await shoot(page, 'account-delete-confirm')
})

test('a new rider’s account and passkeys', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider())
  await addVirtualAuthenticator(page)
  await openTab(page, 'Account')
  await tap(page, 'Favourite bikes')
  await expect(page.getByText('No bikes yet')).toBeVisible()
  await shoot(page, 'account-favourites-empty')
  await tap(page, 'Back')
  await expect(page.getByText('First ride free').last()).toBeVisible()
  await setOffline(page, true)
  await shoot(page, 'account-offline')
  await tap(page, 'Passkeys')
  await shoot(page, 'account-passkeys-offline')
  await setOffline(page, false)
  await expect(page.getByText('Sign in without a code')).toBeVisible()
  await shoot(page, 'account-passkeys-empty')
  await tap(page, 'Add a passkey')
  await expect(page.getByText('Not used yet')).toBeVisible()
  await shoot(page, 'account-passkeys')
  await tap(page, /^Remove, Passkey/)
  await shoot(page, 'account-passkeys-remove')
})
