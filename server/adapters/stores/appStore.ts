import { fromThousandths } from '@nabda/core/rules/money'
import { z } from 'zod'
import type { Payment, ReceiptCheck, RefundNews } from '../../wallet/receiptCheck'
import { readSignedByApple } from './appleSignature'

type Settings = { bundleId: string; rootFingerprint: string }

const millis = z.number().transform((value) => new Date(value))

const transaction = z.object({
  transactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  quantity: z.int().positive().default(1),
  appAccountToken: z.string().optional(),
  environment: z.enum(['Production', 'Sandbox']),
  purchaseDate: millis,
  signedDate: millis,
  revocationDate: millis.optional(),
  currency: z.string().optional(),
  /** In thousandths, for the whole quantity. */
  price: z.int().nonnegative().optional(),
})
type Transaction = z.infer<typeof transaction>

const envelope = z.object({ signedPayload: z.string() })

const notification = z.object({
  notificationType: z.string(),
  signedDate: millis,
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
})

function paymentOf(sold: Transaction): Payment {
  const { price, currency } = sold
  return {
    id: sold.transactionId,
    storeId: sold.productId,
    quantity: sold.quantity,
    accountTag: sold.appAccountToken ?? null,
    paidAt: sold.purchaseDate,
    charged: price !== undefined && currency ? { amount: fromThousandths(price), currency } : null,
    sandbox: sold.environment === 'Sandbox',
  }
}

function newsOf(sold: Transaction): { payment: Payment; refund?: RefundNews } {
  const refund = { paymentId: sold.transactionId, refunded: true, asOf: sold.signedDate }
  return { payment: paymentOf(sold), refund: sold.revocationDate && refund }
}

export function createAppStoreCheck({ bundleId, rootFingerprint }: Settings): ReceiptCheck {
  async function open<Payload>(shape: z.ZodType<Payload>, jws = ''): Promise<Payload | undefined> {
    return shape.safeParse(await readSignedByApple(jws, rootFingerprint)).data
  }

  const ourTransaction = transaction.extend({ bundleId: z.literal(bundleId) })

  return {
    // A JWS starts with `{"` in base64.
    recognises: (receipt) => receipt.startsWith('eyJ'),

    async verify(receipt) {
      const sold = await open(ourTransaction, receipt)
      return sold ? { outcome: 'paid', ...newsOf(sold) } : { outcome: 'invalid' }
    },

    async readNotification(body) {
      const told = await open(notification, envelope.safeParse(body).data?.signedPayload)
      if (!told) return null
      const { notificationType: type, signedDate: asOf, data } = told
      if (!['ONE_TIME_CHARGE', 'REFUND', 'REFUND_REVERSED'].includes(type)) return {}

      const sold = await open(ourTransaction, data?.signedTransactionInfo)
      if (!sold) return null
      if (type === 'ONE_TIME_CHARGE') return newsOf(sold)
      return { refund: { paymentId: sold.transactionId, refunded: type === 'REFUND', asOf } }
    },
  }
}
