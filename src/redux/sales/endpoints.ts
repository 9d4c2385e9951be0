import { api } from '../api/api'
import { read, readPages, write } from '../api/endpoints'
import { nextOrders } from '../wallet/endpoints'

const productTags = { tags: ['Products', 'Setup'] } as const

const salesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAllProducts: read(build, 'listAllProducts', { tags: ['Products'] }),
    createProduct: write(build, 'createProduct', productTags),
    createProducts: write(build, 'createProducts', productTags),
    updateProduct: write(build, 'updateProduct', productTags),
    listRiderOrders: readPages(build, 'listRiderOrders', { tags: ['Riders'], next: nextOrders }),
    sellAtDesk: write(build, 'sellAtDesk', { tags: ['Riders', 'Roster', 'Reports', 'Wallet'] }),
    previewRefund: read(build, 'previewRefund'),
    refundOrder: write(build, 'refundOrder', {
      tags: ['Riders', 'Roster', 'Reports', 'Wallet', 'Bookings', 'Classes', 'BikeMap'],
    }),
  }),
})

export const {
  useCreateProductMutation,
  useCreateProductsMutation,
  useLazyPreviewRefundQuery,
  useListAllProductsQuery,
  useListRiderOrdersInfiniteQuery,
  useRefundOrderMutation,
  useSellAtDeskMutation,
  useUpdateProductMutation,
} = salesApi
