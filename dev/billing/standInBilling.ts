import { v4 as uuid } from 'uuid'
import type { Billing, PurchaseResult } from '../../src/global/services/billing'
import type { KeyValueStorage } from '../../src/global/services/phone'
import { STAND_IN, type StandInPurchase, writeReceipt } from './receipt'

export type Answer = 'succeed' | 'decline' | 'pending' | 'cancel'

type Held = StandInPurchase & { paid: boolean }

type Settings = {
  /** Outlasts the app, as a store's own records do. */
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>
  /** Shows the payment sheet. */
  ask: (storeId: string) => Promise<Answer>
}

type StandInBilling = Billing & { settlePending(approved: boolean): Promise<void> }

const KEY = 'standInPurchases'

const failures = {
  decline: { error: 'declined', message: 'Your card was declined.' },
  pending: { error: 'pending', message: '' },
  cancel: { error: 'cancelled', message: '' },
} satisfies Record<string, PurchaseResult>

/** A store that takes no money, and succeeds, declines or stays pending on demand. */
export function createStandInBilling({ storage, ask }: Settings): StandInBilling {
  const listeners = new Set<() => void>()
  let accountTag = ''

  async function readHeld(): Promise<Held[]> {
    return JSON.parse((await storage.getItem(KEY)) ?? '[]') as Held[]
  }

  async function changeHeld(change: (held: Held[]) => Held[]): Promise<void> {
    await storage.setItem(KEY, JSON.stringify(change(await readHeld())))
  }

  return {
    provider: STAND_IN,
    setAccountTag: (tag) => void (accountTag = tag),
    async purchase(storeId) {
      const purchase = { id: uuid(), storeId, accountTag }
      const answer = await ask(storeId)
      if (answer === 'decline' || answer === 'cancel') return failures[answer]
      await changeHeld((held) => [...held, { ...purchase, paid: answer === 'succeed' }])
      return answer === 'succeed' ? { receipt: writeReceipt(purchase) } : failures.pending
    },
    async unfinished() {
      return (await readHeld())
        .filter((each) => each.paid && each.accountTag === accountTag)
        .map((each) => ({ productId: each.storeId, receipt: writeReceipt(each) }))
    },
    finish: (receipt) =>
      changeHeld((held) => held.filter((each) => writeReceipt(each) !== receipt)),
    onPurchasesChanged(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    async settlePending(approved) {
      await changeHeld((held) =>
        held.filter((each) => approved || each.paid).map((each) => ({ ...each, paid: true })),
      )
      // As on a real store, a refusal goes unannounced.
      if (approved) listeners.forEach((listener) => listener())
    },
  }
}
