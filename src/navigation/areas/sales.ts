import type { Product } from '@nabda/core/contract/products'
import type { Screens } from '../../global/routes'
import DeskSale from '../../screens/sales/DeskSale'
import ProductEditor from '../../screens/sales/ProductEditor'
import Products from '../../screens/sales/Products'
import RiderOrders from '../../screens/sales/RiderOrders'

export type SalesParams = {
  DeskSale: { riderId: string }
  RiderOrders: { riderId: string }
  Products: undefined
  ProductEditor: { product?: Product }
}

export const salesScreens: Screens<SalesParams> = { DeskSale, RiderOrders, Products, ProductEditor }
