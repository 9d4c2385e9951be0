import { api } from '../api/api'
import { read } from '../api/endpoints'

export const walletApi = api.injectEndpoints({
  endpoints: (build) => ({
    readWallet: read(build, 'readWallet', { tags: ['Wallet'], offline: true }),
  }),
})

export const { useReadWalletQuery } = walletApi
