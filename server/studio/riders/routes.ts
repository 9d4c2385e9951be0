import type { riderRoutes } from '@nabda/core/contract/studio/riders'
import type { Area } from '../../area'
import { listBookings, listPast } from '../../bookings/lists'
import { readStatement, readWallet } from '../../wallet/wallet'
import { adjustCredits } from './adjustCredits'
import { correctRider, readRecord } from './record'
import { searchRiders } from './search'
import { deactivateRider, reactivateRider, setRole } from './standing'

export const riderArea: Area<typeof riderRoutes> = {
  handlers: {
    searchRiders,
    readRider: ({ db }, { params }) => readRecord(db, params.id),
    correctRider,
    listRiderBookings: (call, { params }) => listBookings(call, params.id),
    listRiderPast: async (call, { params, query }) => {
      const rider = await readRecord(call.db, params.id)
      return listPast(call, rider.id, query.after)
    },
    readRiderWallet: (call, { params }) => readWallet(call, params.id),
    readRiderStatement: async (call, { params, query }) => {
      const rider = await readRecord(call.db, params.id)
      return readStatement(call, rider.id, query.after)
    },
    adjustCredits,
    deactivateRider,
    reactivateRider,
    setRole,
  },
}
