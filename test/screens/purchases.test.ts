import { expect, onTestFinished, test } from 'vitest'
import { browserServices } from '../../dev/preview/services/browserServices'
import { signedIn } from '../../src/redux/session/slice'
import { openStore } from '../../src/redux/store'
import { buyProduct } from '../../src/redux/wallet/purchases'
import { createScriptedApi } from './scriptedApi'

test('a pending purchase is reported with its receipt, if the store issued one', async () => {
  const { api, nextCall } = createScriptedApi()
  const purchase = async () => ({ error: 'pending', message: '', pendingReceipt: 'play-token' })
  const billing = { ...browserServices.billing, purchase }
  const { store, flush, close } = await openStore({ ...browserServices, api, billing })
  onTestFinished(() => flush().then(close))
  store.dispatch(signedIn({ token: 'session-token', user: { id: 'user-id' } }))

  const purchaseResult = store.dispatch(buyProduct('product-id', 'pack_5'))
  const call = await nextCall('/orders')
  call.answer({ id: 'order-id', productId: 'product-id', status: 'pending' })
  await purchaseResult

  expect(JSON.parse(call.init.body)).toMatchObject({ error: 'pending', receipt: 'play-token' })
})
