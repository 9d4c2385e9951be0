import { createHash } from 'node:crypto'
import type { Order } from '@nabda/core/contract/orders'
import type { Context } from '../context'
import type { Unit, Work } from '../db/transact'
import { Refusal } from '../refusal'
import { findByReceipt, updateOrder } from './orderQueries'
import { claimPayment, recordPayment } from './payments'
import type { Verdict } from './receiptCheck'
import { noteRefunds } from './storeRefunds'
import { failIfPending, openPendingOrder } from './unpaidOrders'

type Sent = { userId: string; productId: string; receipt: string }

function hashOf(receipt: string): Buffer {
  return createHash('sha256').update(receipt).digest()
}

/** A store that cannot be reached leaves the payment pending. */
async function askStore(ctx: Context, receipt: string): Promise<Verdict & { provider: string }> {
  const match = Object.entries(ctx.receiptChecks).find(([, check]) => check.recognises(receipt))
  if (!match) throw new Refusal('receipt_invalid')
  const [provider, check] = match
  try {
    return { provider, ...(await check.verify(receipt)) }
  } catch (error) {
    ctx.log.warn({ err: error, provider }, 'a store could not check a receipt')
    return { provider, outcome: 'pending' }
  }
}

async function holdReceipt(unit: Unit, sent: Sent, provider: string): Promise<Order> {
  const receiptHash = hashOf(sent.receipt)
  const known = await findByReceipt(unit.db, sent.userId, receiptHash)
  if (known) return known
  const { id } = await openPendingOrder(unit, sent)
  return updateOrder(unit.db, id, { provider, receiptHash, heldReceipt: sent.receipt })
}

/**
 * Asks the receipt's store, which no transaction may wait for, and returns the work that records
 * its answer. Run that with the rider locked.
 */
export async function checkReceipt(ctx: Context, sent: Sent): Promise<Work<Order>> {
  const verdict = await askStore(ctx, sent.receipt)
  const { provider } = verdict
  switch (verdict.outcome) {
    case 'invalid':
      throw new Refusal('receipt_invalid')
    case 'pending':
      return (unit) => holdReceipt(unit, sent, provider)
    case 'cancelled':
      return async (unit) => {
        const { id } = await holdReceipt(unit, sent, provider)
        return failIfPending(unit, id, 'cancelled')
      }
    case 'paid': {
      if (verdict.refund) await noteRefunds(ctx, provider, [verdict.refund])
      const claim = await claimPayment(ctx, provider, verdict.payment, sent.userId)
      return (unit) => recordPayment(unit, { ...claim, receiptHash: hashOf(sent.receipt) })
    }
  }
}
