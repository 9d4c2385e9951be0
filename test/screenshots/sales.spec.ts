import { DAY } from '@nabda/core/rules/time'
import { test } from '../support/app'
import { setOffline, tap } from '../support/phone'
import { shoot } from '../support/shoot'
import { addProducts, buy, refund, report } from '../support/shop'
import { openCreditsOf, openProducts } from '../support/shopSteps'

test('products', async ({ studio, openApp }) => {
  const staff = await studio.addRider({ role: 'staff' })
  const page = await openApp(staff)
  await openProducts(page)
  await page.getByRole('button', { name: 'Put on sale' }).waitFor()
  await shoot(page, 'sales-starter-prices')

  const { ten, monthly } = await addProducts(studio)
  await staff.call('updateProduct', { params: ten, body: { active: false } })
  await staff.call('updateProduct', { params: monthly, body: { storeId: null } })
  await tap(page, 'Back')
  await openProducts(page)
  await page.getByText('Desk only').waitFor()
  await shoot(page, 'sales-products')
  await tap(page, /^5-pack/)
  await shoot(page, 'sales-product-editor')
})

test('selling and refunding', async ({ studio, openApp }) => {
  const { single, five } = await addProducts(studio)
  const staff = await studio.addRider({ role: 'staff' })
  const rider = await studio.addRider({ firstName: 'Hessa', lastName: 'Al-Kuwari' })
  await refund(staff, await buy(rider, single))
  await staff.call('sellAtDesk', { params: rider, body: { productId: five.id, method: 'cash' } })
  for (const inHours of [8, 57, 81]) await rider.book(await studio.addClass({ inHours }))
  studio.clock.advance(DAY)

  const page = await openApp(staff)
  await openCreditsOf(page, 'Hessa')
  await tap(page, /^Purchases and refunds/)
  await page.getByRole('button', { name: /^5-pack.*QAR 450/ }).waitFor()
  await shoot(page, 'sales-orders')
  await tap(page, /^5-pack.*QAR 450/)
  await tap(page, 'Refund')
  await page.getByText('2 unspent credits').waitFor()
  await shoot(page, 'sales-refund')
  await tap(page, 'Keep the order')
  await tap(page, 'Record a sale')
  await page.getByRole('radio', { name: /^10-pack/ }).click()
  await shoot(page, 'sales-desk')
  await tap(page, 'Record sale')
  await shoot(page, 'sales-desk-confirm')
})

test('a rider with no orders, in a studio with no products', async ({ studio, openApp }) => {
  await studio.addRider({ firstName: 'Hessa', lastName: 'Al-Kuwari' })
  const page = await openApp(await studio.addRider({ role: 'staff' }))
  await openCreditsOf(page, 'Hessa')
  await tap(page, /^Purchases and refunds/)
  await page.getByText('No purchases yet').waitFor()
  await shoot(page, 'sales-orders-empty')
  await tap(page, 'Record a sale')
  await page.getByText('Nothing to sell yet').waitFor()
  await shoot(page, 'sales-desk-empty')
})

test('selling to a member with a pending order, offline', async ({ studio, openApp }) => {
  const { five, monthly } = await addProducts(studio)
  const rider = await studio.addRider({ firstName: 'Hessa', lastName: 'Al-Kuwari' })
  await buy(rider, monthly)
  await report(rider, five, 'pending')
  const page = await openApp(await studio.addRider({ role: 'staff' }))
  await openCreditsOf(page, 'Hessa')
  await tap(page, 'Sell rides')
  await page.getByRole('radio', { name: /^Monthly membership/ }).click()
  await page.getByText('after her present one ends on 6 Feb 2027').waitFor()
  await setOffline(page, true)
  await shoot(page, 'sales-desk-offline')
})
