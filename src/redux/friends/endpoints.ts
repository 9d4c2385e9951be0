import { api } from '../api/api'
import { read, write } from '../api/endpoints'

/** Whatever shows a friend. */
const tags = ['Friends', 'Invites', 'Classes', 'BikeMap'] as const

const friendsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFriends: read(build, 'listFriends', { tags: ['Friends', 'Bookings'], offline: true }),
    findFriend: write(build, 'findFriend'),
    requestFriend: write(build, 'requestFriend', { tags }),
    acceptFriendRequest: write(build, 'acceptFriendRequest', { tags }),
    declineFriendRequest: write(build, 'declineFriendRequest', { tags: ['Friends'] }),
    withdrawFriendRequest: write(build, 'withdrawFriendRequest', { tags: ['Friends'] }),
    removeFriend: write(build, 'removeFriend', { tags }),
    blockRider: write(build, 'blockRider', { tags }),
    unblockRider: write(build, 'unblockRider', { tags: ['Friends'] }),
    renewFriendCode: write(build, 'renewFriendCode', { tags: ['Me'] }),
    listSentInvites: read(build, 'listSentInvites', { tags: ['Invites', 'Friends'] }),
    sendInvite: write(build, 'sendInvite', { tags: ['Invites'] }),
    dismissInvite: write(build, 'dismissInvite', { tags: ['Friends'] }),
  }),
})

export const {
  useListFriendsQuery,
  useFindFriendMutation,
  useRequestFriendMutation,
  useAcceptFriendRequestMutation,
  useDeclineFriendRequestMutation,
  useWithdrawFriendRequestMutation,
  useRemoveFriendMutation,
  useBlockRiderMutation,
  useUnblockRiderMutation,
  useRenewFriendCodeMutation,
  useListSentInvitesQuery,
  useSendInviteMutation,
  useDismissInviteMutation,
} = friendsApi
