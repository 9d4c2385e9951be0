import type { User } from '@nabda/core/contract/account'
import type { Booking } from '@nabda/core/contract/bookings'
import type { ClassDetail, MapBike } from '@nabda/core/contract/classes'
import { bookingOpensAt, isActiveStatus } from '@nabda/core/rules/booking'
import { cancelDeadline } from '@nabda/core/rules/cancellation'
import { balanceOf, isTrialAvailable, payingLot } from '@nabda/core/rules/credits'
import { capacityAt } from '@nabda/core/rules/room'
import { studioDateOf, toIso } from '@nabda/core/rules/time'
import { initialsOf } from '@nabda/core/rules/typing'
import { byId, type FakeRoutes, type FakeState, settings } from './state'
import { meansOf } from './wallet'

export function activeIn(state: FakeState, classId: string): Booking[] {
  return state.bookings.filter(
    (booking) => booking.classId === classId && isActiveStatus(booking.status),
  )
}

export function friendsOf(state: FakeState, me: User): User[] {
  return state.friendships
    .filter(({ from, to, status }) => status === 'accepted' && [from, to].includes(me))
    .map(({ from, to }) => (from === me ? to : from))
}

export function classSeenBy(state: FakeState, classId: string, me: User): ClassDetail {
  const session = byId(state.classes, classId)
  const active = activeIn(state, classId)
  const queue = state.waiting.filter((entry) => entry.classId === classId)
  const capacity = capacityAt(byId(state.rooms, session.roomId).bikes, session.startsAt)
  const { bio, bioAr } = byId(state.instructors, session.instructorId)
  return {
    ...session,
    capacity,
    spotsLeft: capacity - active.length,
    opensAt: toIso(bookingOpensAt(session.startsAt, settings.bookingOpensDays)),
    cancelBy: toIso(cancelDeadline(session.startsAt, settings.cancelWindowHours)),
    friends: active.flatMap(({ userId: id, bikeNumber }) => {
      const friend = friendsOf(state, me).find((known) => known.id === id && known.shareBookings)
      if (!friend?.firstName || !friend.lastName) return []
      return {
        id,
        firstName: friend.firstName,
        initials: initialsOf(friend.firstName, friend.lastName),
        bikeNumber,
      }
    }),
    myBooking: active.find((booking) => booking.userId === me.id) ?? null,
    myWaitlistPosition: queue.findIndex((entry) => entry.userId === me.id) + 1 || null,
    waitlistLength: queue.length,
    instructorBio: bio,
    instructorBioAr: bioAr,
  }
}

export const classRoutes = {
  listClasses: (state, { query }, me) => ({
    classes: state.classes
      .filter(
        ({ status, startsAt }) =>
          status !== 'cancelled' &&
          studioDateOf(startsAt) >= query.from &&
          studioDateOf(startsAt) <= query.to,
      )
      .sort((a, b) => a.startsAt.localeCompare(b.startsAt))
      .map(({ id }) => classSeenBy(state, id, me)),
  }),

  readClass: (state, { params }, me) => classSeenBy(state, params.id, me),

  readBikeMap: (state, { params }, me) => {
    const listed = classSeenBy(state, params.id, me)
    const room = byId(state.rooms, listed.roomId)
    const means = meansOf(state, me.id)
    const lot = payingLot(means.lots, listed.startsAt, state.now)
    return {
      class: listed,
      room,
      bikes: room.bikes.map((bike): MapBike => {
        const holder = activeIn(state, listed.id).find(
          (booking) => booking.bikeId === bike.id,
        )?.userId
        if (!holder) return { ...bike, state: bike.inService ? 'free' : 'out_of_service' }
        const friend = listed.friends.find(({ id }) => id === holder)
        return friend
          ? { ...bike, state: 'friend', initials: friend.initials }
          : { ...bike, state: holder === me.id ? 'yours' : 'taken' }
      }),
      payment: lot
        ? { paidWith: lot.unlimited ? 'membership' : 'credit', expiresAt: toIso(lot.expiresAt) }
        : null,
      balance: balanceOf(means.lots, state.now),
      trialAvailable: isTrialAvailable(means),
    }
  },
} satisfies FakeRoutes
