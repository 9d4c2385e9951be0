import type { Wallet } from '@nabda/core/contract/wallet'
import { useState } from 'react'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { outcomeOf } from '../../redux/wallet/purchases'
import { type Outcome, outcomeSeen, selectOutcome } from '../../redux/wallet/slice'

type PurchaseOutcome = {
  outcome: Outcome | null
  /** Known once her wallet holds the paid order. */
  newBalance: number | undefined
  dismiss: () => void
}

/** Her purchase on this visit to the Shop. One that is processing follows its order in her wallet. */
export function usePurchaseOutcome(wallet: Wallet | undefined): PurchaseOutcome {
  const dispatch = useAppDispatch()
  const latest = useAppSelector(selectOutcome)
  const [beforeVisit] = useState(latest)
  const reported = latest === beforeVisit ? null : latest
  const orders = wallet?.orders ?? []
  const followed =
    reported?.kind === 'processing' && orders.find(({ id }) => id === reported.orderId)
  const outcome = followed ? outcomeOf(followed) : reported
  const isCredited =
    outcome?.kind === 'paid' &&
    orders.some(({ id, status }) => id === outcome.order.id && status === 'paid')
  return {
    outcome,
    newBalance: isCredited ? wallet?.balance : undefined,
    dismiss: () => dispatch(outcomeSeen()),
  }
}
