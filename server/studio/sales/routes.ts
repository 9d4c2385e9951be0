import type { saleRoutes } from '@nabda/core/contract/studio/sales'
import type { Area } from '../../area'
import { listRiderOrders, sellAtDesk } from './deskSales'
import { createProduct, createProducts, listAllProducts, updateProduct } from './products'
import { previewRefund, refundOrder } from './refunds'

export const saleArea: Area<typeof saleRoutes> = {
  handlers: {
    listAllProducts,
    createProduct,
    createProducts,
    updateProduct,
    listRiderOrders,
    sellAtDesk,
    previewRefund,
    refundOrder,
  },
  constraints: { products_one_per_store_id: 'store_id_taken' },
}
