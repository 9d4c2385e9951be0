import { addDesk, setMinutesToStart } from './desk'
import type { Studio } from './studio'

const booked = [
  ['Aisha Rahman', 2, { shoeSize: 38, earlierRides: 0 }],
  ['Hessa Ali', 5, { shoeSize: 39, saddleHeight: '6' }],
  ['Priya Nair', 11, { ownShoes: true, earlierRides: 49 }],
  ['Maryam Abdulrahman Al-Kuwari', 13, { shoeSize: 37, dob: '2010-03-02' }],
  ['Noor Karim', 1, { shoeSize: 40, saddleHeight: '8', saddleDistance: 'C', handlebarHeight: '4' }],
  ['Sara Amin', 3, { ownShoes: true, earlierRides: 0 }],
  ['ريم صالح', 16, { shoeSize: 37 }],
  ['Lina Haddad', 9, {}],
] as const

/** Today's 5 PM Rhythm, 8 minutes before it starts: four expected, three in and a late cancel. */
export async function addBusyClass(studio: Studio) {
  const desk = await addDesk(studio, { email: 'huda@example.com' })
  const dana = await studio.addRider({
    role: 'instructor',
    firstName: 'Dana',
    email: 'dana@example.com',
  })
  const { id: instructorId } = await studio.addInstructor({
    name: 'Dana',
    nameAr: 'دانة',
    userId: dana.id,
  })
  const session = await studio.addClass({
    type: 'Rhythm',
    typeAr: 'إيقاع',
    inHours: 8,
    instructorId,
  })
  const seats = []
  for (const [name, bike, fields] of booked) {
    const [firstName, ...rest] = name.split(' ')
    const email = `${/\w+/.exec(name)?.[0].toLowerCase() ?? 'reem'}@example.com`
    const names = { firstName, lastName: rest.join(' '), email }
    const rider = await studio.addRider({ ...names, credits: 5, earlierRides: 6, ...fields })
    seats.push({ rider, booking: await rider.book(session, bike) })
  }
  setMinutesToStart(studio, session, 8)
  for (const { booking } of seats.slice(4, 7)) await desk.mark(booking, 'attended')
  await seats[7].rider.cancel(seats[7].booking, true)
  return { desk, dana, session, seats }
}
