import { beforeAll, expect, test } from 'vitest'
import type { TestRider } from '../support/builders'
import { sharedStudio } from '../support/sharedStudio'
import { buy, receiptFor, refusalOf, report, send } from '../support/shop'

const studio = sharedStudio()
let staff: TestRider
beforeAll(async () => void (staff = await studio.addRider({ role: 'staff' })))

const pack = {
  name: 'Trio',
  kind: 'pack',
  credits: 3,
  priceQar: '280.10',
  validityDays: 21,
} as const

const create = (fields = {}) => staff.call('createProduct', { body: { ...pack, ...fields } })
const edit = ({ id }: { id: string }, body: object) =>
  staff.call('updateProduct', { params: { id }, body })

test('a new studio sells nothing until staff add a product', async () => {
  expect((await staff.call('listProducts')).products).toEqual([])
  const product = await create()
  expect(product).toMatchObject({ ...pack, active: true, storeId: expect.stringMatching(/^pack_/) })
  expect((await staff.call('listProducts')).products).toEqual([product])
})

test('figures can be typed in Arabic digits', async () => {
  const product = await create({ credits: '٢٠', priceQar: '١٬٥٠٠٫٥', validityDays: '٩٠' })
  expect(product).toMatchObject({ credits: 20, priceQar: '1500.50', validityDays: 90 })
})

test.each([
  ['priceQar', { priceQar: 280.1 }],
  ['priceQar', { priceQar: '280.105' }],
  ['priceQar', { priceQar: '0' }],
  ['priceQar', { priceQar: '-5' }],
  ['priceQar', { priceQar: '1000000' }],
  ['credits', { credits: 0 }],
  ['credits', { credits: -1 }],
  ['credits', { kind: 'membership' }],
  ['credits', { kind: 'single' }],
  ['validityDays', { validityDays: 0 }],
  ['storeId', { storeId: 'Pack 5' }],
])('a wrong %s is named: %o', async (field, fields) => {
  const made = await staff.attempt('createProduct', { body: { ...pack, ...fields } })
  const edited = await staff.attempt('updateProduct', { params: await create(), body: fields })
  expect([made.body.field, edited.body.field]).toEqual([field, field])
})

test('a batch is added whole or not at all', async () => {
  const before = await staff.call('listAllProducts')
  const twin = { ...pack, storeId: 'twin' }
  const body = { products: [twin, twin] }
  expect(await staff.refusal('createProducts', { body })).toBe('409 store_id_taken')
  expect(await staff.call('listAllProducts')).toEqual(before)
})

test('paid and pending orders keep the terms that they were sold with', async () => {
  const [rider, product] = [await studio.addRider(), await create()]
  await buy(rider, product)
  await report(rider, product, 'pending')
  await edit(product, { credits: 2, priceQar: '300', validityDays: 7 })
  await buy(rider, product)
  await buy(rider, product)
  const sold = { status: 'paid', credits: 3, amountQar: '280.10', validityDays: 21 }
  expect(await rider.call('readWallet')).toMatchObject({
    balance: 8,
    orders: [{ credits: 2, amountQar: '300.00', validityDays: 7 }, sold, sold],
  })
})

test('renaming a product leaves its name on earlier orders, lots and statement entries', async () => {
  const [rider, product] = [await studio.addRider(), await create()]
  await buy(rider, product)
  await edit(product, { name: '8-pack', nameAr: 'باقة 8 جولات', credits: 8 })
  const { orders, lots } = await rider.call('readWallet')
  const { entries } = await rider.call('readStatement', { query: {} })
  const expected = { name: product.name, nameAr: product.nameAr }
  expect([orders[0], lots[0].product, entries[0].product]).toMatchObject([
    expected,
    expected,
    expected,
  ])
})

test('a payment still counts after its product is retired or given another store id', async () => {
  const [rider, product] = [await studio.addRider(), await create()]
  const receipt = await receiptFor(rider, product)
  await edit(product, { active: false, storeId: '' })
  const { products } = await rider.call('listProducts')
  expect(products.map(({ id }) => id)).not.toContain(product.id)
  const body = { productId: product.storeId ?? '', receipt }
  expect(await rider.call('createOrder', { body })).toMatchObject({ status: 'paid', credits: 3 })
})

test('a payment for an unknown store id counts once staff have added the product', async () => {
  const [rider, other] = [await studio.addRider(), await create()]
  const receipt = await receiptFor(rider, { ...other, storeId: 'ramadan' })
  expect(await refusalOf(rider, other, receipt)).toBe('409 product_unknown')
  await create({ storeId: 'ramadan', credits: 8 })
  expect((await send(rider, other, receipt)).credits).toBe(8)
})
