import { addDesk, setMinutesToStart } from './desk'
import type { Studio } from './studio'

/** A class later today with Aisha Rahman on bike 1, and a staff account. */
export async function createRosterFixture(
  studio: Studio,
  { bikeCount = 2, minutesToStart = 4 } = {},
) {
  const desk = await addDesk(studio)
  const session = await studio.addClass({ inHours: 4, bikes: bikeCount })
  const aisha = await studio.addRider({ credits: 1 })
  const booking = await aisha.book(session)
  setMinutesToStart(studio, session, minutesToStart)

  /** Returns the server's roster as `<first name> <bike number> <status>` strings. */
  async function readEntries() {
    const { entries } = await desk.roster(session)
    return entries.map(
      ({ rider, bikeNumber, status }) => `${rider.firstName} ${bikeNumber} ${status}`,
    )
  }

  async function bookRider(firstName: string, bikeNumber: number) {
    const rider = await studio.addRider({ firstName, credits: 1 })
    return rider.book(session, bikeNumber)
  }

  return { desk, session, aisha, booking, readEntries, bookRider }
}
