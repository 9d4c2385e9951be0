import type { OrderPage } from '@nabda/core/contract/orders'
import { api } from '../api/api'
import { read, readPages, write } from '../api/endpoints'

export function nextOrders({ ordersCursor }: OrderPage): { after: string } | null {
  return ordersCursor ? { after: ordersCursor } : null
}

export const walletApi = api.injectEndpoints({
  endpoints: (build) => ({
    readWallet: read(build, 'readWallet', { tags: ['Wallet'], offline: true }),
    listProducts: read(build, 'listProducts', { tags: ['Products'], offline: true }),
    listOrders: readPages(build, 'listOrders', { tags: ['Wallet'], next: nextOrders }),
    readStatement: readPages(build, 'readStatement', {
      tags: ['Wallet'],
      next: ({ cursor }) => (cursor ? { after: cursor } : null),
    }),
    createOrder: write(build, 'createOrder', {
      tags: ['Wallet', 'Bookings', 'Classes', 'BikeMap'],
    }),
  }),
})

export const {
  useListOrdersInfiniteQuery,
  useListProductsQuery,
  useReadStatementInfiniteQuery,
  useReadWalletQuery,
} = walletApi
