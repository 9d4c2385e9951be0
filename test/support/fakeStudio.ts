import type { User } from '@nabda/core/contract/account'
import { expiryAfter } from '@nabda/core/rules/credits'
import { addMillis, HOUR, toIso } from '@nabda/core/rules/time'
import { accountRoutes, signIn } from '../../dev/fake/accounts'
import { bookingRoutes } from '../../dev/fake/bookings'
import { createFakeApi } from '../../dev/fake/fakeApi'
import { staffRoutes } from '../../dev/fake/staff'
import { FakeState } from '../../dev/fake/state'
import { addLot } from '../../dev/fake/wallet'
import { createSettableClock } from '../../dev/server/clock'
import { gridRoom, TEST_NOW, testProfile } from './samples'

/** The in-memory fake, with the same builders as the real studio. It runs in a browser too. */
export function createFakeStudio() {
  const clock = createSettableClock(TEST_NOW)
  const state = new FakeState(clock)

  function addRider({ credits = 0, ...fields }: Partial<User> & { credits?: number } = {}) {
    const { token, user } = signIn(state, `rider${state.users.length}@example.com`)
    Object.assign(
      accountRoutes.acceptWaiver(state, { body: { version: 1 } }, user),
      testProfile,
      fields,
    )
    if (credits) addLot(state, user.id, credits, expiryAfter(state.now, 30))
    const book = (session: ReturnType<typeof addClass>, bike = 1, useTrial = false) =>
      bookingRoutes.createBooking(state, { body: { ...session.seat(bike), useTrial } }, user)
    return { id: user.id, token, user, book }
  }

  function addClass({ inHours = 48, bikes = 24, type = 'Climb', instructor = 'Maya' } = {}) {
    const room = staffRoutes.createRoom(state, { body: gridRoom({ bikes }) })
    const session = staffRoutes.createClass(state, {
      body: {
        roomId: room.id,
        instructorId: staffRoutes.createInstructor(state, { body: { name: instructor } }).id,
        type,
        startsAt: toIso(addMillis(state.now, inHours * HOUR)),
        durationMin: 45,
      },
    })
    return {
      ...session,
      seat: (number: number) => ({ classId: session.id, bikeId: room.bikes[number - 1].id }),
    }
  }

  return { api: createFakeApi(state), state, clock, addRider, addClass }
}
