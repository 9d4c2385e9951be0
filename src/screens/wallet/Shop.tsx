import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import { type ReactElement, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import ListProducts from '../../components/wallet/ListProducts'
import NotesShop from '../../components/wallet/NotesShop'
import SheetOutcome from '../../components/wallet/SheetOutcome'
import { failureText } from '../../components/wallet/wording'
import { useCloseScreen, useOpenTab } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useServices } from '../../global/hooks/useServices'
import { useToast } from '../../global/hooks/useToast'
import type { ScreenProps } from '../../global/routes'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { useListProductsQuery, useReadWalletQuery } from '../../redux/wallet/endpoints'
import { buyProduct } from '../../redux/wallet/purchases'
import { selectBuyingId } from '../../redux/wallet/slice'
import { usePurchaseOutcome } from './usePurchaseOutcome'

export default function Shop({ route }: ScreenProps<'Shop'>): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const openTab = useOpenTab()
  const closeScreen = useCloseScreen()
  const dispatch = useAppDispatch()
  const { billing } = useServices()
  const query = useListProductsQuery()
  const { data: wallet, isError: walletFailed } = useReadWalletQuery()
  const canPay = query.data?.providers.includes(billing.provider) ?? false
  const buyingId = useAppSelector(selectBuyingId)
  const { outcome, newBalance, dismiss } = usePurchaseOutcome(wallet)
  const standing = wallet?.membershipEndsAt
    ? t('wallet.shop.member', { date: format.date(wallet.membershipEndsAt) })
    : wallet && t('wallet.shop.balance', { count: wallet.balance })

  const returning = outcome?.kind === 'paid' && Boolean(route.params?.closesAfterPurchase)
  const backedOut = outcome?.kind === 'failed' && outcome.failure === 'cancelled'
  const moveOn = useEffectEvent(() => {
    dismiss()
    if (backedOut) toast.warn(failureText(outcome, t))
    if (!returning) return
    const added = t('wallet.outcome.added', { name: format.pick(outcome.order, 'name') })
    toast.show(newBalance === undefined ? added : `${added} ${standing}.`)
    closeScreen()
  })
  const needsNoSheet = backedOut || (returning && (newBalance !== undefined || walletFailed))
  useEffect(() => {
    if (needsNoSheet) moveOn()
  }, [needsNoSheet])

  return (
    <Screen title={t('wallet.shop.title')} subtitle={standing} query={query} body="flush">
      <Loaded query={query}>
        {({ products }) =>
          products.length === 0 ? (
            <StateEmpty
              icon={ShoppingBag}
              title={t('wallet.shop.empty')}
              message={t('wallet.shop.emptyHint')}
            />
          ) : (
            <>
              <NotesShop
                canPay={canPay}
                hasTrial={wallet?.trialAvailable ?? false}
                onFindClass={() => openTab('Classes')}
              />
              <ListProducts
                products={products}
                wallet={wallet}
                canPay={canPay}
                buyingId={buyingId}
                onBuy={(productId, storeId) => dispatch(buyProduct(productId, storeId))}
              />
            </>
          )
        }
      </Loaded>
      <SheetOutcome
        outcome={returning || backedOut ? null : outcome}
        newBalance={newBalance}
        onFindClass={() => openTab('Classes')}
        onClose={dismiss}
      />
    </Screen>
  )
}
