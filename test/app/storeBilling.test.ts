import { describe, expect, test } from 'vitest'
import { createBilling } from '../../modules/store-billing/src/createBilling'

const TAG = '6f1c7c1e-52c1-4b0e-9d55-0c5a3f6f8a11'
const pack = { id: '2001', productId: 'pack5', receipt: 'signed', accountTag: TAG, paid: true }

function openStore({
  code = 'success',
  message = '',
  purchases = [],
  unfinished = [],
  tag = TAG,
  provider = 'app_store',
}) {
  const store = { bought: [], finished: [], listeners: new Set() }
  const billing = createBilling(
    {
      watch: () => {},
      async purchase(...request) {
        store.bought.push(request)
        return { code, message, purchases }
      },
      listUnfinished: async () => unfinished,
      finish: async (id) => void store.finished.push(id),
      onPurchasesChanged(listener) {
        store.listeners.add(listener)
        return { remove: () => store.listeners.delete(listener) }
      },
    },
    provider,
  )
  billing.setAccountTag(tag)
  return { billing, store }
}

describe('buying', () => {
  test('a payment carries her tag and stays unfinished until the app says so', async () => {
    const { billing, store } = openStore({ purchases: [pack] })
    expect(await billing.purchase('pack5')).toEqual({ receipt: 'signed' })
    expect(store).toMatchObject({ bought: [['pack5', TAG]], finished: [] })
    await billing.finish('signed')
    expect(store.finished).toEqual(['2001'])
  })

  test('the store is never asked for a payment that has no tag', async () => {
    const { billing, store } = openStore({ purchases: [pack], tag: '' })
    expect(await billing.purchase('pack5')).toMatchObject({ error: 'unavailable' })
    expect(store.bought).toEqual([])
  })

  test.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
    ['failed', 'declined'],
    ['networkError', 'unavailable'],
    ['productUnavailable', 'unavailable'],
    ['0', 'unavailable'],
    ['1', 'cancelled'],
    ['3', 'declined'],
    ['-1', 'unavailable'],
  ])('code %s with no purchase is %s, with the store’s message', async (code, error) => {
    const { billing } = openStore({ code, message: 'From the store' })
    expect(await billing.purchase('pack5')).toEqual({ error, message: 'From the store' })
  })

  test('an unpaid Play purchase is pending, with a token for the server to poll', async () => {
    const { billing } = openStore({ code: '0', purchases: [{ ...pack, paid: false }] })
    const expected = { error: 'pending', message: '', pendingReceipt: 'signed' }
    expect(await billing.purchase('pack5')).toEqual(expected)
  })

  test("Play's debug message is dropped", async () => {
    const { billing } = openStore({
      provider: 'google_play',
      code: '-1',
      message: 'Service connection is disconnected.',
    })
    expect(await billing.purchase('pack5')).toEqual({ error: 'unavailable', message: '' })
  })

  test('"already owned" gives the earlier receipt, but not once it has been recorded', async () => {
    const { billing } = openStore({ code: '7', unfinished: [pack] })
    expect(await billing.purchase('pack5')).toEqual({ receipt: 'signed' })
    await billing.finish('signed')
    expect(await billing.purchase('pack5')).toMatchObject({ error: 'unavailable' })
  })
})

describe('unfinished purchases', () => {
  test('one from an earlier launch is listed until it is finished', async () => {
    const { billing } = openStore({ unfinished: [{ ...pack, accountTag: TAG.toUpperCase() }] })
    expect(await billing.unfinished()).toEqual([{ productId: 'pack5', receipt: 'signed' }])
    await billing.finish('signed')
    expect(await billing.unfinished()).toEqual([])
  })

  test('an unpaid purchase is not listed', async () => {
    const { billing } = openStore({ unfinished: [{ ...pack, paid: false }] })
    expect(await billing.unfinished()).toEqual([])
  })

  test('another rider’s payment on the same phone waits for her', async () => {
    const { billing } = openStore({ unfinished: [pack], tag: crypto.randomUUID() })
    expect(await billing.unfinished()).toEqual([])
    billing.setAccountTag(TAG)
    expect(await billing.unfinished()).toHaveLength(1)
  })

  test('a listener is attached until it is stopped', () => {
    const { billing, store } = openStore({})
    const stop = billing.onPurchasesChanged(() => {})
    expect(store.listeners.size).toBe(1)
    stop()
    expect(store.listeners.size).toBe(0)
  })
})
