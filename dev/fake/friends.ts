import type { User } from '@nabda/core/contract/account'
import type { Invite, RiderName, SharedRide } from '@nabda/core/contract/friends'
import { isActiveStatus } from '@nabda/core/rules/booking'
import { INVITES_PER_CLASS } from '@nabda/core/rules/invites'
import { initialOf } from '@nabda/core/rules/typing'
import { Refusal } from '../../server/refusal'
import { classSeenBy, friendsOf } from './classes'
import { byId, type FakeRoutes, newId } from './state'

function nameOf({ id, firstName, lastName }: User): RiderName {
  return { id, firstName: firstName ?? '', lastInitial: initialOf(lastName ?? '') }
}

export const friendRoutes = {
  listFriends: (state, _, me) => {
    const pending = state.friendships.filter(({ status }) => status === 'pending')
    const withMine = <Ride extends { classId: string }>(
      ride: Ride,
    ): Ride & Pick<SharedRide, 'class' | 'myBikeNumber'> => {
      const listed = classSeenBy(state, ride.classId, me)
      return { ...ride, class: listed, myBikeNumber: listed.myBooking?.bikeNumber ?? null }
    }
    return {
      friends: friendsOf(state, me).map((friend) => ({
        ...nameOf(friend),
        sharesBookings: friend.shareBookings,
        upcoming: state.bookings
          .filter(
            ({ userId, status }) =>
              friend.shareBookings && userId === friend.id && isActiveStatus(status),
          )
          .map(withMine),
      })),
      incoming: pending
        .filter(({ to }) => to === me)
        .map((request) => ({ ...request, rider: nameOf(request.from) })),
      outgoing: pending
        .filter(({ from }) => from === me)
        .map((request) => ({ ...request, rider: nameOf(request.to) })),
      invites: state.invites
        .filter(({ toUserId }) => toUserId === me.id)
        .map((invite) => ({
          ...withMine(invite),
          from: nameOf(byId(state.users, invite.fromUserId)),
        })),
      blocked: [],
      offerSharing: false,
    }
  },

  requestFriend: (state, { body }, me) => {
    const to = state.users.find(
      (user) => user.friendCode === body.friendCode || user.phone === body.phone,
    )
    if (!to) throw new Refusal('rider_not_found')
    const request = { id: newId(), from: me, to, status: 'pending', createdAt: state.now } as const
    state.friendships.push(request)
    return { ...request, rider: nameOf(to) }
  },

  acceptFriendRequest: (state, { params }, me) => {
    byId(
      state.friendships.filter(({ to }) => to === me),
      params.id,
    ).status = 'accepted'
  },

  sendInvite: (state, { params, body }, me) => {
    const [{ id: classId }, friend] = [
      byId(state.classes, params.id),
      byId(friendsOf(state, me), body.toUserId),
    ]
    const sent = state.invites.filter(
      (invite) => invite.fromUserId === me.id && invite.classId === classId,
    )
    if (sent.some(({ toUserId }) => toUserId === friend.id)) throw new Refusal('already_invited')
    if (sent.length >= INVITES_PER_CLASS) throw new Refusal('invite_limit')
    const invite: Invite = {
      id: newId(),
      fromUserId: me.id,
      toUserId: friend.id,
      classId,
      status: 'sent',
    }
    state.invites.push(invite)
    return invite
  },
} satisfies FakeRoutes
