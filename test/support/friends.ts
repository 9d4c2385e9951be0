import type { TestRider } from './builders'

type Known = { id: string }

export function byId({ id }: Known) {
  return { params: { id } }
}

export function byCode(rider: TestRider) {
  return { body: { friendCode: rider.user.friendCode } }
}

export function ask(from: TestRider, to: TestRider) {
  return from.call('requestFriend', byCode(to))
}

export function inviteTo(session: Known, friend: Known) {
  return { ...byId(session), body: { toUserId: friend.id } }
}

export function share(rider: TestRider, shareBookings = true) {
  return rider.call('updateMe', { body: { shareBookings } })
}
