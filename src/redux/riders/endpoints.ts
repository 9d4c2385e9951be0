import { api } from '../api/api'
import { read, readPages, write } from '../api/endpoints'

const tags = ['Riders'] as const
// The rider may be the member of staff herself.
const changesRider = { tags: ['Riders', 'Roster', 'Me', 'Wallet'] } as const

const ridersApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchRiders: readPages(build, 'searchRiders', {
      tags,
      next: ({ nextPage }) => (nextPage ? { page: nextPage } : null),
    }),
    readRider: read(build, 'readRider', { tags }),
    readRiderWallet: read(build, 'readRiderWallet', { tags }),
    readRiderStatement: readPages(build, 'readRiderStatement', {
      tags,
      next: ({ cursor }) => (cursor ? { after: cursor } : null),
    }),
    listRiderBookings: read(build, 'listRiderBookings', { tags }),
    listRiderPast: readPages(build, 'listRiderPast', {
      tags,
      next: ({ pastCursor }) => (pastCursor ? { after: pastCursor } : null),
    }),
    correctRider: write(build, 'correctRider', changesRider),
    adjustCredits: write(build, 'adjustCredits', changesRider),
    deactivateRider: write(build, 'deactivateRider', changesRider),
    reactivateRider: write(build, 'reactivateRider', changesRider),
    setRole: write(build, 'setRole', { tags: [...changesRider.tags, 'Instructors'] }),
  }),
})

export const {
  useSearchRidersInfiniteQuery,
  useReadRiderQuery,
  useReadRiderWalletQuery,
  useReadRiderStatementInfiniteQuery,
  useListRiderBookingsQuery,
  useListRiderPastInfiniteQuery,
  useCorrectRiderMutation,
  useAdjustCreditsMutation,
  useDeactivateRiderMutation,
  useReactivateRiderMutation,
  useSetRoleMutation,
} = ridersApi
