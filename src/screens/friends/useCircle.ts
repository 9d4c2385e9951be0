import type { ClassSummary } from '@nabda/core/contract/classes'
import type { FriendCircle } from '@nabda/core/contract/friends'
import { inviteObstacle } from '@nabda/core/rules/invites'
import { useNow } from '../../global/hooks/useNow'
import type { Query } from '../../global/query'
import { useListFriendsQuery } from '../../redux/friends/endpoints'

/** Her friends, less the classes that have started since they were fetched. */
export function useCircle(): { query: Query<FriendCircle>; circle: FriendCircle | undefined } {
  const query = useListFriendsQuery()
  const now = useNow()
  const { data } = query
  const isAhead = (ride: { class: ClassSummary }): boolean => !inviteObstacle(ride.class, now)
  const circle = data && {
    ...data,
    invites: data.invites.filter(isAhead),
    friends: data.friends.map((friend) => ({
      ...friend,
      upcoming: friend.upcoming.filter(isAhead),
    })),
  }
  return { query, circle }
}
