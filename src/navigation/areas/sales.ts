import type { Screens } from '../../global/routes'
import DeskSale from '../../screens/sales/DeskSale'
import Products from '../../screens/sales/Products'
import RiderOrders from '../../screens/sales/RiderOrders'

export type SalesParams = {
  DeskSale: { riderId: string }
  RiderOrders: { riderId: string }
  Products: undefined
}

export const salesScreens: Screens<SalesParams> = { DeskSale, RiderOrders, Products }
