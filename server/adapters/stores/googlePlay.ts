import { z } from 'zod'
import type { ReceiptCheck, RefundNews, Verdict } from '../../wallet/receiptCheck'
import { createPlayApi, PlayError, type PlaySettings } from './playApi'

const STATE = { purchased: 0, cancelled: 1 }
const TEST_PURCHASE = 0
const CONSUMED = 1
/** Any other failure is ours or Google's, and says nothing about the token. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410]

const millis = z.string().transform((digits) => new Date(Number(digits)))

const basket = z.object({ productLineItem: z.tuple([z.object({ productId: z.string() })]) })

const details = z.object({
  purchaseState: z.int(),
  consumptionState: z.int().optional(),
  /** Absent for a sale. Present for a test, a promo code or a reward, which cost nothing. */
  purchaseType: z.int().optional(),
  purchaseTimeMillis: millis.optional(),
  quantity: z.int().positive().default(1),
  obfuscatedExternalAccountId: z.string().optional(),
})
type Purchase = z.infer<typeof details> & { storeId: string; path: string }

const voidedPage = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), voidedTimeMillis: millis }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
})

function verdictOn(token: string, purchase: Purchase): Verdict {
  const { purchaseState, purchaseType, storeId, quantity } = purchase
  if (purchaseState === STATE.cancelled) return { outcome: 'cancelled' }
  if (purchaseState !== STATE.purchased) return { outcome: 'pending' }
  const payment = {
    id: token,
    storeId,
    quantity,
    accountTag: purchase.obfuscatedExternalAccountId ?? null,
    paidAt: purchase.purchaseTimeMillis ?? null,
    charged: purchaseType === undefined ? null : { amount: '0.00', currency: 'QAR' },
    sandbox: purchaseType === TEST_PURCHASE,
  }
  return { outcome: 'paid', payment }
}

export function createGooglePlayCheck(settings: PlaySettings): ReceiptCheck {
  const api = createPlayApi(settings)

  async function get<Reply>(shape: z.ZodType<Reply>, path: string): Promise<Reply> {
    return shape.parse(await (await api('GET', path)).json())
  }

  /** Google names the token's product, so that the phone's word on it is never taken. */
  async function readPurchase(token: string): Promise<Purchase> {
    const tail = `tokens/${encodeURIComponent(token)}`
    const [{ productId: storeId }] = (await get(basket, `productsv2/${tail}`)).productLineItem
    const path = `products/${encodeURIComponent(storeId)}/${tail}`
    return { ...(await get(details, path)), storeId, path }
  }

  async function listVoided(query = ''): Promise<RefundNews[]> {
    const page = await get(voidedPage, `voidedpurchases${query}`)
    const news = page.voidedPurchases.map((voided) => ({
      paymentId: voided.purchaseToken,
      refunded: true,
      asOf: voided.voidedTimeMillis,
    }))
    const next = page.tokenPagination?.nextPageToken
    return next ? [...news, ...(await listVoided(`?token=${encodeURIComponent(next)}`))] : news
  }

  return {
    // A purchase token is opaque, and is never a JWS.
    recognises: (receipt) => /^(?!eyJ)[\w.-]{20,1000}$/.test(receipt),

    async verify(token) {
      try {
        return verdictOn(token, await readPurchase(token))
      } catch (error) {
        const isUnknown = error instanceof PlayError && UNKNOWN_TOKEN_STATUSES.includes(error.code)
        if (isUnknown) return { outcome: 'invalid' }
        throw error
      }
    },

    async reportDelivery(token) {
      // Consuming twice is an error, and the answer to the first time may have been lost.
      const { purchaseState, consumptionState, path } = await readPurchase(token)
      if (purchaseState !== STATE.purchased || consumptionState === CONSUMED) return
      await api('POST', `${path}:consume`)
    },

    // With no start time, Google lists the last 30 days.
    listRefunds: () => listVoided(),
  }
}
