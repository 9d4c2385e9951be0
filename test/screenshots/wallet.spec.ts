import { DAY } from '@nabda/core/rules/time'
import { test } from '../support/app'
import { setOffline, setSetting, tap } from '../support/phone'
import { shoot } from '../support/shoot'
import { addProducts, buy, report } from '../support/shop'
import { openFromAccount, payFor } from '../support/shopSteps'

test('a regular rider’s wallet', async ({ studio, openApp }) => {
  const { five, ten } = await addProducts(studio)
  const rider = await studio.addRider()
  studio.clock.advance(-70 * DAY)
  await buy(rider, five)
  for (const inHours of [24, 48, 72, 96]) await rider.book(await studio.addClass({ inHours }))
  studio.clock.advance(62 * DAY)
  await studio.runJob('expireLots')
  await report(rider, five, 'declined', 'Your card was declined.')
  await buy(rider, five)
  await rider.cancel(await rider.book(await studio.addClass({ inHours: 9 })), true)
  await rider.cancel(await rider.book(await studio.addClass({ inHours: 48 })))
  await rider.book(await studio.addClass({ inHours: 240 }))
  studio.clock.advance(8 * DAY)
  await studio.addCredits(rider, 1, 5)
  await report(rider, ten, 'pending')

  const page = await openApp(rider)
  await openFromAccount(page, 'Wallet')
  await page.getByText('3 of 5 left').waitFor()
  await shoot(page, 'wallet')
  await tap(page, /^5-pack.*QAR 450/)
  await shoot(page, 'wallet-order')
  await tap(page, 'Close')
  await tap(page, 'All purchases')
  await page.getByText('29 Oct 2026').waitFor()
  await shoot(page, 'wallet-purchases')
  await tap(page, 'Back')
  await tap(page, /^Statement/)
  await page.getByText('Expired unused').waitFor()
  await shoot(page, 'wallet-statement')
})

test('a new rider’s wallet, in a studio with no prices', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider())
  await openFromAccount(page, 'Wallet')
  await page.getByText('first ride', { exact: true }).waitFor()
  await shoot(page, 'wallet-empty')
  await tap(page, /^Statement/)
  await page.getByText('Nothing here yet').waitFor()
  await shoot(page, 'wallet-statement-empty')
  await tap(page, 'Back')
  await tap(page, 'Buy rides')
  await page.getByText('Nothing on sale yet').waitFor()
  await shoot(page, 'shop-empty')
})

test('the shop', async ({ studio, openApp }) => {
  await addProducts(studio)
  const page = await openApp(await studio.addRider())
  await openFromAccount(page, 'Wallet')
  await tap(page, 'Buy rides')
  await page.getByText('Buying anything ends').waitFor()
  await shoot(page, 'shop')
  for (const [payment, product, text] of [
    ['decline', '5-pack', 'Your card was declined.'],
    ['pending', '10-pack', 'no need to wait'],
    ['succeed', '5-pack', '5 credits'],
  ]) {
    await setSetting(page, 'payment', payment)
    await payFor(page, product)
    await page.getByRole('dialog').getByText(text).waitFor()
    await shoot(page, `shop-${payment}`)
    await tap(page, 'Done')
  }
  await payFor(page, 'Monthly membership')
  await tap(page, 'Done')
  await page.getByText('You ride unlimited').waitFor()
  await setOffline(page, true)
  await shoot(page, 'shop-offline')
  await tap(page, 'Back')
  await shoot(page, 'wallet-member-offline')
})

test.describe('with no store set up', () => {
  test.use({ studioOptions: { adapters: { receiptChecks: {} } } })

  test('the shop', async ({ studio, openApp }) => {
    await addProducts(studio)
    const page = await openApp(await studio.addRider({ trialUsed: true }))
    await openFromAccount(page, 'Shop')
    await page.getByText('Rides are sold at the desk').waitFor()
    await shoot(page, 'shop-desk-only')
  })
})
