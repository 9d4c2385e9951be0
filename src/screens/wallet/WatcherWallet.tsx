import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useForeground } from '../../global/hooks/useForeground'
import { useFormat } from '../../global/hooks/useFormat'
import { useOnline } from '../../global/hooks/useOnline'
import { useServices } from '../../global/hooks/useServices'
import { useToast } from '../../global/hooks/useToast'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { useListProductsQuery, useReadWalletQuery } from '../../redux/wallet/endpoints'
import { sendUnfinished } from '../../redux/wallet/purchases'
import { selectBuyingId } from '../../redux/wallet/slice'

const RETRY_MS = 20_000

/** Mounted for as long as she is signed in. It sees that every payment reaches the server. */
export default function WatcherWallet(): null {
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const dispatch = useAppDispatch()
  const { billing } = useServices()
  const online = useOnline()
  const buying = useAppSelector(selectBuyingId) !== null
  const tag = useListProductsQuery().data?.purchaseTag
  // Keeps a copy on the phone for when she is offline.
  useReadWalletQuery()

  const [round, setRound] = useState(0)
  useForeground(() => setRound((last) => last + 1))
  useEffect(() => billing.onPurchasesChanged(() => setRound((last) => last + 1)), [billing])
  useEffect(() => {
    billing.setAccountTag(tag ?? '')
    return () => billing.setAccountTag('')
  }, [billing, tag])

  const send = useEffectEvent(async () => {
    const { paid, done } = await dispatch(sendUnfinished())
    for (const order of paid)
      toast.show(t('wallet.outcome.added', { name: format.pick(order, 'name') }))
    return done
  })

  // A purchase in hand sends its own receipt.
  const ready = tag !== undefined && online && !buying
  useEffect(() => {
    if (!ready) return
    const retry = setTimeout(() => setRound(round + 1), RETRY_MS)
    void send().then((done) => done && clearTimeout(retry))
    return () => clearTimeout(retry)
  }, [ready, round])

  return null
}
