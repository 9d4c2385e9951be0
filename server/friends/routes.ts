import type { friendRoutes } from '@nabda/core/contract/friends'
import { type Area, EVERY_MINUTE } from '../area'
import { replayOnError } from '../db/answerOnce'
import { blockRider, listFriends, removeFriend, renewFriendCode, unblockRider } from './circle'
import { dismissInvite, expireInvites, listSentInvites, sendInvite } from './invites'
import { acceptRequest, declineRequest, requestFriend, withdrawRequest } from './requests'
import { findFriend } from './search'

export const friendArea: Area<typeof friendRoutes> = {
  handlers: {
    listFriends,
    removeFriend: (call, { params }) => removeFriend(call, params.id),
    blockRider: (call, { params }) => blockRider(call, params.id),
    unblockRider: (call, { params }) => unblockRider(call, params.id),
    renewFriendCode,
    findFriend: async (call, { body }) => ({ match: await findFriend(call, body) }),
    requestFriend: (call, { body }) => replayOnError(call, () => requestFriend(call, body)),
    acceptFriendRequest: (call, { params }) => acceptRequest(call, params.id),
    declineFriendRequest: (call, { params }) => declineRequest(call, params.id),
    withdrawFriendRequest: (call, { params }) => withdrawRequest(call, params.id),
    listSentInvites: (call, { params }) => listSentInvites(call, params.id),
    sendInvite,
    dismissInvite: (call, { params }) => dismissInvite(call, params.id),
  },
  jobs: { expireInvites: { schedule: EVERY_MINUTE, run: expireInvites } },
}
