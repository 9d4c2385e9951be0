import type { Screens } from '../../global/routes'
import Shop from '../../screens/wallet/Shop'
import Wallet from '../../screens/wallet/Wallet'

export type WalletParams = {
  Shop: { returnTo?: { classId: string; bikeId: string } } | undefined
  Wallet: undefined
}

export const walletScreens: Screens<WalletParams> = { Shop, Wallet }
