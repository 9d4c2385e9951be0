import { addMillis, MINUTE } from '@nabda/core/rules/time'
import type { Studio } from './studio'

/** A staff account, with the desk's calls by their everyday names. */
export async function addDesk(studio: Studio, fields = {}) {
  const staff = await studio.addRider({
    role: 'staff',
    firstName: 'Huda',
    lastName: 'Nasser',
    ...fields,
  })
  const on = (thing) => ({ params: { id: thing.id } })
  return {
    ...staff,
    roster: (session) => staff.call('readRoster', on(session)),
    /** `ok`, or the code of the refusal. */
    async does(name, thing, body?) {
      const reply = await staff.attempt(name, { ...on(thing), body })
      return reply.ok ? 'ok' : reply.body.code
    },
    mark(booking, status, bikeId?) {
      return this.does('markAttendance', booking, { status, bikeId })
    },
    walkIn(rider, session, bike, options = {}) {
      const { bikeId } = session.seat(bike)
      return this.does('bookWalkIn', session, { riderId: rider.id, bikeId, ...options })
    },
  }
}

export function setMinutesToStart(studio: Studio, session, minutes: number) {
  studio.clock.set(addMillis(session.startsAt, -minutes * MINUTE))
}
