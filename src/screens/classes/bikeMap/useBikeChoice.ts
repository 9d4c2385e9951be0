import type { BikeMap, MapBike } from '@nabda/core/contract/classes'
import type { BikeObstacle } from '@nabda/core/rules/booking'
import { nearestBike } from '@nabda/core/rules/room'
import { useState } from 'react'

/** What she came to the map wanting. */
export type Wish = { bikeId?: string; nearFriendId?: string }

export type BikeChoice = {
  /** Her pick, whatever has become of it since. */
  picked: MapBike | undefined
  /** Why her pick is hers to take no longer. */
  lost: BikeObstacle | null
  pick: (bikeId: string) => void
  lose: (why: BikeObstacle) => void
}

type Choice = { bikeId?: string; refused?: BikeObstacle }

const lossByState: Record<MapBike['state'], BikeObstacle | null> = {
  free: null,
  yours: null,
  taken: 'bike_taken',
  friend: 'bike_taken',
  out_of_service: 'bike_out_of_service',
}

/** The free bike nearest her friend, or else her best free favourite. */
function suggest(
  { bikes, class: session }: BikeMap,
  wish: Wish,
  favouriteIds: string[],
): string | undefined {
  if (session.myBooking) return undefined
  const free = bikes.filter(({ state }) => state === 'free')
  const friend = session.friends.find(({ id }) => id === wish.nearFriendId)
  const friendsBike = bikes.find(({ number }) => number === friend?.bikeNumber)
  if (friendsBike) return nearestBike(friendsBike, free)?.id
  return favouriteIds.find((favourite) => free.some(({ id }) => id === favourite))
}

/** A suggestion is made once, from a `fresh` map. No later refresh swaps her bike for another. */
export function useBikeChoice(
  map: BikeMap,
  fresh: boolean,
  wish: Wish,
  favouriteIds: string[],
): BikeChoice {
  const [choice, setChoice] = useState<Choice | null>(wish.bikeId ? { bikeId: wish.bikeId } : null)
  if (fresh && !choice) setChoice({ bikeId: suggest(map, wish, favouriteIds) })
  const picked = map.bikes.find(({ id }) => id === choice?.bikeId)
  return {
    picked,
    lost: choice?.refused ?? (picked ? lossByState[picked.state] : null),
    pick: (bikeId) => setChoice({ bikeId }),
    lose: (refused) => setChoice({ refused }),
  }
}
