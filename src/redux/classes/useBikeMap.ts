import type { BikeMap, TimetableClass } from '@nabda/core/contract/classes'
import type { Wallet } from '@nabda/core/contract/wallet'
import { useState } from 'react'
import { dataToShow, type Query } from '../../global/query'
import { walletApi } from '../wallet/endpoints'
import { useReadBikeMapQuery } from './endpoints'
import { useListedClass } from './useTimetable'

type BikeMapState = {
  query: Query<BikeMap>
  map: BikeMap | undefined
  /** Taken from the timetable until `map` is available. */
  session: TimetableClass | undefined
  /** Whether `map` was fetched after the component mounted. */
  isFresh: boolean
}

function isConsistent(map: BikeMap, listedClass?: TimetableClass, wallet?: Wallet): boolean {
  const { myBooking } = listedClass ?? map.class
  const { balance, trialAvailable } = wallet ?? map
  return (
    myBooking?.bikeNumber === map.class.myBooking?.bikeNumber &&
    balance === map.balance &&
    trialAvailable === map.trialAvailable
  )
}

/**
 * A closed map is not refetched when its tags are invalidated. So a cached one is withheld if it
 * contradicts the timetable or the wallet, which are always subscribed.
 */
export function useBikeMap(classId: string): BikeMapState {
  const query = useReadBikeMapQuery({ params: { id: classId } })
  const listedClass = useListedClass(classId)
  const wallet = walletApi.endpoints.readWallet.useQueryState().data
  const latestMap = query.currentData && dataToShow(query)
  const [mountedAt] = useState(Date.now)
  const [isCacheUsable] = useState(() => !latestMap || isConsistent(latestMap, listedClass, wallet))
  const isFresh = (query.fulfilledTimeStamp ?? 0) >= mountedAt
  const map = isFresh || isCacheUsable ? latestMap : undefined
  return { query, map, session: map?.class ?? listedClass, isFresh }
}
