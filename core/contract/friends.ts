import { z } from 'zod'
import { user } from './account'
import { classSummary } from './classes'
import { id, phone, problem, timestamp, typed } from './fields'
import { route } from './route'

export const friendCode = typed
  .overwrite((value) => value.replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z\d]{8}$/, problem('bad_friend_code'))

const friendLookup = z
  .object({ friendCode: friendCode.optional(), phone: phone.optional() })
  .refine((given) => !given.friendCode !== !given.phone, 'must hold friendCode or phone, not both')
export type FriendLookup = z.output<typeof friendLookup>

/** All that one rider learns of another's profile. */
const riderName = z
  .object({ id, firstName: z.string(), lastInitial: z.string() })
  .meta({ id: 'RiderName' })
export type RiderName = z.infer<typeof riderName>

const sharedRide = z.object({
  class: classSummary,
  bikeNumber: z.int(),
  myBikeNumber: z.int().nullable(),
})
export type SharedRide = z.infer<typeof sharedRide>

const friend = riderName.extend({
  sharesBookings: z.boolean(),
  upcoming: z.array(sharedRide).describe('Empty unless she shares her bookings'),
})
export type Friend = z.infer<typeof friend>

const friendRequest = z
  .object({
    id,
    status: z.enum(['pending', 'accepted']).describe('A declined request stays pending here'),
    rider: riderName.describe('The other rider'),
    createdAt: timestamp,
  })
  .meta({ id: 'FriendRequest' })
export type FriendRequest = z.infer<typeof friendRequest>

const receivedInvite = z.object({
  id,
  from: riderName,
  class: classSummary,
  myBikeNumber: z.int().nullable(),
})

const friendCircle = z.object({
  friends: z.array(friend),
  incoming: z.array(friendRequest),
  outgoing: z.array(friendRequest),
  invites: z.array(receivedInvite).describe('To classes that have not started'),
  blocked: z.array(riderName),
  offerSharing: z.boolean().describe('She has a friend, and has not yet said yes or no to sharing'),
})
export type FriendCircle = z.infer<typeof friendCircle>

const friendMatch = riderName.extend({
  relation: z.enum(['none', 'self', 'friend', 'incoming', 'outgoing', 'blocked']),
})
export type FriendMatch = z.infer<typeof friendMatch>

const invite = z.object({
  id,
  fromUserId: id,
  toUserId: id,
  classId: id,
  status: z.enum(['sent', 'booked', 'expired']).describe('Booked only if the invitee shares'),
})
export type Invite = z.infer<typeof invite>

const classInvites = z.object({
  class: classSummary,
  invites: z.array(invite),
  invitesLeft: z.int(),
})
export type ClassInvites = z.infer<typeof classInvites>

const requestRoutes = {
  findFriend: route({
    method: 'POST',
    path: '/friends/search',
    access: 'rider',
    summary: 'Find one rider by her exact phone number or friend code',
    body: friendLookup,
    reply: z.object({ match: friendMatch.nullable() }),
    errors: ['profile_incomplete', 'too_often'],
  }),
  requestFriend: route({
    method: 'POST',
    path: '/friends/requests',
    access: 'rider',
    summary: 'Ask to be friends. It counts as a search, and crossed requests make a friendship',
    body: friendLookup,
    reply: friendRequest,
    creates: true,
    errors: [
      'profile_incomplete',
      'too_often',
      'rider_not_found',
      'own_account',
      'already_friends',
      'blocked_by_her',
    ],
  }),
  acceptFriendRequest: route({
    method: 'POST',
    path: '/friends/requests/:id/accept',
    access: 'rider',
    summary: 'Accept a request',
    errors: ['profile_incomplete'],
  }),
  declineFriendRequest: route({
    method: 'POST',
    path: '/friends/requests/:id/decline',
    access: 'rider',
    summary: 'Decline a request. Its sender is not told, and cannot ask again',
    errors: ['already_friends'],
  }),
  withdrawFriendRequest: route({
    method: 'DELETE',
    path: '/friends/requests/:id',
    access: 'rider',
    summary: 'Take back a request that she sent',
    errors: ['already_friends'],
  }),
}

const inviteRoutes = {
  listSentInvites: route({
    method: 'GET',
    path: '/classes/:id/invites',
    access: 'rider',
    summary: 'The invites that she has sent for a class',
    reply: classInvites,
  }),
  sendInvite: route({
    method: 'POST',
    path: '/classes/:id/invites',
    access: 'rider',
    summary: 'Invite a friend to a class',
    body: z.object({ toUserId: id }),
    reply: invite,
    creates: true,
    errors: ['class_cancelled', 'class_started', 'already_invited', 'invite_limit'],
  }),
  dismissInvite: route({
    method: 'DELETE',
    path: '/invites/:id',
    access: 'rider',
    summary: 'Hide an invite that she received. Its sender is not told',
  }),
}

export const friendRoutes = {
  listFriends: route({
    method: 'GET',
    path: '/friends',
    access: 'rider',
    summary: 'Her friends, requests, invites and blocks',
    reply: friendCircle,
  }),
  removeFriend: route({
    method: 'DELETE',
    path: '/friends/:id',
    access: 'rider',
    summary: 'End a friendship',
  }),
  blockRider: route({
    method: 'PUT',
    path: '/friends/blocks/:id',
    access: 'rider',
    summary: 'Block a rider, who is not told. It ends any friendship with her',
    errors: ['own_account'],
  }),
  unblockRider: route({
    method: 'DELETE',
    path: '/friends/blocks/:id',
    access: 'rider',
    summary: 'Lift a block',
  }),
  renewFriendCode: route({
    method: 'POST',
    path: '/me/friend-code',
    access: 'rider',
    summary: 'Replace her friend code',
    reply: user,
  }),
  ...requestRoutes,
  ...inviteRoutes,
}
