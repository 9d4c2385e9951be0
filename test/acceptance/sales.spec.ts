import { expect, test } from '../support/app'
import { tap } from '../support/phone'
import { shown } from '../support/rideSteps'
import { addProducts, report } from '../support/shop'
import { openCreditsOf, openProducts } from '../support/shopSteps'

test('staff price the starter products, then add, edit and retire', async ({ studio, openApp }) => {
  const staff = await studio.addRider({ role: 'staff' })
  const page = await openApp(staff)
  const fill = (label: string, text: string) => page.getByLabel(label, { exact: true }).fill(text)
  await openProducts(page)
  await tap(page, 'Put on sale')
  await expect(shown(page, 'Give at least one of them a price.')).toBeVisible()
  await fill('Single ride (QAR)', '١٠٠')
  await fill('5-pack (QAR)', '450')
  await fill('Monthly membership (QAR)', '1,200')
  await tap(page, 'Put on sale')
  await expect(shown(page, 'QAR 1,200 · Unlimited rides · 30 days')).toBeVisible()

  await tap(page, 'Add a product')
  await fill('Name', 'Summer pass')
  await fill('Name in Arabic (optional)', 'عضوية الصيف')
  await page.getByRole('radio', { name: 'Membership' }).click()
  await fill('Price (QAR)', '2999.5')
  await fill('Valid for (days)', '90')
  await fill('Store product ID', 'pack_5')
  await tap(page, 'Save')
  await expect(shown(page, 'Another product already has this store ID.')).toBeVisible()
  await fill('Store product ID', '')
  await tap(page, 'Save')

  await tap(page, /^5-pack/)
  await fill('Price (QAR)', '475')
  await tap(page, 'Save')
  await tap(page, /^Single ride/)
  await tap(page, 'Retire')
  await tap(page.getByRole('dialog'), 'Retire')
  await expect(page.getByRole('heading', { name: 'Retired' })).toBeVisible()
  expect((await staff.call('listProducts')).products).toMatchObject([
    { name: '5-pack', priceQar: '475.00', storeId: 'pack_5' },
    { name: 'Monthly membership', priceQar: '1200.00' },
    { nameAr: 'عضوية الصيف', credits: -1, priceQar: '2999.50', storeId: null },
  ])
})

test('the desk sells a pack, then refunds it after seeing what that cancels', async ({
  studio,
  openApp,
}) => {
  await addProducts(studio)
  const rider = await studio.addRider({ firstName: 'Hessa' })
  const page = await openApp(await studio.addRider({ role: 'staff' }))
  await openCreditsOf(page, 'Hessa')
  await tap(page, 'Sell rides')
  await expect(shown(page, 'She still has her free trial')).toBeVisible()
  await page.getByRole('radio', { name: /^5-pack/ }).click()
  await page.getByRole('radio', { name: 'Cash' }).click()
  await page.getByLabel('Amount paid (QAR)').fill('400')
  await tap(page, 'Record sale')
  await tap(page, 'QAR 400 received')
  await expect(page.getByRole('status')).toContainText('5-pack added for Hessa Rahman.')
  const sold = { balance: 5, orders: [{ provider: 'cash', amountQar: '400.00' }] }
  expect(await rider.call('readWallet')).toMatchObject(sold)

  await rider.book(await studio.addClass())
  await tap(page, /^Purchases and refunds/)
  await tap(page, /^5-pack.*QAR 400/)
  await tap(page, 'Refund')
  const sheet = page.getByRole('dialog', { name: 'Refund 5-pack?' })
  await expect(sheet).toContainText('4 unspent credits are removed.')
  await expect(sheet).toContainText('Climb · Sat, 9 Jan · 9:00 AM')
  await sheet.getByLabel('Reason (optional)').fill('Wrong pack')
  expect(await rider.balance()).toBe(4)
  await tap(sheet, 'Refund QAR 400')
  await expect(page.getByRole('button', { name: /^5-pack.*Refunded/ })).toBeVisible()
  expect([await rider.balance(), (await rider.call('listBookings')).upcoming]).toEqual([0, []])
  const { entries } = await rider.call('readStatement', { query: {} })
  expect(entries[0]).toMatchObject({ kind: 'voided', note: 'Wrong pack' })
})

test('the desk is warned of a pending store payment before selling', async ({
  studio,
  openApp,
}) => {
  const rider = await studio.addRider({ firstName: 'Hessa' })
  await report(rider, (await addProducts(studio)).five, 'pending')
  const page = await openApp(await studio.addRider({ role: 'staff' }))
  await openCreditsOf(page, 'Hessa')
  await tap(page, 'Sell rides')
  await expect(shown(page, 'Her payment in the app for 5-pack is still processing')).toBeVisible()
})

async function openProductEditor(studio, openApp) {
  const { five } = await addProducts(studio)
  const staff = await studio.addRider({ role: 'staff' })
  const page = await openApp(staff)
  await openProducts(page)
  await tap(page, /^5-pack/)
  return { page, staff, product: five }
}

test("a product edit preserves a colleague's concurrent price change", async ({
  studio,
  openApp,
}) => {
  const { page, staff, product } = await openProductEditor(studio, openApp)
  await page.getByLabel('Valid for (days)').fill('75')

  await staff.call('updateProduct', { params: { id: product.id }, body: { priceQar: '500' } })
  await tap(page, 'Save')

  await expect(shown(page, 'QAR 500 · 5 rides · 75 days')).toBeVisible()
})

test('switching a pack to another kind and back restores its credits', async ({
  studio,
  openApp,
}) => {
  const { page } = await openProductEditor(studio, openApp)

  await page.getByRole('radio', { name: 'Membership' }).click()
  await page.getByRole('radio', { name: 'Pack' }).click()
  await tap(page, 'Save')

  await expect(page.getByRole('button', { name: /^5-pack.*5 rides/ })).toBeVisible()
})

test('a pack can be changed into a membership', async ({ studio, openApp }) => {
  const { page } = await openProductEditor(studio, openApp)

  await page.getByRole('radio', { name: 'Membership' }).click()
  await tap(page, 'Save')

  await expect(page.getByRole('button', { name: /^5-pack.*Unlimited rides/ })).toBeVisible()
})

test('closing the refund sheet asks before discarding the reason', async ({ studio, openApp }) => {
  const { five } = await addProducts(studio)
  const rider = await studio.addRider({ firstName: 'Hessa' })
  const staff = await studio.addRider({ role: 'staff' })
  await staff.call('sellAtDesk', {
    params: { id: rider.id },
    body: { productId: five.id, method: 'cash' },
  })
  const page = await openApp(staff)
  await openCreditsOf(page, 'Hessa')
  await tap(page, /^Purchases and refunds/)
  await tap(page, /^5-pack/)
  await tap(page, 'Refund')
  await page.getByLabel('Reason (optional)').fill('Wrong pack')

  await tap(page.getByRole('dialog', { name: 'Refund 5-pack?' }), 'Close')

  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeVisible()
})

test('tapping the selected product again keeps the typed amount', async ({ studio, openApp }) => {
  await addProducts(studio)
  await studio.addRider({ firstName: 'Hessa' })
  const page = await openApp(await studio.addRider({ role: 'staff' }))
  await openCreditsOf(page, 'Hessa')
  await tap(page, 'Sell rides')
  await page.getByRole('radio', { name: /^5-pack/ }).click()
  await page.getByLabel('Amount paid (QAR)').fill('400')

  await page.getByRole('radio', { name: /^5-pack/ }).click()

  await expect(page.getByLabel('Amount paid (QAR)')).toHaveValue('400')
})
