import type { Product } from '@nabda/core/contract/products'
import type { Shop } from '@nabda/core/contract/wallet'
import { formatMoney } from '@nabda/core/format/money'
import { type ReactElement, useEffect, useState } from 'react'
import type { Services } from '../../../src/global/services'
import { closePaymentSheet, payment, paymentSheet } from '../services/billing'
import { useSetting } from '../setting'
import '../styles/payment.css'

type Props = { services?: Services }

const outcomes = { succeed: 'succeed', decline: 'be declined', pending: 'stay pending' }

/** A real store has a price list of its own. This one borrows the studio's. */
async function readPriceList({ api, tokenStore }: Services): Promise<Product[]> {
  const headers = { Authorization: `Bearer ${await tokenStore.read()}` }
  const response = await api.fetch(`${api.baseUrl}/products`, { method: 'GET', headers })
  return response.ok ? ((await response.json()) as Shop).products : []
}

export default function SheetPayment({ services }: Props): ReactElement | null {
  const storeId = useSetting(paymentSheet)
  const outcome = useSetting(payment)
  const [priceList, setPriceList] = useState<Product[]>([])
  useEffect(() => {
    if (storeId && services) readPriceList(services).then(setPriceList, () => setPriceList([]))
  }, [services, storeId])
  if (storeId === null) return null

  const product = priceList.find((each) => each.storeId === storeId)
  return (
    <div className="payment">
      <div className="system-card" role="dialog" aria-label="Test store">
        <header>
          <strong>Test store</strong>
          <button onClick={() => closePaymentSheet('cancel')}>Cancel</button>
        </header>
        <p>
          <span>{product?.name ?? storeId}</span>
          <strong>{product && formatMoney(product.priceQar, 'en')}</strong>
        </p>
        <small>No money moves. As set in the panel, this payment will {outcomes[outcome]}.</small>
        <button autoFocus className="pay" onClick={() => closePaymentSheet(outcome)}>
          Pay
        </button>
      </div>
    </div>
  )
}
