import type { Screens } from '../../global/routes'
import OrderHistory from '../../screens/wallet/OrderHistory'
import Shop from '../../screens/wallet/Shop'
import Statement from '../../screens/wallet/Statement'
import Wallet from '../../screens/wallet/Wallet'

export type WalletParams = {
  OrderHistory: undefined
  Shop: { closesAfterPurchase?: boolean } | undefined
  Statement: undefined
  Wallet: undefined
}

export const walletScreens: Screens<WalletParams> = { OrderHistory, Shop, Statement, Wallet }
